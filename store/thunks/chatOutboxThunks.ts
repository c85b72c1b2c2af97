/** A message stays in its channel's outbox, on disk, until the server has confirmed it. */
import { v4 as createUuid } from "uuid";

import { receiveMessage } from "./chatHistoryThunks";
import { loadChannel, updateOutbox } from "./chatStorageThunks";
import {
  discardUpload,
  enqueueUpload,
  requestUploads,
  requeueMissingFile,
  retryUpload,
  type UploadSource,
} from "./uploadThunks";
import { getAttachmentRef, type OutgoingMessage, toAttachmentUrl } from "../../domain/chat";
import { buildSharedFileName, JPEG_MIME } from "../../domain/files";
import { ConnectionError } from "../../services/apiErrors";
import { emitMessage } from "../../services/chatService";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk, RootState } from "../types";

export type ChatPhoto = Omit<UploadSource, "scopeId">;

function selectOutbox(state: RootState, channelId: string): readonly OutgoingMessage[] {
  return state.chat.channels[channelId]?.outbox ?? [];
}

function setDeliveryState(
  { id, channelId }: OutgoingMessage,
  deliveryState: OutgoingMessage["deliveryState"],
): AppThunk {
  return updateOutbox(channelId, (outbox) =>
    outbox.map((message) => (message.id === id ? { ...message, deliveryState } : message)),
  );
}

/** Recipients load a photo as soon as its message arrives, so the photo goes first. */
function completeUpload(channelId: string, fileRef: string): AppThunk {
  return async (dispatch, getState) => {
    const name = buildSharedFileName("", JPEG_MIME);
    await dispatch(requeueMissingFile({ scopeId: channelId, fileRef, name, mime: JPEG_MIME }));
    await dispatch(retryUpload(fileRef));
    await dispatch(requestUploads());
    if (fileRef in getState().fileQueue.uploads) {
      throw new ConnectionError(`fileRef=${fileRef} has not been uploaded`);
    }
  };
}

function deliverMessage(message: OutgoingMessage): AppThunk {
  return async (dispatch, _getState, { realtime }) => {
    const { id, channelId, text, attachmentUrl } = message;
    const fileRef = getAttachmentRef(message);
    await dispatch(setDeliveryState(message, "sending"));
    try {
      if (fileRef) {
        await dispatch(completeUpload(channelId, fileRef));
      }
      const confirmed = await emitMessage(realtime.socket, { id, channelId, text, attachmentUrl });
      await dispatch(receiveMessage(confirmed));
    } catch {
      await dispatch(setDeliveryState(message, "failed"));
    }
  };
}

/** Sends the waiting messages one at a time, so that they keep their order. */
function flushOutbox(channelId: string): AppThunk {
  return async (dispatch, getState) => {
    const outbox = selectOutbox(getState(), channelId);
    const nextMessage = outbox.find(({ deliveryState }) => deliveryState === "waiting");
    if (nextMessage && !outbox.some(({ deliveryState }) => deliveryState === "sending")) {
      await dispatch(deliverMessage(nextMessage));
      await dispatch(flushOutbox(channelId));
    }
  };
}

/** Resolves once the message is in the outbox. Rejects if the photo cannot be stored. */
export function sendMessage(channelId: string, text: string, photo: ChatPhoto | null): AppThunk {
  return async (dispatch, getState) => {
    const upload = photo && (await dispatch(enqueueUpload({ ...photo, scopeId: channelId })));
    // A reset may have unloaded the channel while the photo was being copied.
    if (!getState().chat.channels[channelId]) {
      await dispatch(loadChannel(channelId));
    }
    const message: OutgoingMessage = {
      id: createUuid(),
      channelId,
      senderUid: selectMemberId(getState()),
      text,
      attachmentUrl: upload && toAttachmentUrl(upload.fileRef),
      sentAt: new Date().toISOString(),
      deliveryState: "waiting",
    };
    await dispatch(updateOutbox(channelId, (outbox) => [...outbox, message]));
    void dispatch(flushOutbox(channelId));
  };
}

export function resendMessages(channelId: string): AppThunk {
  return async (dispatch, getState) => {
    for (const message of selectOutbox(getState(), channelId)) {
      if (message.deliveryState === "failed") {
        void dispatch(setDeliveryState(message, "waiting"));
      }
    }
    await dispatch(flushOutbox(channelId));
  };
}

export function discardMessage(message: OutgoingMessage): AppThunk {
  return async (dispatch) => {
    const fileRef = getAttachmentRef(message);
    await dispatch(
      updateOutbox(message.channelId, (outbox) => outbox.filter(({ id }) => id !== message.id)),
    );
    if (fileRef) {
      await dispatch(discardUpload(fileRef));
    }
  };
}

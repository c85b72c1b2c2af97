/** Stores a channel's received data with its project's scope, and unsent input with the member. */
import { getAttachmentRef, type OutgoingMessage } from "../../domain/chat";
import { getChatInputPrefix, getChatsPrefix, getScopePrefix } from "../../services/storage/keys";
import type { Project } from "../../types/records";
import { type Channel, channelChanged, channelLoaded, readSequencesAdvanced } from "../chatSlice";
import { selectCompanyRecords } from "../selectors/recordSelectors";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk, RootState } from "../types";

const MAX_STORED_MESSAGE_COUNT = 200;

type StoredValues = Channel & { readSequence: number };

function selectStorageKey(state: RootState, channelId: string, name: keyof StoredValues): string {
  const memberId = selectMemberId(state);
  return name === "outbox" || name === "draft"
    ? `${getChatInputPrefix(memberId, channelId)}${name}`
    : `${getScopePrefix(memberId, channelId)}chat/${name}`;
}

/** A corrupt value counts as missing, so that it cannot keep the chat from opening. */
function readValue<Name extends keyof StoredValues>(
  channelId: string,
  name: Name,
): AppThunk<Promise<StoredValues[Name] | null>> {
  return (_dispatch, getState, { jsonStorage }) =>
    jsonStorage
      .readValue<StoredValues[Name]>(selectStorageKey(getState(), channelId, name))
      .catch(() => null);
}

/** Never rejects: on a full disk the chat keeps working from memory. */
function writeValue<Name extends keyof StoredValues>(
  channelId: string,
  name: Name,
  value: StoredValues[Name],
): AppThunk {
  return async (_dispatch, getState, { jsonStorage }) => {
    const state = getState();
    // Without a read position, the project or the session has gone, and so has its storage.
    if (channelId in state.chat.readSequences) {
      await jsonStorage
        .writeValue(selectStorageKey(state, channelId, name), value)
        .catch(() => undefined);
    }
  };
}

export function loadReadSequence(channelId: string): AppThunk {
  return async (dispatch, getState) => {
    const { account } = getState().session;
    const sequence = (await dispatch(readValue(channelId, "readSequence"))) ?? 0;
    if (getState().session.account === account) {
      dispatch(readSequencesAdvanced({ [channelId]: sequence }));
    }
  };
}

export function loadChannel(channelId: string): AppThunk {
  return async (dispatch, getState) => {
    const { account } = getState().session;
    const [history, outbox, draft] = await Promise.all([
      dispatch(readValue(channelId, "history")),
      dispatch(readValue(channelId, "outbox")),
      dispatch(readValue(channelId, "draft")),
      dispatch(loadReadSequence(channelId)),
    ]);
    if (getState().session.account === account) {
      const channel: Channel = {
        history: history ?? [],
        // The app was closed before these were confirmed.
        outbox: outbox?.map((message) => ({ ...message, deliveryState: "failed" })) ?? [],
        draft: draft ?? "",
      };
      dispatch(channelLoaded({ channelId, channel }));
    }
  };
}

export function markChannelRead(channelId: string, sequence: number): AppThunk {
  return async (dispatch, getState) => {
    if (sequence > (getState().chat.readSequences[channelId] ?? 0)) {
      dispatch(readSequencesAdvanced({ [channelId]: sequence }));
      await dispatch(writeValue(channelId, "readSequence", sequence));
    }
  };
}

/** Read positions are stored only on the phone, so a new one starts behind the latest messages. */
export function markAllChannelsRead(
  isIncluded: (project: Project) => boolean = () => true,
): AppThunk {
  return async (dispatch, getState) => {
    const lastSequences = selectCompanyRecords(getState(), "projects")
      .filter((project) => project.lastMessageSequence > 0 && isIncluded(project))
      .map((project) => [project.id, project.lastMessageSequence] as const);
    dispatch(readSequencesAdvanced(Object.fromEntries(lastSequences)));
    for (const [channelId, sequence] of lastSequences) {
      await dispatch(writeValue(channelId, "readSequence", sequence));
    }
  };
}

export function saveDraft(channelId: string, draft: string): AppThunk {
  return (dispatch) => {
    dispatch(channelChanged({ channelId, draft }));
    return dispatch(writeValue(channelId, "draft", draft));
  };
}

export function storeMessages(channelId: string): AppThunk {
  return async (dispatch, getState) => {
    const channel = getState().chat.channels[channelId];
    if (channel) {
      await Promise.all([
        dispatch(
          writeValue(channelId, "history", channel.history.slice(-MAX_STORED_MESSAGE_COUNT)),
        ),
        dispatch(writeValue(channelId, "outbox", channel.outbox)),
      ]);
    }
  };
}

export function updateOutbox(
  channelId: string,
  getNextOutbox: (outbox: readonly OutgoingMessage[]) => OutgoingMessage[],
): AppThunk {
  return async (dispatch, getState) => {
    const channel = getState().chat.channels[channelId];
    // A reset unloads the channel and keeps its stored outbox, which must not be overwritten.
    if (channel) {
      const outbox = getNextOutbox(channel.outbox);
      dispatch(channelChanged({ channelId, outbox }));
      await dispatch(writeValue(channelId, "outbox", outbox));
    }
  };
}

/** Returns the unsent messages of all chats, including those that are not loaded. */
export function listUnsentMessages(): AppThunk<Promise<OutgoingMessage[]>> {
  return async (dispatch, getState, { jsonStorage }) => {
    const channelIds = await jsonStorage.listSegments(getChatsPrefix(selectMemberId(getState())));
    const outboxes = await Promise.all(channelIds.map((id) => dispatch(readValue(id, "outbox"))));
    return outboxes.flatMap((outbox) => outbox ?? []);
  };
}

/** Counts the unsent messages of all chats, except those that the upload queue counts already. */
export function countUnsentMessages(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const messages = await dispatch(listUnsentMessages());
    const { uploads } = getState().fileQueue;
    return messages.filter((message) => !((getAttachmentRef(message) ?? "") in uploads)).length;
  };
}

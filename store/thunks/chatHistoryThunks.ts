import { loadChannel, markChannelRead, storeMessages } from "./chatStorageThunks";
import { type ChatMessage, getLastSequence, hasOlderMessages } from "../../domain/chat";
import { fetchMessages } from "../../services/chatService";
import { messagesReceived } from "../chatSlice";
import type { AppThunk, RootState } from "../types";

const PAGE_SIZE = 50;
const CATCH_UP_PAGE_SIZE = 200;

function selectHistory(state: RootState, channelId: string): readonly ChatMessage[] {
  return state.chat.channels[channelId]?.history ?? [];
}

function addMessages(channelId: string, messages: ChatMessage[]): AppThunk {
  return (dispatch) => {
    dispatch(messagesReceived({ channelId, messages }));
    return dispatch(storeMessages(channelId));
  };
}

/** Takes a message from the socket. The member's own never counts as unread, on any device. */
export function receiveMessage(message: ChatMessage): AppThunk {
  return async (dispatch, getState) => {
    const isOwn = message.senderUid === getState().session.account?.memberId;
    await Promise.all([
      dispatch(addMessages(message.channelId, [message])),
      isOwn && dispatch(markChannelRead(message.channelId, message.sequence)),
    ]);
  };
}

/** Extends the history up to at least `latestSequence`. An empty one starts at the latest page. */
export function fetchMissedMessages(channelId: string, latestSequence: number): AppThunk {
  return async (dispatch, getState, { api }) => {
    const lastSequence = getLastSequence(selectHistory(getState(), channelId));
    if (lastSequence >= latestSequence) {
      return;
    }
    let after: number | null = lastSequence || Math.max(0, latestSequence - PAGE_SIZE);
    while (after !== null) {
      const page = await fetchMessages(api, channelId, { after, limit: CATCH_UP_PAGE_SIZE });
      await dispatch(addMessages(channelId, page.items));
      after = page.nextCursor;
    }
  };
}

/** Stores a closed chat's new messages for reading offline. Opening it repeats a failed fetch. */
export function prefetchMessages(channelId: string, latestSequence: number): AppThunk {
  return async (dispatch, getState) => {
    if (!getState().chat.channels[channelId]) {
      await dispatch(loadChannel(channelId));
    }
    await dispatch(fetchMissedMessages(channelId, latestSequence)).catch(() => undefined);
  };
}

export function fetchOlderMessages(channelId: string): AppThunk {
  return async (dispatch, getState, { api }) => {
    const history = selectHistory(getState(), channelId);
    if (hasOlderMessages(history)) {
      const page = await fetchMessages(api, channelId, {
        before: history[0]?.sequence,
        limit: PAGE_SIZE,
      });
      await dispatch(addMessages(channelId, page.items));
    }
  };
}

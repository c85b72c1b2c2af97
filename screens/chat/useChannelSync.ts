import { useEffect, useState } from "react";

import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppDispatch, useAppSelector, useServices } from "../../hooks/useStore";
import { joinChannel } from "../../services/chatService";
import { fetchMissedMessages } from "../../store/thunks/chatHistoryThunks";
import { resendMessages } from "../../store/thunks/chatOutboxThunks";

interface ChannelSync {
  isConnected: boolean;
  /** The sequence of the latest message that the server is known to have. */
  latestSequence: number;
  /** Why the latest attempt to fetch missed messages failed. */
  error: unknown;
  retryFetch(): void;
}

/**
 * Keeps an open channel complete. The `join` after each reconnect and the project in the feed both
 * name the latest message, so one whose event was lost is fetched in either case.
 */
export function useChannelSync(channelId: string): ChannelSync {
  const dispatch = useAppDispatch();
  const { socket } = useServices().realtime;
  const isConnected = useAppSelector((state) => state.connection.isSocketConnected);
  const feedSequence = useCompanyRecord("projects", channelId)?.lastMessageSequence ?? 0;
  const [joinSequence, setJoinSequence] = useState(0);
  const [error, setError] = useState<unknown>();
  const [retryCount, setRetryCount] = useState(0);
  const latestSequence = Math.max(feedSequence, joinSequence);

  useEffect(() => {
    if (isConnected) {
      joinChannel(socket, { channelId })
        .then(({ lastSequence }) => setJoinSequence(lastSequence))
        .catch(setError);
      void dispatch(resendMessages(channelId));
    }
  }, [dispatch, socket, channelId, isConnected]);

  useEffect(() => {
    dispatch(fetchMissedMessages(channelId, latestSequence))
      .then(() => setError(undefined))
      .catch(setError);
  }, [dispatch, channelId, latestSequence, isConnected, retryCount]);

  return { isConnected, latestSequence, error, retryFetch: () => setRetryCount(retryCount + 1) };
}

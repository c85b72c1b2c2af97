import { useEffect } from "react";

import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { prefetchMessages } from "../../store/thunks/chatHistoryThunks";
import { loadReadSequence } from "../../store/thunks/chatStorageThunks";

/** Also fetches the unread messages, so that a count never announces what is missing offline. */
export function useUnreadCount(projectId: string): number {
  const dispatch = useAppDispatch();
  const lastSequence = useCompanyRecord("projects", projectId)?.lastMessageSequence ?? 0;
  const readSequence = useAppSelector((state) => state.chat.readSequences[projectId]);
  const needsLoading = readSequence === undefined && lastSequence > 0;
  const unreadCount = Math.max(0, lastSequence - (readSequence ?? lastSequence));

  useEffect(() => {
    if (needsLoading) {
      void dispatch(loadReadSequence(projectId));
    }
  }, [dispatch, needsLoading, projectId]);

  useEffect(() => {
    if (unreadCount > 0) {
      void dispatch(prefetchMessages(projectId, lastSequence));
    }
  }, [dispatch, unreadCount, projectId, lastSequence]);

  return unreadCount;
}

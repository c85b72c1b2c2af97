import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { markChannelRead } from "../../store/thunks/chatStorageThunks";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/**
 * Marks messages up to `shownSequence` as read while the user can see the chat. Returns the read
 * position from before the chat was opened, or null if nothing was unread then.
 */
export function useReadPosition(
  channelId: string,
  shownSequence: number,
  latestSequence: number,
): number | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const readSequence = useAppSelector((state) => state.chat.readSequences[channelId] ?? 0);
  const [initialReadSequence] = useState(readSequence < latestSequence ? readSequence : null);
  const isVisible = isFocused && appState !== "background";

  useEffect(() => {
    if (isVisible) {
      void dispatch(markChannelRead(channelId, shownSequence));
    }
  }, [dispatch, channelId, shownSequence, isVisible]);

  return initialReadSequence;
}

import { useEffect, useEffectEvent, useState } from "react";

import { useAppDispatch } from "../../hooks/useStore";
import { saveDraft } from "../../store/thunks/chatStorageThunks";

const SAVE_DELAY_MS = 300;

/** Holds the typed text, and stores it after a pause in typing and when the chat closes. */
export function useDraftText(
  channelId: string,
  initialText: string,
): [text: string, setText: (text: string) => void] {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initialText);
  const saveText = useEffectEvent(() => void dispatch(saveDraft(channelId, text)));

  useEffect(() => {
    const timer = setTimeout(() => saveText(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => saveText(), []);

  return [text, setText];
}

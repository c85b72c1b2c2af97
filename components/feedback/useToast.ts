import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { subscribeToToasts, type ToastContent } from "./toast";
import { useServices } from "../../hooks/useStore";
import type { Accessibility } from "../../types/device";

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 6_000;
/** A screen reader's user has to move through the screen to reach the action. */
const SCREEN_READER_ACTION_DURATION_MS = 60_000;

export interface Toast extends ToastContent {
  durationMs: number;
  /** True for a toast that stays long enough to be in the way. */
  isClosable: boolean;
}

async function buildToast(content: ToastContent, accessibility: Accessibility): Promise<Toast> {
  const isClosable = content.action !== undefined && (await accessibility.checkScreenReader());
  const defaultMs = content.isError || content.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const durationMs = await accessibility.getRecommendedTimeout(
    isClosable ? SCREEN_READER_ACTION_DURATION_MS : defaultMs,
  );
  return { ...content, durationMs, isClosable };
}

/** Announces each toast, and returns the latest one until its duration has passed. */
export function useToast(): [toast: Toast | null, hideToast: () => void] {
  const { accessibility } = useServices().device;
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(
    () => subscribeToToasts((content) => void buildToast(content, accessibility).then(setToast)),
    [accessibility],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const { message, action, durationMs } = toast;
    AccessibilityInfo.announceForAccessibility(action ? `${message}, ${action.label}` : message);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return [toast, () => setToast(null)];
}

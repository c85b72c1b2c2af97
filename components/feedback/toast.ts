import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import { Toast } from "toastify-react-native";

import { describeError } from "../../services/errorMessages";
import type { Action } from "../basics/Button";

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 6_000;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: Action;
}

export function showToast(message: string, options: Omit<ToastContent, "message"> = {}): void {
  const visibilityTime = options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: "default", props: { message, ...options }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), { isError: true });
}

export function showUndoToast(message: string, undoAction: () => Promise<unknown>): void {
  const onPress = (): void => void undoAction().catch(showErrorToast);
  showToast(message, { action: { label: t("common.undo"), onPress } });
}

import { t } from "i18next";

import { describeError } from "../../services/errorMessages";
import type { Action } from "../basics/Button";

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: Action;
}

type ToastListener = (content: ToastContent) => void;

const listeners = new Set<ToastListener>();

/** Returns a function that ends the subscription. */
export function subscribeToToasts(listener: ToastListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function showToast(message: string, options: Omit<ToastContent, "message"> = {}): void {
  listeners.forEach((listener) => listener({ message, ...options }));
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), { isError: true });
}

export function showUndoToast(message: string, undoAction: () => Promise<unknown>): void {
  const onPress = (): void => void undoAction().catch(showErrorToast);
  showToast(message, { action: { label: t("common.undo"), onPress } });
}

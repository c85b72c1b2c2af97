import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../components/feedback/ConfirmProvider";

/** Returns a function that calls `onDiscard` once the user agrees to lose unsaved input. */
export function useDiscardConfirmation(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (onDiscard) => {
    void confirm({
      title: t("common.discardChanges.title"),
      message: t("common.discardChanges.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.discardChanges.keepEditing"),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && onDiscard());
  };
}

/**
 * Asks before the screen closes with unsaved changes, whether by a button, a swipe or Android's
 * back button. Returns a function that lifts the guard; call it after saving.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) {
      leaveScreen();
    } else {
      confirmDiscard(leaveScreen);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}

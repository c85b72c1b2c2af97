import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LockOverlay } from "./LockOverlay";
import { useAppLock } from "./useAppLock";
import { layout } from "../../constants/styles";

/** Hides its children while the app is locked. They stay mounted, so that no input is lost. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { isLocked, isContentHidden, unlockApp } = useAppLock();
  return (
    <View style={layout.fill}>
      <View
        collapsable={false}
        aria-hidden={isContentHidden}
        style={[layout.fill, isContentHidden && styles.hidden]}
      >
        {children}
      </View>
      {isContentHidden && <LockOverlay isLocked={isLocked} onUnlock={unlockApp} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none" },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useBottomInset } from "./useBottomInset";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { type Action, Button } from "../basics/Button";

const BUTTON_HEIGHT = 56;
/** The padding that lets the end of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + spacing.xl;

export function FloatingButton({ icon = "plus", ...action }: Action): ReactElement {
  const { colors } = useTheme();
  const bottom = useBottomInset() + spacing.lg;
  const boxShadow = `0 6px 16px ${colors.shadow}`;
  return <Button {...action} icon={icon} style={[styles.button, { bottom, boxShadow }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.lg,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 18,
    borderRadius: 16,
  },
});

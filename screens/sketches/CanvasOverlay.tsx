import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Drawing } from "./useDrawing";
import { AppText, IconButton } from "../../components";
import { radii, spacing } from "../../constants/theme";
import { hasLabel } from "../../domain/sketch/shapes";
import { useTheme } from "../../hooks/useTheme";

/** Offers the actions of the selected shape, or explains a tool until it has been used. */
export function CanvasOverlay({ drawing }: { drawing: Drawing }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { selectedShape, isMovePending, tool, vector } = drawing;
  const panelStyle = [styles.panel, { backgroundColor: colors.surfaceVariant }];

  if (selectedShape && !isMovePending) {
    return (
      <View style={[panelStyle, styles.actions]}>
        {hasLabel(selectedShape) && (
          <IconButton
            icon="pencil-outline"
            label={t("common.edit")}
            onPress={() => drawing.editLabel(selectedShape)}
          />
        )}
        <IconButton icon="cursor-move" label={t("sketches.move")} onPress={drawing.startMove} />
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t("common.delete")}
          onPress={() => drawing.deleteShape(selectedShape)}
        />
      </View>
    );
  }
  if (vector.shapes.some((shape) => shape.type === tool)) {
    return null;
  }
  return (
    <View style={[panelStyle, styles.hint]}>
      <AppText variant="small" align="center">
        {t(`sketches.hints.${isMovePending ? "move" : tool}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    maxWidth: "92%",
    borderRadius: radii.control,
  },
  actions: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.xs },
  hint: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, pointerEvents: "none" },
});

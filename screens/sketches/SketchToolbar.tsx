import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Drawing } from "./useDrawing";
import { AppText, Icon, type IconName, Touchable, useBottomInset } from "../../components";
import { INKS } from "../../constants/sketch";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { TOOL_NAMES, type ToolName } from "../../domain/sketch/tools";
import { INK_NAMES } from "../../domain/sketch/vector";
import { useTheme } from "../../hooks/useTheme";

const TOOL_ICONS: Record<ToolName, IconName> = {
  select: "cursor-default-outline",
  pen: "draw",
  line: "vector-line",
  rectangle: "rectangle-outline",
  dimension: "ruler",
  text: "format-text",
};

function InkPicker({ drawing }: { drawing: Drawing }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t("sketches.ink")} style={styles.row}>
      {INK_NAMES.map((ink) => {
        const isSelected = ink === drawing.ink;
        const swatchColors = { backgroundColor: INKS[ink].color, borderColor: colors.fieldOutline };
        return (
          <Touchable
            key={ink}
            role="radio"
            aria-label={t(`sketches.inks.${ink}`)}
            aria-checked={isSelected}
            onPress={() => drawing.selectInk(ink)}
            style={[styles.inkTarget, layout.centered]}
          >
            <View
              style={[styles.ring, { borderColor: isSelected ? colors.text : colors.transparent }]}
            >
              <View style={[styles.swatch, swatchColors]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function ToolPicker({ drawing }: { drawing: Drawing }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t("sketches.tool")} style={styles.row}>
      {TOOL_NAMES.map((tool) => {
        const isSelected = tool === drawing.tool;
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-checked={isSelected}
            onPress={() => drawing.selectTool(tool)}
            style={[
              styles.tool,
              layout.centered,
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Icon name={TOOL_ICONS[tool]} color={color} />
            <AppText
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`sketches.tools.${tool}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

interface SketchToolbarProps {
  drawing: Drawing;
  /** Icon buttons on either side of the colours. */
  leading: ReactNode;
  trailing: ReactNode;
}

export function SketchToolbar({ drawing, leading, trailing }: SketchToolbarProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + spacing.sm;
  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom }}>
      <View style={[styles.content, layout.readableWidth]}>
        <View style={styles.row}>
          {leading}
          <InkPicker drawing={drawing} />
          {trailing}
        </View>
        <ToolPicker drawing={drawing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  row: { flexDirection: "row", justifyContent: "space-between" },
  inkTarget: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.full },
  swatch: { width: 28, height: 28, borderWidth: 1, borderRadius: radii.full },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: 52,
    paddingHorizontal: 2,
    borderRadius: radii.control,
  },
});

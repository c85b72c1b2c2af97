import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NODE_ICONS } from "./nodeOptions";
import { AppText, Icon, IconButton, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import type { TreeNode } from "../../domain/structure";

/** Deeper levels are indented less, so that ten levels leave room for a label. */
const FULLY_INDENTED_LEVEL_COUNT = 3;

interface NodeRowProps {
  node: TreeNode;
  isCollapsed: boolean;
  handle: ReactNode;
  /** Chips and counts after the label. */
  children: ReactNode;
  onToggle(): void;
  onPress?(): void;
}

function getIndent(depth: number): number {
  return Math.min(depth, FULLY_INDENTED_LEVEL_COUNT) * spacing.md + depth * spacing.xs;
}

export function NodeRow({
  node,
  isCollapsed,
  handle,
  children,
  onToggle,
  onPress,
}: NodeRowProps): ReactElement {
  const { t } = useTranslation();
  const { label, kind } = node;
  const contentStyle = [layout.row, styles.content, !handle && styles.atEdge];
  const content = (
    <>
      <Icon name={NODE_ICONS[kind]} color="primary" />
      <View style={styles.texts}>
        <AppText
          weight={kind === "room" ? "regular" : "semibold"}
          numberOfLines={3}
          style={styles.label}
        >
          {label}
        </AppText>
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.row, { paddingLeft: getIndent(node.depth) }]}>
      <View style={styles.toggle}>
        {node.descendantCount > 0 && (
          <IconButton
            icon={isCollapsed ? "chevron-right" : "chevron-down"}
            color="textSecondary"
            label={t(isCollapsed ? "structure.expand" : "structure.collapse", { label })}
            onPress={onToggle}
          />
        )}
      </View>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {handle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  toggle: { width: TOUCH_TARGET_SIZE, marginRight: -spacing.xs },
  content: { flex: 1, minHeight: 52, paddingVertical: spacing.sm },
  atEdge: { paddingRight: spacing.lg },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  label: { flexGrow: 1, maxWidth: "100%" },
});

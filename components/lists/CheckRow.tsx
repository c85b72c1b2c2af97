import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "./ListRow";
import { layout } from "../../constants/styles";
import { spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { Icon } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";

interface CheckRowProps extends ComponentProps<typeof ListRow> {
  isChecked: boolean;
  /** Without it, the checkbox is disabled. */
  onToggle?(): void;
}

/** A row behind a checkbox that is a touch target of its own. */
export function CheckRow({ isChecked, onToggle, ...rowProps }: CheckRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={rowProps.title}
        aria-checked={isChecked}
        disabled={!onToggle}
        onPress={onToggle}
        style={[styles.checkbox, layout.centered]}
      >
        <Icon
          name={isChecked ? "check-circle" : "circle-outline"}
          size={24}
          color={isChecked ? "success" : "textSecondary"}
        />
      </Touchable>
      <View style={styles.content}>
        <ListRow titleColor={isChecked ? "textSecondary" : "text"} trailing={null} {...rowProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  // The checkbox lies over the left padding of the row.
  checkbox: { width: TOUCH_TARGET_SIZE + spacing.xs, paddingLeft: spacing.xs, zIndex: 1 },
  content: { flex: 1, marginLeft: -spacing.lg },
});

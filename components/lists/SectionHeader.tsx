import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../../constants/styles";
import { spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import type { Action } from "../basics/Button";
import { Touchable } from "../basics/Touchable";

export interface SectionHeaderProps {
  title: string;
  /** A sum or a count at the right edge. */
  value?: string;
  action?: Action;
}

export function SectionHeader({ title, value, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, layout.row]}>
      <AppText role="heading" weight="semibold" numberOfLines={3} style={layout.fill}>
        {title}
      </AppText>
      {value !== undefined && (
        <AppText variant="small" weight="medium" color="textSecondary" isNumeric>
          {value}
        </AppText>
      )}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="small" weight="semibold" color="primary" align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingHorizontal: 2 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    marginVertical: -spacing.md,
    justifyContent: "center",
  },
});

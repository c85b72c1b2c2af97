import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import type { Action } from "../basics/Button";
import { Card } from "../basics/Card";
import { Icon } from "../basics/Icon";

/** Fits "Stoppuhr" into one of four tiles on a small phone. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function QuickActions({ actions }: { actions: readonly Required<Action>[] }): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.tile}>
          <Icon name={icon} size={24} color="primary" />
          <AppText
            variant="caption"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  tile: { flex: 1, alignItems: "center", gap: 2, paddingHorizontal: 2, paddingVertical: 10 },
});

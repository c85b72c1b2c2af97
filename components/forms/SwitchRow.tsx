import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";

import { spacing } from "../../constants/theme";
import type { IconName } from "../basics/Icon";
import { ListRow } from "../lists/ListRow";

export interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** A row for a `RowGroup`. */
export function SwitchRow({ label, hint, icon, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      icon={icon}
      onPress={() => onChange(!value)}
      accessory={
        // The native switch ignores `aria-label`.
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginLeft: spacing.sm, marginRight: spacing.lg },
});

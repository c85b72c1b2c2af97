import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../../constants/styles";
import { Button } from "../basics/Button";
import { useIsNarrowLayout } from "../layout/useTextSize";

interface ButtonRowProps {
  /** `false` entries are skipped, so that a condition can stand in the list. */
  buttons: readonly (Omit<ComponentProps<typeof Button>, "style"> | false)[];
}

/** Buttons side by side. To keep their labels whole, they drop their icons first and then wrap. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const visibleButtons = buttons.filter((button) => button !== false);
  const hasIcons = !isNarrow || visibleButtons.length === 1;
  return (
    <View style={layout.wrappingRow}>
      {visibleButtons.map(({ icon, variant = "primary", ...button }) => (
        <Button
          key={button.label}
          {...button}
          variant={variant}
          icon={hasIcons ? icon : undefined}
          style={[layout.grow, variant === "primary" && styles.primary]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  primary: { flexGrow: 4 },
});

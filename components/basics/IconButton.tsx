import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { layout } from "../../constants/styles";
import { type ColorName, TOUCH_TARGET_SIZE } from "../../constants/theme";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, layout.centered]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});

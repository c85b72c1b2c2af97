import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { layout } from "../../constants/styles";
import { radii } from "../../constants/theme";
import { useTints } from "../../hooks/useTints";

interface AvatarProps {
  person: { id: string; name: string };
  size?: number;
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = firstLetters.length > 1 ? [firstLetters[0], firstLetters.at(-1)] : firstLetters;
  return initials.join("").toUpperCase();
}

export function Avatar({ person, size = 40 }: AvatarProps): ReactElement {
  const getTint = useTints();
  const tint = getTint(person.id);
  const circleStyle = { width: size, height: size, backgroundColor: tint.container };
  return (
    <View aria-hidden style={[styles.circle, layout.centered, circleStyle]}>
      <AppText
        weight="semibold"
        allowFontScaling={false}
        style={{ color: tint.text, fontSize: Math.max(11, size * 0.36), lineHeight: size * 0.6 }}
      >
        {getInitials(person.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full },
});

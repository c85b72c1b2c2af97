import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../../constants/styles";
import { type ColorName, spacing, type Tone } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import { Icon, type IconName } from "../basics/Icon";
import { IconTile } from "../basics/IconTile";
import { Touchable } from "../basics/Touchable";
import { AsideRow } from "../layout/AsideRow";

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Truncates a longer title. By default, the title wraps without a limit. */
  maxTitleLineCount?: number;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** An amount or a quantity at the right edge. */
  value?: string;
  /** A chip or figures at the right edge, in place of the chevron. `value` takes precedence. */
  aside?: ReactNode;
  /** Decoration at the right edge. A row that can be pressed defaults to a chevron. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  accessory?: ReactNode;
  onPress?(): void;
  /** Makes the row a checkbox or a radio button for screen readers. */
  choice?: { role: "checkbox" | "radio"; isChecked: boolean };
}

export function ListRow({
  title,
  titleColor,
  maxTitleLineCount,
  subtitle,
  subtitleColor = "textSecondary",
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  value,
  aside,
  accessory,
  onPress,
  trailing = onPress && !accessory && !aside && <Icon name="chevron-right" />,
  choice,
}: ListRowProps): ReactElement {
  const texts = (
    <>
      <AppText weight="medium" color={titleColor} numberOfLines={maxTitleLineCount}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="small" color={subtitleColor}>
          {subtitle}
        </AppText>
      )}
    </>
  );
  const asideContent =
    value === undefined ? (
      aside
    ) : (
      <AppText weight="semibold" isNumeric style={layout.rightAligned}>
        {value}
      </AppText>
    );
  const content = (
    <>
      {leading}
      {asideContent ? (
        <AsideRow aside={asideContent} style={layout.fill}>
          {texts}
        </AsideRow>
      ) : (
        <View style={layout.fill}>{texts}</View>
      )}
      {trailing}
    </>
  );
  const contentStyle = [styles.content, Boolean(accessory) && styles.beforeAccessory];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={choice?.role ?? "button"}
          aria-checked={choice?.isChecked}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeAccessory: { paddingRight: spacing.xs },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, IconButton, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { formatArithmetic } from "../../domain/measurements";
import { useFormatter } from "../../hooks/useFormatter";
import type { Measurement } from "../../types/records";

interface MeasurementRowProps {
  title: string;
  measurement: Measurement;
  isWritable: boolean;
  onEdit(): void;
  onOpenMenu(): void;
}

export function MeasurementRow({
  title,
  measurement,
  isWritable,
  onEdit,
  onOpenMenu,
}: MeasurementRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatQuantity } = useFormatter();
  const content = (
    <>
      <View style={layout.row}>
        <AppText weight="medium" numberOfLines={3} style={layout.shrink}>
          {title}
        </AppText>
        {measurement.groupId && (
          <View role="img" aria-label={t("measurements.modes.group")}>
            <Icon name="link-variant" size={16} />
          </View>
        )}
      </View>
      <View style={[layout.row, styles.calculation]}>
        <AppText variant="small" color="textSecondary" style={layout.shrink}>
          {formatArithmetic(measurement, formatInput, "\n")}
        </AppText>
        <AppText weight="semibold" isNumeric style={styles.quantity}>
          {formatQuantity(measurement.quantity, measurement.unit)}
        </AppText>
      </View>
    </>
  );
  if (!isWritable) {
    return <View style={styles.content}>{content}</View>;
  }
  return (
    <View style={styles.row}>
      <Touchable onPress={onEdit} style={[styles.content, styles.beforeMenu]}>
        {content}
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={t("measurements.actions", { title })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  calculation: { flexWrap: "wrap", alignItems: "flex-end", rowGap: 0 },
  quantity: { marginLeft: "auto" },
  beforeMenu: { flex: 1, paddingRight: 0 },
});

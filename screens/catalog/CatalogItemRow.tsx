import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getItemIcon } from "./itemIcons";
import { AppText, ListRow, useIsNarrowLayout } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { formatFormula } from "../../domain/formula";
import { useFormatter } from "../../hooks/useFormatter";
import type { CatalogItem } from "../../types/records";

interface CatalogItemRowProps {
  item: CatalogItem;
  onPress?(): void;
}

export function CatalogItemRow({ item, onPress }: CatalogItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatMoney } = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const unit = t(`common.units.${item.unit}`);
  const detail =
    item.kind === "service" && item.formula.length > 1
      ? formatFormula(item.formula, formatInput)
      : t(`catalog.kinds.${item.kind}`);
  // A worker's replica has no prices.
  const { unitPrice } = item;
  const unitLabel = (
    <AppText variant="small" color="textSecondary" align="right">
      {unitPrice === null ? unit : t("catalog.perUnit", { unit })}
    </AppText>
  );
  const price = unitPrice !== null && (
    <View style={[layout.rightAligned, isNarrow && styles.inlinePrice]}>
      <AppText weight="semibold" align="right" isNumeric>
        {formatMoney(unitPrice)}
      </AppText>
      {unitLabel}
    </View>
  );
  return (
    <ListRow
      title={item.name}
      titleColor={item.active ? "text" : "textSecondary"}
      subtitle={[item.code, detail].filter(Boolean).join(" · ")}
      icon={getItemIcon(item)}
      tone={item.active ? "primary" : "neutral"}
      aside={price}
      trailing={!price && unitLabel}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  inlinePrice: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
});

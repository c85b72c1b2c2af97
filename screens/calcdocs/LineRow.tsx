import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatLineFactors, formatSourceCounts, SOURCE_ICONS } from "./labels";
import { useSourceRows } from "./useSourceRows";
import { AppText, AsideRow, StatusChip, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import type { CalcLine } from "../../domain/billing/sources";
import { useFormatter } from "../../hooks/useFormatter";
import type { CalcDoc } from "../../types/records";

interface LineRowProps {
  calcDoc: CalcDoc;
  line: CalcLine;
  /** What the user should check before finalising. */
  warning?: string;
  onPress?(): void;
}

function SourceChip({ calcDoc, line }: LineRowProps): ReactElement | null {
  const { t } = useTranslation();
  const [row] = useSourceRows(calcDoc.projectId, { ...line, sources: line.sources.slice(0, 1) });
  const [source] = line.sources;
  if (!source) {
    return null;
  }
  const label =
    row && line.sources.length === 1
      ? [row.shortTitle, row.detail].filter(Boolean).join(" · ")
      : formatSourceCounts(line.sources, t);
  return <StatusChip tone="primary" icon={SOURCE_ICONS[source.kind]} label={label} />;
}

export function LineRow({ calcDoc, line, warning, onPress }: LineRowProps): ReactElement {
  const formatter = useFormatter();
  const total = (
    <AppText weight="semibold" isNumeric style={[styles.total, layout.rightAligned]}>
      {formatter.formatMoney(line.total)}
    </AppText>
  );
  const content = (
    <>
      <AppText color="textSecondary" isNumeric>
        {calcDoc.lines.indexOf(line) + 1}
      </AppText>
      <View style={layout.fill}>
        <AsideRow aside={total}>
          <AppText weight="medium">{line.name}</AppText>
          {line.description !== "" && (
            <AppText variant="small" color="textSecondary" numberOfLines={1}>
              {line.description}
            </AppText>
          )}
          <AppText variant="small" color="textSecondary">
            {formatLineFactors(line, formatter)}
          </AppText>
        </AsideRow>
        {(line.sources.length > 0 || warning !== undefined) && (
          <View style={styles.chips}>
            <SourceChip calcDoc={calcDoc} line={line} />
            {warning !== undefined && (
              <StatusChip tone="warning" icon="alert-outline" label={warning} />
            )}
          </View>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  total: { alignSelf: "flex-start" },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.sm },
});

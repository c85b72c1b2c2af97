import type { TFunction } from "i18next";

import type { IconName } from "../../components";
import { type CalcLine, SOURCE_KINDS, type SourceKind } from "../../domain/billing/sources";
import type { CalcDoc } from "../../types/records";
import { groupBy } from "../../utils/collections";
import type { Formatter } from "../../utils/formatter";

const NO_BREAK_SPACE = "\u00A0";

export const SOURCE_ICONS: Record<SourceKind, IconName> = {
  measurement: "ruler",
  usage: "package-variant-closed",
  time_entry: "timer-outline",
  survey_entry: "home-search-outline",
};

export function getTypeLabel(calcDoc: Pick<CalcDoc, "invoiceType">, t: TFunction): string {
  return t(`calcdocs.types.${calcDoc.invoiceType ?? "quote"}`);
}

/** Returns "3 measurements, 1 material entry". */
export function formatSourceCounts(sources: readonly { kind: SourceKind }[], t: TFunction): string {
  const sourcesByKind = groupBy(sources, (source) => source.kind);
  return SOURCE_KINDS.flatMap((kind) => {
    const count = sourcesByKind.get(kind)?.length;
    return count
      ? [t(`calcdocs.sourceCounts.${kind}`, { count }).replace(" ", NO_BREAK_SPACE)]
      : [];
  }).join(", ");
}

/** Returns "14.700 m² × €32.50". */
export function formatLineFactors(line: CalcLine, formatter: Formatter): string {
  return `${formatter.formatQuantity(line.qty, line.unit)} × ${formatter.formatMoney(line.unitPrice)}`;
}

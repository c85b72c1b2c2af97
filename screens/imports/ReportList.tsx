import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RecordList } from "../../components";
import type { ImportReport } from "../../types/imports";
import { sortBy } from "../../utils/collections";

/** Shows `children` above the report's skipped rows. */
export function ReportList({
  report,
  children,
}: {
  report: ImportReport;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { skippedRows, skippedCount } = report;
  const items = sortBy(skippedRows, ({ row }) => row).map((row, index) => ({
    ...row,
    id: String(index),
  }));
  const value =
    skippedCount > items.length
      ? t("common.partOfTotal", { part: items.length, total: skippedCount })
      : undefined;
  return (
    <RecordList
      header={children}
      sections={[{ key: "skipped", header: { title: t("imports.skippedRows"), value }, items }]}
      renderItem={(item) => (
        <ListRow
          icon="alert-outline"
          tone="warning"
          title={[t("imports.row", { number: item.row }), item.column].filter(Boolean).join(" · ")}
          subtitle={[item.value, t(`imports.rowProblems.${item.problem}`)]
            .filter(Boolean)
            .join("\n")}
        />
      )}
    />
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { selectSources } from "./billingSelectors";
import { formatSourceCounts } from "./labels";
import { useSourceRows } from "./useSourceRows";
import { ListRow, Notice, RowGroup, SectionHeader } from "../../components";
import { hasChangedSource } from "../../domain/billing/lines";
import type { CalcLine } from "../../domain/billing/sources";
import { useAppSelector } from "../../hooks/useStore";
import type { ProjectProps } from "../../types/navigation";

export function LineSources({
  projectId,
  line,
}: ProjectProps & { line: CalcLine }): ReactElement | null {
  const { t } = useTranslation();
  const rows = useSourceRows(projectId, line);
  const sources = useAppSelector((state) => selectSources(state, projectId));
  if (line.sources.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t("calcdocs.line.origin")}
        value={formatSourceCounts(line.sources, t)}
      />
      {hasChangedSource(line, sources) && (
        <Notice tone="warning" message={t("calcdocs.line.sourcesChanged")} />
      )}
      <RowGroup>
        {rows.map((row) => (
          <ListRow key={row.id} title={row.title} subtitle={row.detail} value={row.value} />
        ))}
      </RowGroup>
    </>
  );
}

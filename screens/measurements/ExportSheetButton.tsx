import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components";
import type { ItemSection } from "../../domain/measurementSections";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useSiteDocumentHeader } from "../../hooks/useSiteDocumentHeader";
import { useToday } from "../../hooks/useToday";
import { renderMeasurementSheet } from "../../templates/measurementSheet";
import type { ProjectProps } from "../../types/navigation";
import { useSavePrintedDocument } from "../documents/useSavePrintedDocument";

/** Prints the measurement sheet, adds it to Documents and opens it. */
export function ExportSheetButton({
  projectId,
  sections,
}: ProjectProps & { sections: readonly ItemSection[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = useToday();
  const members = useCompanyRecords("members");
  const loadHeader = useSiteDocumentHeader(projectId);
  const savePrintedDocument = useSavePrintedDocument();

  const [exportSheet, isExporting] = useAction(async () => {
    const measurements = sections.flatMap((section) => section.measurements);
    const authorIds = new Set(measurements.map(({ createdBy }) => createdBy));
    const authorNames = members.filter(({ id }) => authorIds.has(id)).map(({ name }) => name);
    await savePrintedDocument({
      projectId,
      name: `${t("measurements.sheet.title")} ${formatter.formatDate(date)}`,
      html: renderMeasurementSheet(
        { header: await loadHeader(), sections, date, authorNames },
        formatter,
      ),
    });
  });

  return (
    <Button
      variant="tonal"
      icon="file-export-outline"
      label={t("measurements.sheet.export")}
      isBusy={isExporting}
      onPress={exportSheet}
    />
  );
}

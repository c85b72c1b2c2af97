import { useTranslation } from "react-i18next";

import type { ReportContent } from "../../domain/dailyReports/content";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useSiteDocumentHeader } from "../../hooks/useSiteDocumentHeader";
import { useAppDispatch } from "../../hooks/useStore";
import { loadImageDataUri } from "../../store/thunks/fileThunks";
import { renderDailyReport } from "../../templates/dailyReport";
import type { DailyReport } from "../../types/records";
import { useSavePrintedDocument } from "../documents/useSavePrintedDocument";

/** Returns a function that adds the report's PDF to Documents and opens it. */
export function usePrintReport(report: DailyReport, content: ReportContent): () => Promise<void> {
  const { projectId } = report;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const memberName = useCompanyRecord("members", report.memberId)?.name ?? "";
  const loadHeader = useSiteDocumentHeader(projectId);
  const savePrintedDocument = useSavePrintedDocument();

  // A photo that is not on the phone prints as a placeholder, so that printing works offline.
  function loadPhoto({ fileRef }: { fileRef: string }): Promise<string | null> {
    const file = { scopeId: projectId, fileRef, variant: "thumbnail" } as const;
    return dispatch(loadImageDataUri(file)).catch(() => null);
  }

  return async () => {
    const header = await loadHeader();
    const photoDataUris = await Promise.all(content.photos.map(loadPhoto));
    await savePrintedDocument({
      projectId,
      name: `${t("dailyReports.report")} ${formatter.formatDate(report.date)} ${memberName}`,
      html: renderDailyReport({ header, report, content, memberName, photoDataUris, formatter }),
    });
  };
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusChip } from "../../components";
import type { Tone } from "../../constants/theme";
import type { ReportDayWithStatus } from "../../domain/dailyReports/days";

const STATUS_TONES: Record<ReportDayWithStatus["status"], Tone> = {
  pending: "primary",
  missing: "warning",
  draft: "neutral",
  submitted: "success",
};

export function ReportStatusChip({ status }: Pick<ReportDayWithStatus, "status">): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`dailyReports.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

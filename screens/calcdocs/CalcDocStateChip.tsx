import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusChip } from "../../components";
import type { Tone } from "../../constants/theme";
import {
  type CalcDocState,
  type CalcDocSummary,
  getCalcDocState,
} from "../../domain/billing/summaries";
import { useToday } from "../../hooks/useToday";

const STATE_TONES: Record<CalcDocState, Tone> = {
  draft: "neutral",
  pending: "primary",
  expired: "warning",
  accepted: "success",
  declined: "neutral",
  open: "primary",
  overdue: "error",
  paid: "success",
  overpaid: "warning",
  settled: "neutral",
  cancelled: "neutral",
};

export function CalcDocStateChip({ summary }: { summary: CalcDocSummary }): ReactElement {
  const { t } = useTranslation();
  const state = getCalcDocState(summary, useToday());
  return <StatusChip label={t(`calcdocs.states.${state}`)} tone={STATE_TONES[state]} />;
}

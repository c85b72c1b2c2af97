import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Tint } from "../../constants/theme";
import { sumChartMinutes } from "../../domain/time/chart";
import type { DateRange } from "../../domain/time/periods";
import { useCompanyTable } from "../../hooks/useRecords";
import { useTheme } from "../../hooks/useTheme";
import { useTints } from "../../hooks/useTints";
import type { Schemas } from "../../types/records";
import { type ChartSeries, HoursChart } from "../time/HoursChart";

/** A project has its own tint, unless another in the chart has the same and a lower id. */
function useChartTints(projectIds: readonly string[]): Record<string, Tint> {
  const { tints } = useTheme();
  const getTint = useTints();
  const tintsById: Record<string, Tint> = {};
  for (const projectId of [...projectIds].sort()) {
    const ownTint = getTint(projectId);
    const usedTints = Object.values(tintsById);
    tintsById[projectId] = [ownTint, ...tints].find((tint) => !usedTints.includes(tint)) ?? ownTint;
  }
  return tintsById;
}

export function ProjectChart({
  chart,
  range,
}: {
  chart: Schemas["TimeChart"];
  range: DateRange;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const projectsById = useCompanyTable("projects");
  const tintsById = useChartTints(chart.projectIds);
  const series = [...chart.projectIds, "others"].map((key, seriesIndex): ChartSeries => ({
    key,
    label: projectsById[key]?.name ?? t("timeEvaluation.otherProjects"),
    color: tintsById[key]?.solid ?? colors.fieldOutline,
    sumMinutes: (barRange) => sumChartMinutes(chart, barRange, seriesIndex),
  }));
  return <HoursChart range={range} series={series} />;
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Theme, Tint } from "../../constants/theme";
import { sumChartMinutes } from "../../domain/time/chart";
import type { DateRange } from "../../domain/time/periods";
import { useCompanyTable } from "../../hooks/useRecords";
import { getTint, useTheme } from "../../hooks/useTheme";
import type { Schemas } from "../../types/records";
import { type ChartSeries, HoursChart } from "../time/HoursChart";

/** A project has its own tint, unless another in the chart has the same and a lower id. */
function assignTints(theme: Theme, projectIds: readonly string[]): Record<string, Tint> {
  const tintsById: Record<string, Tint> = {};
  for (const projectId of [...projectIds].sort()) {
    const ownTint = getTint(theme, projectId);
    const usedTints = Object.values(tintsById);
    tintsById[projectId] =
      [ownTint, ...theme.tints].find((tint) => !usedTints.includes(tint)) ?? ownTint;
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
  const theme = useTheme();
  const projectsById = useCompanyTable("projects");
  const tintsById = assignTints(theme, chart.projectIds);
  const series = [...chart.projectIds, "others"].map((key, seriesIndex): ChartSeries => ({
    key,
    label: projectsById[key]?.name ?? t("timeEvaluation.otherProjects"),
    color: tintsById[key]?.solid ?? theme.colors.fieldOutline,
    sumMinutes: (barRange) => sumChartMinutes(chart, barRange, seriesIndex),
  }));
  return <HoursChart range={range} series={series} />;
}

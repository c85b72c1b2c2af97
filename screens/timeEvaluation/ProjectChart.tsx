import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Theme } from "../../constants/theme";
import { sumChartMinutes } from "../../domain/time/chart";
import type { DateRange } from "../../domain/time/periods";
import { useCompanyTable } from "../../hooks/useRecords";
import { getTint, useTheme } from "../../hooks/useTheme";
import type { Schemas } from "../../types/records";
import { type ChartSeries, HoursChart } from "../time/HoursChart";

/** A project has its own tint, unless one before it in the chart has the same. */
function assignColors(theme: Theme, projectIds: readonly string[]): string[] {
  const colors: string[] = [];
  for (const projectId of projectIds) {
    const ownTint = getTint(theme, projectId);
    const freeTint = [ownTint, ...theme.tints].find(({ solid }) => !colors.includes(solid));
    colors.push((freeTint ?? ownTint).solid);
  }
  return colors;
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
  const colors = assignColors(theme, chart.projectIds);
  const series = [...chart.projectIds, "others"].map((key, seriesIndex): ChartSeries => ({
    key,
    label: projectsById[key]?.name ?? t("timeEvaluation.otherProjects"),
    color: colors[seriesIndex] ?? theme.colors.fieldOutline,
    sumMinutes: (barRange) => sumChartMinutes(chart, barRange, seriesIndex),
  }));
  return <HoursChart range={range} series={series} />;
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { EvaluatedEntries } from "./EvaluatedEntries";
import { ExportBar } from "./ExportBar";
import { ProjectChart } from "./ProjectChart";
import { PersonSums, ProjectSums, WeekSums } from "./SumLists";
import { type EvaluationFilter, useEvaluationQuery } from "./useEvaluationQuery";
import {
  type Action,
  EmptyState,
  ErrorState,
  ListSkeleton,
  SegmentedControl,
} from "../../components";
import { WorkingTimeNotices } from "../time/WorkingTimeNotices";

const LISTS = {
  entries: EvaluatedEntries,
  person: PersonSums,
  project: ProjectSums,
  week: WeekSums,
};

export type Grouping = keyof typeof LISTS;

interface EvaluationProps {
  filter: EvaluationFilter;
  /** The first is selected initially. */
  groupings: readonly [Grouping, ...Grouping[]];
  /** Offered when the filter matches no entry. */
  emptyAction?: Action;
}

export function Evaluation({ filter, groupings, emptyAction }: EvaluationProps): ReactElement {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState(groupings[0]);
  const totals = useEvaluationQuery("totals", filter);
  const chart = useEvaluationQuery("chart", filter);
  const workdayList = useEvaluationQuery("workdays", filter);

  const failedQueries = [totals, chart, workdayList].filter(({ data, error }) => error && !data);
  if (failedQueries[0]) {
    const reloadQueries = (): void => failedQueries.forEach((query) => query.reload());
    return <ErrorState error={failedQueries[0].error} onRetry={reloadQueries} />;
  }
  if (!totals.data || !chart.data) {
    return <ListSkeleton />;
  }
  if (chart.data.days.length === 0) {
    return (
      <EmptyState
        illustration="chart-bar"
        title={t("timeEvaluation.empty.title")}
        message={t("timeEvaluation.empty.message")}
        action={emptyAction}
      />
    );
  }

  const workdays = workdayList.data?.items ?? [];
  const header = (
    <>
      {groupings.length > 1 && (
        <SegmentedControl
          label={t("timeEvaluation.groupBy")}
          options={groupings.map((value) => ({
            value,
            label: t(`timeEvaluation.groupings.${value}`),
          }))}
          value={grouping}
          onChange={setGrouping}
        />
      )}
      <ProjectChart chart={chart.data} range={filter.period} />
      {filter.memberId !== undefined && (
        <WorkingTimeNotices hints={workdays.flatMap(({ hints }) => hints)} />
      )}
    </>
  );
  const List = LISTS[grouping];
  return (
    <>
      <List
        filter={filter}
        totals={totals.data}
        chart={chart.data}
        workdays={workdays}
        header={header}
      />
      <ExportBar filter={filter} />
    </>
  );
}

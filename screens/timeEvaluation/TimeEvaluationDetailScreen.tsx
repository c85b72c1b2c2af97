import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Evaluation, type Grouping } from "./Evaluation";
import type { EvaluationFilter } from "./useEvaluationQuery";
import { ScreenLayout, TopBar } from "../../components";
import { useCompanyRecord } from "../../hooks/useRecords";
import { usePeriodFormatter } from "../time/usePeriodFormatter";

/** Returns the groupings that can still divide what `filter` selects. */
function listRemainingGroupings({ period, memberId, projectId }: EvaluationFilter): Grouping[] {
  const isFixed = { person: memberId, project: projectId, week: period.unit === "week" };
  return (["person", "project", "week"] as const).filter((grouping) => !isFixed[grouping]);
}

/** The entries and sums behind one row of an evaluation. */
export function TimeEvaluationDetailScreen({
  route,
}: StaticScreenProps<EvaluationFilter>): ReactElement {
  const filter = route.params;
  const member = useCompanyRecord("members", filter.memberId);
  const project = useCompanyRecord("projects", filter.projectId);
  const period = usePeriodFormatter().describePeriod(filter.period);
  const [title = "", ...details] = [member?.name, project?.name, period.title, period.dates].filter(
    Boolean,
  );
  return (
    <ScreenLayout topBar={<TopBar title={title} subtitle={details.join(" · ")} />}>
      <Evaluation filter={filter} groupings={["entries", ...listRemainingGroupings(filter)]} />
    </ScreenLayout>
  );
}

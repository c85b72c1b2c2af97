import { COMPANY_SCOPE_ID } from "../../constants/collections";
import type { Period } from "../../domain/time/periods";
import { type ServerQuery, useServerQuery } from "../../hooks/useServerQuery";
import { useAppSelector } from "../../hooks/useStore";
import type { Schemas } from "../../types/records";

export type EvaluationFilter = { period: Period; memberId?: string; projectId?: string };

interface EvaluationResources {
  totals: Schemas["TimeTotals"];
  chart: Schemas["TimeChart"];
  workdays: Schemas["WorkdayList"];
  entries: Schemas["EvaluatedEntries"];
}

export function toQuery({ period, memberId, projectId }: EvaluationFilter): Record<string, string> {
  return {
    start: period.start,
    end: period.end,
    ...(memberId && { memberId }),
    ...(projectId && { projectId }),
  };
}

/** Loads one part of the evaluation, and again whenever the company's records have changed. */
export function useEvaluationQuery<Resource extends keyof EvaluationResources>(
  resource: Resource,
  filter: EvaluationFilter,
): ServerQuery<EvaluationResources[Resource]> {
  const version = useAppSelector((state) => state.records.scopes[COMPANY_SCOPE_ID]?.revision);
  return useServerQuery(`/time-evaluation/${resource}`, { query: toQuery(filter), version });
}

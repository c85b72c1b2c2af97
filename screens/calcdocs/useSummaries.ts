import { useMemo } from "react";

import {
  type CalcDocSummary,
  sortSummaries,
  summarizeCalcDocs,
} from "../../domain/billing/summaries";
import { useCompanyTable, useProjectRecords } from "../../hooks/useRecords";
import { useServerQuery } from "../../hooks/useServerQuery";
import { useAppSelector } from "../../hooks/useStore";
import { createCrossProjectSelector } from "../../store/selectors/recordSelectors";

const selectAllCalcDocs = createCrossProjectSelector("calcdocs", () => true);
const selectAllPayments = createCrossProjectSelector("payments", () => true);

export function useProjectSummaries(projectId: string): CalcDocSummary[] {
  const calcDocs = useProjectRecords("calcdocs", projectId);
  const payments = useProjectRecords("payments", projectId);
  return useMemo(() => sortSummaries(summarizeCalcDocs(calcDocs, payments)), [calcDocs, payments]);
}

interface CompanySummaries {
  summaries: CalcDocSummary[];
  isLoading: boolean;
  /** True if projects are not on the phone and the server could not be asked about them. */
  isPossiblyOutdated: boolean;
}

/** The replica speaks for the projects on the phone, and the server's last answer for the rest. */
export function useCompanySummaries(): CompanySummaries {
  const calcDocs = useAppSelector(selectAllCalcDocs);
  const payments = useAppSelector(selectAllPayments);
  const projects = useCompanyTable("projects");
  const scopes = useAppSelector((state) => state.records.scopes);
  const { data, error } = useServerQuery<{ items: CalcDocSummary[] }>("/calcdocs/summaries", {
    isCached: true,
  });
  const summaries = useMemo(() => {
    const remoteSummaries = (data?.items ?? []).filter(
      ({ projectId }) => projectId in projects && !(projectId in scopes),
    );
    const allSummaries = [...remoteSummaries, ...summarizeCalcDocs(calcDocs, payments)];
    const summariesById = new Map(allSummaries.map((summary) => [summary.id, summary]));
    return sortSummaries([...summariesById.values()]);
  }, [calcDocs, payments, projects, scopes, data]);

  const needsServer = Object.keys(projects).some((projectId) => !(projectId in scopes));
  return {
    summaries,
    isLoading: needsServer && !data && !error,
    isPossiblyOutdated: needsServer && Boolean(error),
  };
}

import { useMemo } from "react";

import { listSurveyItems, type SurveyItem } from "../../domain/survey";
import { useProjectRecords } from "../../hooks/useRecords";

export function useSurveyItems(projectId: string): SurveyItem[] {
  const nodes = useProjectRecords("structureNodes", projectId);
  const entries = useProjectRecords("surveyEntries", projectId);
  return useMemo(() => listSurveyItems(nodes, entries), [nodes, entries]);
}

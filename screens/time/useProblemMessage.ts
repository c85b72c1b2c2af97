import { useTranslation } from "react-i18next";

import type { EntryProblem } from "../../domain/time/rules";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable } from "../../hooks/useRecords";

export function useProblemMessage(): (problem: EntryProblem) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const projectsById = useCompanyTable("projects");

  return (problem) => {
    if (problem.code !== "time_entry_overlap") {
      return t(`time.problems.${problem.code}`);
    }
    const { projectId, start, end } = problem.entry;
    const details = { projectName: projectsById[projectId]?.name, startTime: formatTime(start) };
    return end
      ? t("errors.codes.time_entry_overlap", { ...details, endTime: formatTime(end) })
      : t("time.problems.timerOverlap", details);
  };
}

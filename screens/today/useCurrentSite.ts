import { useState } from "react";

import { toLocalDate } from "../../domain/calendar";
import { chooseCurrentSite } from "../../domain/time/currentSite";
import { useCompany } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { selectLatestEntry, selectRunningTimer } from "../../store/selectors/timeSelectors";
import type { Project } from "../../types/records";
import { usePlannedProjectIds } from "../planning/usePlannedProjectIds";

/** Returns the project that Today's actions apply to, and a function to choose another. */
export function useCurrentSite(
  options: readonly Project[],
): [site: Project | undefined, chooseSite: (projectId: string) => void] {
  const today = useToday();
  const { timeZone } = useCompany();
  const plannedProjectIds = usePlannedProjectIds(today);
  const runningTimer = useAppSelector(selectRunningTimer);
  const latestEntry = useAppSelector(selectLatestEntry);
  const hasEntryToday = latestEntry && toLocalDate(latestEntry.start, timeZone) === today;

  // A choice lasts until the day ends or the member records time again.
  const choiceKey = `${today}/${latestEntry?.id}`;
  const [choice, setChoice] = useState<{ key: string; projectId: string }>();

  const site = chooseCurrentSite(options, [
    runningTimer?.projectId,
    choice?.key === choiceKey ? choice.projectId : undefined,
    hasEntryToday ? latestEntry.projectId : undefined,
    ...plannedProjectIds,
    latestEntry?.projectId,
  ]);
  return [site, (projectId) => setChoice({ key: choiceKey, projectId })];
}

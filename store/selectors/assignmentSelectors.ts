import { createCrossProjectSelector } from "./recordSelectors";

/** Returns the assignments of all replicated projects from `startDate` to `endDate` inclusive. */
export const selectAssignmentsInPeriod = createCrossProjectSelector(
  "assignments",
  ({ date }, startDate: string, endDate: string) => date >= startDate && date <= endDate,
);

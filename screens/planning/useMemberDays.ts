import { useWeekPlan } from "./useWeekPlan";
import { isAbsentOn } from "../../domain/planning/assignments";
import { useCurrentMember } from "../../hooks/useSession";
import type { Absence, Assignment } from "../../types/records";

export interface MemberDay {
  date: string;
  absences: Absence[];
  ownAssignments: Assignment[];
  /** Includes colleagues, machines and material. */
  allAssignments: Assignment[];
  isEmpty: boolean;
}

/** Returns the signed-in member's plan for the seven days from `startDate`. */
export function useMemberDays(startDate: string): MemberDay[] {
  const { id: memberId } = useCurrentMember();
  const plan = useWeekPlan(startDate);
  return plan.dates.map((date) => {
    const absences = plan.absences.filter((absence) => isAbsentOn(absence, memberId, date));
    const allAssignments = plan.assignments.filter((assignment) => assignment.date === date);
    const ownAssignments = allAssignments.filter((assignment) => assignment.memberId === memberId);
    const isEmpty = absences.length + ownAssignments.length === 0;
    return { date, absences, ownAssignments, allAssignments, isEmpty };
  });
}

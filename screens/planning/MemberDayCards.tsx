import type { ReactElement } from "react";

import { AbsenceRow } from "./AbsenceRow";
import { PlannedSiteCard } from "./PlannedSiteCard";
import type { MemberDay } from "./useMemberDays";
import { RowGroup } from "../../components";

export function MemberDayCards({ day }: { day: MemberDay }): ReactElement {
  return (
    <>
      <RowGroup>
        {day.absences.map((absence) => (
          <AbsenceRow key={absence.id} absence={absence} />
        ))}
      </RowGroup>
      {day.ownAssignments.map((assignment) => (
        <PlannedSiteCard
          key={assignment.id}
          assignment={assignment}
          siteAssignments={day.allAssignments.filter(
            ({ projectId }) => projectId === assignment.projectId,
          )}
        />
      ))}
    </>
  );
}

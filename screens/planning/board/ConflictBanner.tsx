import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { BottomSheet, ListRow, Notice } from "../../../components";
import { getReservationName } from "../../../domain/planning/assignments";
import type { Conflict } from "../../../domain/planning/conflicts";
import { useFormatter } from "../../../hooks/useFormatter";
import { useCompanyTable } from "../../../hooks/useRecords";

/** Names the week's first conflict, and lists all of them on request. */
export function ConflictBanner({
  conflicts,
}: {
  conflicts: readonly Conflict[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const membersById = useCompanyTable("members");
  const projectsById = useCompanyTable("projects");
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstConflict, ...otherConflicts] = conflicts;

  function describeConflict({ reason, projectCount, assignments: [first] }: Conflict): string {
    return t(`planning.conflicts.${reason}`, {
      name: membersById[first.memberId ?? ""]?.name ?? getReservationName(first),
      day: formatDate(first.date, "weekdayName"),
      projectCount,
    });
  }

  function listProjectNames({ assignments }: Conflict): string {
    return assignments.map(({ projectId }) => projectsById[projectId]?.name).join(", ");
  }

  if (!firstConflict) {
    return null;
  }
  const listAction = {
    label: t("planning.conflicts.more", { count: otherConflicts.length }),
    onPress: (): void => setIsListOpen(true),
  };
  return (
    <>
      <Notice
        isStrip
        tone="error"
        message={describeConflict(firstConflict)}
        action={otherConflicts.length > 0 ? listAction : undefined}
      />
      {isListOpen && (
        <BottomSheet title={t("planning.conflicts.title")} onClose={() => setIsListOpen(false)}>
          <ScrollView>
            {conflicts.map((conflict) => (
              <ListRow
                key={conflict.assignments[0].id}
                icon="alert-circle-outline"
                tone="error"
                title={describeConflict(conflict)}
                subtitle={listProjectNames(conflict)}
              />
            ))}
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}

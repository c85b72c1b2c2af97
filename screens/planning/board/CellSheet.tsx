import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Board } from "./useBoard";
import { BottomSheet, Button, IconButton, ListRow, RowGroup, SheetBody } from "../../../components";
import { getResourceKind } from "../../../domain/planning/assignments";
import type { CellAddress } from "../../../domain/planning/board";
import { useFormatter } from "../../../hooks/useFormatter";
import type { Assignment } from "../../../types/records";
import type { AbsenceFormParams } from "../AbsenceFormScreen";
import { AbsenceRow } from "../AbsenceRow";
import { type AssignmentFormParams, getCellPresets } from "../assignmentSchema";
import { ASSIGNMENT_ICONS } from "../icons";
import { useAssignmentName } from "../useAssignmentName";
import { usePlanEdit } from "../usePlanEdit";

interface CellSheetProps {
  board: Board;
  address: CellAddress;
  onClose(): void;
}

/** Shows a cell's entries in full, and offers by tap everything that a drag does. */
export function CellSheet({ board, address, onClose }: CellSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const getAssignmentName = useAssignmentName();
  const saveEdit = usePlanEdit();
  const row = board.geometry.rows.find(({ id }) => id === address.rowId);
  const cell = row?.cells.find(({ date }) => date === address.date);

  function openAssignmentForm(params: AssignmentFormParams): void {
    onClose();
    navigation.navigate("AssignmentForm", params);
  }

  function openAbsenceForm(params: AbsenceFormParams): void {
    onClose();
    navigation.navigate("AbsenceForm", params);
  }

  function removeAssignment(assignment: Assignment): void {
    onClose();
    saveEdit({ removed: [assignment], added: [] }, t("planning.removed"));
  }

  function renderAssignment(assignment: Assignment): ReactElement {
    const { id, projectId, note } = assignment;
    const name = getAssignmentName(assignment);
    if (!board.plan.openAssignments.includes(assignment)) {
      return (
        <ListRow
          key={id}
          icon="lock-outline"
          tone="neutral"
          title={name}
          subtitle={t("projects.readOnly")}
        />
      );
    }
    const isConflicting = board.plan.conflictingIds.has(id);
    return (
      <ListRow
        key={id}
        icon={
          isConflicting ? "alert-circle-outline" : ASSIGNMENT_ICONS[getResourceKind(assignment)]
        }
        tone={isConflicting ? "error" : "primary"}
        title={name}
        subtitle={[isConflicting && t("planning.conflicts.label"), note]
          .filter(Boolean)
          .join(" · ")}
        onPress={() => openAssignmentForm({ recordId: id, projectId })}
        accessory={
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t("planning.remove", { name })}
            onPress={() => removeAssignment(assignment)}
          />
        }
      />
    );
  }

  if (!row || !cell) {
    return null;
  }
  return (
    <BottomSheet title={`${formatDate(cell.date, "weekdayShort")} · ${row.name}`} onClose={onClose}>
      <SheetBody>
        <RowGroup>
          {cell.absences.map((absence) => (
            <AbsenceRow
              key={absence.id}
              absence={absence}
              onPress={() => openAbsenceForm({ recordId: absence.id })}
            />
          ))}
          {cell.assignments.map(renderAssignment)}
        </RowGroup>
        <Button
          variant="tonal"
          icon="plus"
          label={t(row.kind === "member" ? "planning.addProject" : "planning.reserve")}
          onPress={() => openAssignmentForm(getCellPresets(address))}
        />
        {row.kind === "member" && cell.absences.length === 0 && (
          <Button
            variant="text"
            label={t("planning.absence.add")}
            onPress={() => openAbsenceForm({ memberId: row.id, date: cell.date })}
          />
        )}
      </SheetBody>
    </BottomSheet>
  );
}

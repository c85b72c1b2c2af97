import { useTranslation } from "react-i18next";

import type { Tile } from "./BoardTile";
import type { Board } from "./useBoard";
import { getReservationName } from "../../../domain/planning/assignments";
import type { Cell, DragItem } from "../../../domain/planning/board";
import { buildLabel, type Label } from "../../../domain/planning/labels";
import { useFormatter } from "../../../hooks/useFormatter";
import type { Absence } from "../../../types/records";
import { useAssignmentName } from "../useAssignmentName";

interface CellPresenter {
  buildTile(item: DragItem): Tile;
  listTiles(cell: Cell): Tile[];
  /** Returns the cell's accessible name, with nothing abbreviated. */
  describeCell(rowName: string, cell: Cell): string;
}

export function useCellPresenter({ plan, geometry, projectLabels }: Board): CellPresenter {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const getAssignmentName = useAssignmentName();
  const { labelSpace } = geometry;

  function getLabel({ projectId, assignment }: DragItem): Label {
    if (!assignment || assignment.memberId) {
      return projectLabels.get(projectId) ?? buildLabel("", "", labelSpace);
    }
    const { qty, unit } = assignment;
    const quantity = qty && unit ? `${formatNumber(qty)} ${t(`common.units.${unit}`)}` : "";
    return buildLabel(getReservationName(assignment), quantity, labelSpace);
  }

  function buildTile(item: DragItem): Tile {
    const { projectId, assignment } = item;
    const isConflicting = assignment !== undefined && plan.conflictingIds.has(assignment.id);
    const hasNote = Boolean(assignment?.note);
    return { ...getLabel(item), projectId, isConflicting, hasNote };
  }

  function buildAbsenceTile({ kind }: Absence): Tile {
    return buildLabel(t(`planning.absence.kinds.${kind}`), "", labelSpace);
  }

  return {
    buildTile,
    listTiles: ({ absences, assignments }) => [
      ...absences.map(buildAbsenceTile),
      ...assignments.map((assignment) =>
        buildTile({ projectId: assignment.projectId, assignment }),
      ),
    ],
    describeCell(rowName, { date, absences, assignments }) {
      const hasConflict = assignments.some(({ id }) => plan.conflictingIds.has(id));
      const entries = [
        ...(hasConflict ? [t("planning.conflicts.label")] : []),
        ...absences.map(({ kind }) => t(`planning.absence.kinds.${kind}`)),
        ...assignments.map(getAssignmentName),
      ];
      const content = entries.join(", ") || t("planning.nothingPlanned");
      return `${rowName}, ${formatDate(date, "weekdayName")}: ${content}`;
    },
  };
}

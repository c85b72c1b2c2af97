import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { CellPressHandler } from "./BoardCell";
import { BoardGrid } from "./BoardGrid";
import { CellSheet } from "./CellSheet";
import { ConflictBanner } from "./ConflictBanner";
import { DragPreview } from "./DragFeedback";
import { InviteBanner } from "./InviteBanner";
import { ProjectSheet } from "./ProjectSheet";
import { ProjectTray } from "./ProjectTray";
import { type Board, useBoard } from "./useBoard";
import { useBoardDrag } from "./useBoardDrag";
import { useBoardViewport } from "./useBoardViewport";
import { useCellPresenter } from "./useCellPresenter";
import { EmptyState, showToast } from "../../../components";
import { layout } from "../../../constants/styles";
import type { AssignmentFields } from "../../../domain/planning/assignments";
import type { CellAddress, DragItem } from "../../../domain/planning/board";
import { buildPlacementEdit, findDuplicate } from "../../../domain/planning/edits";
import { findCellAt, type Point } from "../../../domain/planning/geometry";
import { useTheme } from "../../../hooks/useTheme";
import { getCellPresets } from "../assignmentSchema";
import { usePlanEdit } from "../usePlanEdit";

/** A shorter touch scrolls the board or opens the cell. */
const LONG_PRESS_DURATION_MS = 280;

function InteractiveBoard({ board, weekStart }: { board: Board; weekStart: string }): ReactElement {
  const { plan, geometry } = board;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const saveEdit = usePlanEdit();
  const { buildTile } = useCellPresenter(board);
  const [openedCell, setOpenedCell] = useState<CellAddress | null>(null);
  const [openedProjectId, setOpenedProjectId] = useState<string | null>(null);
  const viewport = useBoardViewport();
  const drag = useBoardDrag(geometry, viewport, dropItem);
  const { frameRef, measureFrame } = viewport;
  const { isPressSuppressed } = drag;

  function dropItem({ assignment }: DragItem, placement: AssignmentFields): void {
    const duplicate = findDuplicate(plan.assignments, placement);
    if (!duplicate) {
      const message = t(assignment ? "planning.board.moved" : "planning.board.planned");
      saveEdit(buildPlacementEdit([placement], plan.assignments, assignment), message);
    } else if (duplicate.id !== assignment?.id) {
      showToast(t("planning.board.alreadyPlanned"));
    }
  }

  function findDraggableItem(point: Point): DragItem | undefined {
    const assignment = findCellAt(geometry, viewport.getViewport(), point)?.assignment;
    const isOpen = assignment !== undefined && plan.openAssignments.includes(assignment);
    return isOpen ? { projectId: assignment.projectId, assignment } : undefined;
  }

  function planProject(projectId: string): void {
    if (!isPressSuppressed()) {
      navigation.navigate("AssignmentForm", { projectId, weekStart });
    }
  }

  const openCell = useCallback<CellPressHandler>(
    (address, isEmpty) => {
      if (isPressSuppressed()) {
        return;
      }
      if (isEmpty) {
        navigation.navigate("AssignmentForm", getCellPresets(address));
      } else {
        setOpenedCell(address);
      }
    },
    [isPressSuppressed, navigation],
  );

  const gesture = drag
    .createGesture(findDraggableItem)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .withTestId("board-drag");
  return (
    <View style={layout.fill}>
      <GestureDetector gesture={gesture}>
        <View
          ref={frameRef}
          collapsable={false}
          onLayout={measureFrame}
          style={[layout.fill, { backgroundColor: colors.surface }]}
        >
          <BoardGrid
            board={board}
            viewport={viewport}
            drag={drag}
            onCellPress={openCell}
            onProjectPress={setOpenedProjectId}
          />
        </View>
      </GestureDetector>
      {board.openProjects.length > 0 && (
        <ProjectTray board={board} drag={drag} onPress={planProject} />
      )}
      {drag.item && (
        <DragPreview
          tile={buildTile(drag.item)}
          width={geometry.dayWidth}
          height={geometry.minTileHeight}
          pointer={drag.pointer}
        />
      )}
      {openedCell && (
        <CellSheet board={board} address={openedCell} onClose={() => setOpenedCell(null)} />
      )}
      {openedProjectId && (
        <ProjectSheet projectId={openedProjectId} onClose={() => setOpenedProjectId(null)} />
      )}
    </View>
  );
}

export function PlanningBoard({ weekStart }: { weekStart: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const board = useBoard(weekStart);
  const { assignments, absences, conflicts } = board.plan;

  if (board.openProjects.length + assignments.length + absences.length === 0) {
    return (
      <EmptyState
        illustration="calendar-month-outline"
        title={t("planning.board.emptyTitle")}
        message={t("planning.board.emptyMessage")}
        action={{
          label: t("projects.create"),
          icon: "plus",
          onPress: () => navigation.navigate("ProjectForm", {}),
        }}
      />
    );
  }
  return (
    <>
      <ConflictBanner conflicts={conflicts} />
      {assignments.length === 0 && <InviteBanner />}
      <InteractiveBoard board={board} weekStart={weekStart} />
    </>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";

import { BoardCell, type CellPressHandler } from "./BoardCell";
import { DayHeader } from "./DayHeader";
import { DropHighlight } from "./DragFeedback";
import { RowHeader } from "./RowHeader";
import type { Board } from "./useBoard";
import type { BoardDrag } from "./useBoardDrag";
import type { BoardViewport } from "./useBoardViewport";
import { useCellPresenter } from "./useCellPresenter";
import { SectionHeader, useSyncRefreshControl } from "../../../components";
import { spacing } from "../../../constants/theme";
import { type PositionedRow, SECTION_HEADER_HEIGHT } from "../../../domain/planning/geometry";

/** Rows are mounted up to this distance beyond the screen, and exchanged in steps of it. */
const OVERSCAN_HEIGHT = 400;

interface BoardGridProps {
  board: Board;
  viewport: BoardViewport;
  drag: BoardDrag;
  onCellPress: CellPressHandler;
  onProjectPress(projectId: string): void;
}

export function BoardGrid({
  board,
  viewport,
  drag,
  onCellPress,
  onProjectPress,
}: BoardGridProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const { listTiles, describeCell } = useCellPresenter(board);
  const { height: windowHeight } = useWindowDimensions();
  const [scrollStep, setScrollStep] = useState(0);
  const { rowsRef, daysRef, scrollX, trackRowsScroll, trackDaysScroll } = viewport;
  const { rows, nameWidth, dayWidth, contentHeight } = board.geometry;

  const minTop = (scrollStep - 1) * OVERSCAN_HEIGHT;
  const maxTop = (scrollStep + 1) * OVERSCAN_HEIGHT + windowHeight;
  const mountedRows = rows.filter(({ top, height }) => top + height >= minTop && top <= maxTop);
  const firstProjectRow = rows.find((row) => row.kind === "project");

  function renderCells({ id, name, cells, top, height }: PositionedRow): ReactElement {
    return (
      <View key={id} style={[styles.row, { top, height }]}>
        {cells.map((cell) => (
          <BoardCell
            key={cell.date}
            rowKind={cell.rowKind}
            rowId={cell.rowId}
            date={cell.date}
            label={describeCell(name, cell)}
            tiles={listTiles(cell)}
            onPress={onCellPress}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <DayHeader board={board} scrollX={scrollX} />
      <ScrollView
        ref={rowsRef}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          trackRowsScroll(contentOffset.y);
          setScrollStep(Math.floor(contentOffset.y / OVERSCAN_HEIGHT));
        }}
        contentContainerStyle={[styles.columns, { height: contentHeight + spacing.lg }]}
      >
        <View style={{ width: nameWidth }}>
          {mountedRows.map((row) => (
            <View key={row.id} style={[styles.row, { top: row.top, height: row.height }]}>
              <RowHeader row={row} board={board} onProjectPress={onProjectPress} />
            </View>
          ))}
        </View>
        <Animated.ScrollView
          ref={daysRef}
          horizontal
          onScroll={trackDaysScroll}
          bounces={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ width: dayWidth * board.plan.dates.length }}
        >
          {mountedRows.map(renderCells)}
          {drag.item && <DropHighlight frame={drag.targetFrame} />}
        </Animated.ScrollView>
        {firstProjectRow && (
          <View style={[styles.section, { top: firstProjectRow.top - SECTION_HEADER_HEIGHT }]}>
            <SectionHeader title={t("planning.board.reservations")} />
          </View>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  row: { position: "absolute", left: 0, right: 0, flexDirection: "row" },
  section: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    height: SECTION_HEADER_HEIGHT,
    justifyContent: "center",
    pointerEvents: "none",
  },
});

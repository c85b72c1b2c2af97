/** The board's layout is computed, so that a drag finds its target without measuring any cell. */
import type { Cell, Row } from "./board";
import type { LabelSpace } from "./labels";
import type { Assignment } from "../../types/records";

export const MAX_BOARD_FONT_SCALE = 1.3;
export const DAY_HEADER_HEIGHT = 32;
export const SECTION_HEADER_HEIGHT = 44;
/** Half of the gap between two cells. */
export const CELL_PADDING = 2;
export const TILE_BORDER_WIDTH = 1;

const MIN_WIDE_BOARD_WIDTH = 700;
const SIZES = {
  narrow: { nameWidth: 60, visibleDayCount: 5, fontSize: 11 },
  wide: { nameWidth: 148, visibleDayCount: 7, fontSize: 13 },
};
const MIN_DAY_WIDTH = 59;
const MIN_ROW_HEIGHT = 56;
/** In em, for a label of three lines. */
const MIN_TILE_HEIGHT = 4.6;
const SCROLL_EDGE_WIDTH = 24;

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

interface BoardMetrics {
  isWide: boolean;
  nameWidth: number;
  dayWidth: number;
  /** Of each entry in a cell. */
  minTileHeight: number;
  labelSpace: LabelSpace;
}

export interface PositionedRow extends Row {
  top: number;
  height: number;
}

export interface BoardGeometry extends BoardMetrics {
  rows: readonly PositionedRow[];
  contentHeight: number;
}

/** The visible part of the board, including the day header and the names. */
export interface Viewport {
  width: number;
  height: number;
  scrollOffset: Point;
}

interface CellHit {
  cell: Cell;
  /** Relative to the first cell. */
  frame: Rectangle;
  /** The assignment at the point, if there is one. */
  assignment: Assignment | undefined;
}

/** A phone shows Monday to Friday and scrolls to the weekend; a tablet shows the whole week. */
export function calculateMetrics(boardWidth: number, fontScale: number): BoardMetrics {
  const isWide = boardWidth >= MIN_WIDE_BOARD_WIDTH;
  const { nameWidth, visibleDayCount, fontSize } = SIZES[isWide ? "wide" : "narrow"];
  const scale = Math.min(Math.max(fontScale, 1), MAX_BOARD_FONT_SCALE);
  const daysWidth = boardWidth - nameWidth * scale - CELL_PADDING;
  const dayWidth = Math.max(daysWidth / visibleDayCount, MIN_DAY_WIDTH * scale);
  const textWidth = dayWidth - 2 * (CELL_PADDING + TILE_BORDER_WIDTH);
  return {
    isWide,
    nameWidth: nameWidth * scale,
    dayWidth,
    minTileHeight: Math.ceil(fontSize * scale * MIN_TILE_HEIGHT),
    labelSpace: { width: textWidth / scale, fontSize },
  };
}

function countTiles(cell: Cell): number {
  return cell.absences.length + cell.assignments.length;
}

export function calculateGeometry(rows: readonly Row[], metrics: BoardMetrics): BoardGeometry {
  const firstProjectRow = rows.find((row) => row.kind === "project");
  let contentHeight = 0;
  const positionedRows = rows.map((row) => {
    const tileCount = Math.max(...row.cells.map(countTiles));
    const height = Math.max(MIN_ROW_HEIGHT, Math.max(tileCount, 1) * metrics.minTileHeight);
    const top = contentHeight + (row === firstProjectRow ? SECTION_HEADER_HEIGHT : 0);
    contentHeight = top + height;
    return { ...row, top, height };
  });
  return { ...metrics, rows: positionedRows, contentHeight };
}

/** `point` is relative to the viewport. A cell that is scrolled out of view is never hit. */
export function findCellAt(
  { rows, nameWidth, dayWidth }: BoardGeometry,
  viewport: Viewport,
  point: Point,
): CellHit | undefined {
  if (point.x < nameWidth || point.y < DAY_HEADER_HEIGHT || point.y > viewport.height) {
    return undefined;
  }
  const dayIndex = Math.floor((point.x - nameWidth + viewport.scrollOffset.x) / dayWidth);
  const y = point.y - DAY_HEADER_HEIGHT + viewport.scrollOffset.y;
  const row = rows.find(({ top, height }) => y >= top && y < top + height);
  const cell = row?.cells[dayIndex];
  if (!row || !cell) {
    return undefined;
  }
  const tileIndex = Math.floor(((y - row.top) / row.height) * countTiles(cell));
  return {
    cell,
    frame: { x: dayIndex * dayWidth, y: row.top, width: dayWidth, height: row.height },
    assignment: cell.assignments[tileIndex - cell.absences.length],
  };
}

/** Returns -1, 0 or 1 per axis: the direction in which a drag held at `point` scrolls. */
export function getEdgeDirection(metrics: BoardMetrics, viewport: Viewport, point: Point): Point {
  if (point.y > viewport.height) {
    return { x: 0, y: 0 };
  }
  const getDirection = (position: number, start: number, end: number): number =>
    Number(position > end - SCROLL_EDGE_WIDTH) - Number(position < start);
  return {
    x: getDirection(point.x, metrics.nameWidth, viewport.width),
    y: getDirection(point.y, DAY_HEADER_HEIGHT, viewport.height),
  };
}

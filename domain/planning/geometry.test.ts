import { buildRows } from "./board";
import {
  calculateGeometry,
  calculateMetrics,
  DAY_HEADER_HEIGHT,
  findCellAt,
  getEdgeDirection,
} from "./geometry";
import { buildAssignment, MONDAY } from "../../test/planningFactories";
import { listWeekDates } from "../calendar";

const assignments = ["bath", "stairs"].map((projectId) =>
  buildAssignment({ memberId: "jonas", projectId }),
);
const rows = buildRows({
  dates: listWeekDates(MONDAY),
  members: [{ id: "jonas" }, { id: "lena" }],
  projects: [{ id: "bath" }],
  assignments,
  absences: [],
});
const geometry = calculateGeometry(rows, calculateMetrics(390, 1));
const { nameWidth, dayWidth } = geometry;
const firstRowHeight = geometry.rows[0].height;
const viewport = { width: 390, height: 200, scrollOffset: { x: 0, y: 0 } };
const firstCellPoint = { x: nameWidth + 1, y: DAY_HEADER_HEIGHT + 1 };

it.each([
  [360, 5],
  [1024, 7],
])("fills a width of %i with %i days", (width, expectedDayCount) => {
  const metrics = calculateMetrics(width, 1);

  expect((width - metrics.nameWidth) / metrics.dayWidth).toBeCloseTo(expectedDayCount, 1);
});

it("finds the cell below a point of a scrolled board", () => {
  const scrollOffset = { x: 2 * dayWidth, y: firstRowHeight };

  const hit = findCellAt(geometry, { ...viewport, scrollOffset }, firstCellPoint);

  expect(hit.cell).toMatchObject({ rowId: "lena", date: "2027-01-13" });
});

it("finds the lower of two assignments in a cell", () => {
  const point = { ...firstCellPoint, y: DAY_HEADER_HEIGHT + firstRowHeight - 1 };

  expect(findCellAt(geometry, viewport, point).assignment).toBe(assignments[1]);
});

it.each([
  ["the names", { x: nameWidth - 1 }],
  ["the day header", { y: DAY_HEADER_HEIGHT - 1 }],
  ["the tray", { y: viewport.height + 1 }],
])("finds no cell that is scrolled behind %s", (_name, position) => {
  const scrolledViewport = { ...viewport, scrollOffset: { x: 30, y: 30 } };

  expect(
    findCellAt(geometry, scrolledViewport, { ...firstCellPoint, ...position }),
  ).toBeUndefined();
});

it.each([
  ["in the middle", { x: 200, y: 100 }, { x: 0, y: 0 }],
  ["at the top left", { x: 10, y: 10 }, { x: -1, y: -1 }],
  ["at the bottom right", { x: 385, y: 195 }, { x: 1, y: 1 }],
  ["over the tray", { x: 10, y: 230 }, { x: 0, y: 0 }],
])("returns the scroll direction for a drag %s", (_name, point, expectedDirection) => {
  expect(getEdgeDirection(geometry, viewport, point)).toEqual(expectedDirection);
});

import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { PlanningBoard } from "./PlanningBoard";
import { Touchable } from "../../../components/basics/Touchable";
import { listWeekDates } from "../../../domain/calendar";
import { calculateMetrics, DAY_HEADER_HEIGHT } from "../../../domain/planning/geometry";
import { buildMember, buildProject } from "../../../test/factories";
import { buildAssignment, MONDAY } from "../../../test/planningFactories";
import { renderScreen } from "../../../test/renderScreen";
import { installFakeClock } from "../../../test/timeFactories";

installFakeClock("10:00");

// Each render of a cell renders one Touchable with the cell's accessible name.
jest.mock("../../../components/basics/Touchable", () => ({
  Touchable: jest.fn(jest.requireActual("../../../components/basics/Touchable").Touchable),
}));

const STAFF_COUNT = 50;
/** High enough to mount every row, so that windowing cannot hide a needless render. */
const WINDOW = { width: 390, height: 4_000, scale: 1, fontScale: 1 };

function listRenderedCells() {
  return Touchable.mock.calls
    .map(([props]) => props["aria-label"])
    .filter((label) => /day: /.test(label));
}

function fireDragEvent(handlerName, dayIndex) {
  const { nameWidth, dayWidth } = calculateMetrics(WINDOW.width, WINDOW.fontScale);
  const event = {
    absoluteX: nameWidth + (dayIndex + 0.5) * dayWidth,
    absoluteY: DAY_HEADER_HEIGHT + 10,
  };
  return act(async () => getByGestureTestId("board-drag").handlers[handlerName](event, true));
}

beforeEach(async () => {
  Dimensions.set({ window: WINDOW });
  const project = buildProject({ name: "Bath" });
  const members = Array.from({ length: STAFF_COUNT }, (_, index) =>
    buildMember({ name: `Worker ${index + 1}`, role: "worker" }),
  );
  const assignments = listWeekDates(MONDAY)
    .slice(0, 3)
    .flatMap((date) =>
      members.map(({ id }) => buildAssignment({ projectId: project.id, memberId: id, date })),
    );
  await renderScreen(PlanningBoard, {
    params: { weekStart: MONDAY },
    records: { projects: [project], members, assignments },
  });
  Touchable.mockClear();
});

it("renders no cell while an assignment is dragged", async () => {
  await fireDragEvent("onStart", 0);
  await fireDragEvent("onUpdate", 1);
  await fireDragEvent("onUpdate", 3);

  expect(screen.getByTestId("drag-preview", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(listRenderedCells()).toEqual([]);
});

it("renders only the source and the target of 350 cells on a drop", async () => {
  await fireDragEvent("onStart", 0);
  await fireDragEvent("onEnd", 3);

  expect(screen.getAllByLabelText(/^Worker/)).toHaveLength(STAFF_COUNT * 7);
  expect(listRenderedCells()).toEqual([
    "Worker 1, Monday: Nothing planned",
    "Worker 1, Thursday: Bath",
  ]);
});

import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { ShapeView } from "./ShapeView";
import { SketchEditorScreen } from "./SketchEditorScreen";
import { deleteRecord } from "../../store/thunks/writeThunks";
import { buildProject, buildRecord } from "../../test/factories";
import { pressButton, pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { buildMixedShapes, buildVectorJson } from "../../test/sketchFactories";

// As on iOS, the result is a path without a scheme.
jest.mock("react-native-view-shot", () => ({
  captureRef: async () => "/tmp/capture.png",
  releaseCapture: jest.fn(),
}));
// The spy is not memoized, so it also counts the shapes that React would only have to compare.
jest.mock("./ShapeView", () => ({
  ShapeView: jest.fn(jest.requireActual("./ShapeView").ShapeView.type),
}));

/** At this size, a screen point is a sheet unit. */
const FRAME_LAYOUT = { nativeEvent: { layout: { width: 1000, height: 1500 } } };
const LABEL = { id: 1, type: "text", ink: "red", center: { x: 500, y: 500 }, text: "Damp" };

async function openSketch({ shapes = [], vectorJson = buildVectorJson(shapes), status } = {}) {
  const project = buildProject({ status: status ?? "active" });
  const sketch = buildRecord({ projectId: project.id, name: "Wall", vectorJson });
  const phone = await renderScreen(SketchEditorScreen, {
    params: { projectId: project.id, recordId: sketch.id },
    records: { projects: [project], sketches: [sketch] },
  });
  for (const frame of screen.queryAllByTestId("sketch-frame")) {
    await fireEventAsync(frame, "layout", FRAME_LAYOUT);
  }
  return { phone, sketch };
}

function firePanEvent(handlerName, [x, y], numberOfPointers = 1) {
  const event = { x, y, changeX: 0, changeY: 0, numberOfPointers };
  return act(async () => getByGestureTestId("sketch-pan").handlers[handlerName](event, true));
}

async function startDrag(point) {
  await firePanEvent("onBegin", point);
  await firePanEvent("onStart", point);
}

async function dragFinger(start, end) {
  await startDrag(start);
  await firePanEvent("onChange", end);
  await firePanEvent("onEnd", end);
}

function tapCanvas([x, y]) {
  return act(async () => getByGestureTestId("sketch-tap").handlers.onStart({ x, y }));
}

/** Returns the queued request. */
async function saveSketch(phone) {
  await pressButton("Save");
  await fireEventAsync(screen.getByTestId("sketch-export", { hidden: true }), "layout");
  await act(() => new Promise(requestAnimationFrame));
  const getLastRequest = () => phone.state.writeQueue.writes.at(-1)?.request;
  await waitFor(() => expect(getLastRequest()).toHaveProperty("body.pngRef"));
  return getLastRequest();
}

async function saveShapes(phone) {
  return JSON.parse((await saveSketch(phone)).body.vectorJson).shapes;
}

describe("a pointer move", () => {
  it.each([
    ["Pen", 0],
    ["Pen", 500],
    ["Measure", 20],
    ["Select", 120],
  ])("renders one shape with the tool %s on a sketch of %d", async (tool, shapeCount) => {
    await openSketch({ shapes: buildMixedShapes(shapeCount) });
    await fireEventAsync.press(screen.getByText(tool));
    await startDrag([300, 300]);
    ShapeView.mockClear();

    await firePanEvent("onChange", [400, 450]);

    expect(ShapeView).toHaveBeenCalledTimes(1);
  });
});

it("saves a dimension with its typed length and unit", async () => {
  const { phone } = await openSketch();

  await pressControl("radio", "Measure");
  await dragFinger([100, 200], [700, 200]);
  await fireEventAsync.changeText(screen.getByLabelText("Length"), "88,5");
  await pressControl("radio", "cm");
  await pressButton("Done");

  expect(await saveShapes(phone)).toMatchObject([{ length: { value: "88.500", unit: "cm" } }]);
});

it("draws a line between two taps", async () => {
  const { phone } = await openSketch();

  await pressControl("radio", "Line");
  await tapCanvas([100, 200]);
  await tapCanvas([700, 600]);

  expect(await saveShapes(phone)).toMatchObject([
    { start: { x: 100, y: 200 }, end: { x: 700, y: 600 } },
  ]);
});

it("discards a stroke when a second finger joins it", async () => {
  await openSketch();

  await startDrag([100, 200]);
  await firePanEvent("onChange", [300, 300], 2);
  await firePanEvent("onEnd", [300, 300]);

  expect(screen.getByLabelText("Drawing area, 0 shapes")).toBeOnTheScreen();
});

it("recolours the selected shape", async () => {
  const { phone } = await openSketch({ shapes: [LABEL] });

  await pressControl("radio", "Select");
  await tapCanvas([500, 500]);
  await pressControl("radio", "Blue");

  expect(await saveShapes(phone)).toEqual([{ ...LABEL, ink: "blue" }]);
});

it("moves the selected shape to a tapped point", async () => {
  const { phone } = await openSketch({ shapes: [LABEL] });
  await pressControl("radio", "Select");
  await tapCanvas([500, 500]);

  await pressButton("Move");
  await tapCanvas([300, 900]);

  expect(await saveShapes(phone)).toEqual([{ ...LABEL, center: { x: 300, y: 900 } }]);
});

it("queues the captured PNG from a file URI", async () => {
  const { phone } = await openSketch();

  const { body } = await saveSketch(phone);

  expect(phone.device.fileStorage.importFile).toHaveBeenCalledWith(
    "file:///tmp/capture.png",
    expect.stringContaining(body.pngRef),
  );
});

it("creates the sketch again when it was deleted while open", async () => {
  const { phone, sketch } = await openSketch({ shapes: [LABEL] });

  await act(() => phone.store.dispatch(deleteRecord("sketches", sketch)));

  expect(await saveSketch(phone)).toMatchObject({
    method: "POST",
    body: { vectorJson: expect.stringContaining("Damp") },
  });
});

it("asks before leaving with an unsaved stroke", async () => {
  await openSketch();

  await dragFinger([100, 200], [700, 200]);
  await pressButton("Back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

it("draws nothing in a closed project", async () => {
  await openSketch({ status: "done" });

  await dragFinger([100, 200], [700, 200]);

  expect(screen.getByLabelText("Drawing area, 0 shapes")).toBeOnTheScreen();
});

it("does not edit a sketch of a newer version", async () => {
  await openSketch({ vectorJson: '{"version":2}' });

  expect(screen.getByText("This sketch can't be opened")).toBeOnTheScreen();
});

describe("with large text on a small phone", () => {
  const defaultWindow = Dimensions.get("window");
  beforeAll(() =>
    Dimensions.set({ window: { width: 360, height: 640, scale: 1, fontScale: 1.3 } }),
  );
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it("offers Undo on the canvas instead of beside the title", async () => {
    await openSketch();

    const undoButton = screen.getByRole("button", { name: "Undo" });

    expect(screen.getByTestId("sketch-frame")).toContainElement(undoButton);
  });
});

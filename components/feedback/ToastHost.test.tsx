import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { showUndoToast } from "./toast";
import { ToastHost } from "./ToastHost";
import { pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { installFakeClock } from "../../test/timeFactories";

const undoAction = jest.fn(async () => {});

installFakeClock("10:00");
afterEach(() => undoAction.mockClear());

async function renderUndoToast({ isScreenReaderEnabled = false, minTimeoutMs = 0 } = {}) {
  const { accessibility } = (await renderScreen(ToastHost)).device;
  accessibility.checkScreenReader.mockResolvedValue(isScreenReaderEnabled);
  accessibility.getRecommendedTimeout.mockImplementation(async (ms) => Math.max(ms, minTimeoutMs));
  await act(async () => showUndoToast("Removed", undoAction));
}

it.each([
  ["hides Undo by default", {}, false],
  ["keeps Undo for a screen reader", { isScreenReaderEnabled: true }, true],
  ["keeps Undo for the system's longer timeout", { minTimeoutMs: 120_000 }, true],
])("after half a minute %s", async (_name, settings, expectedVisibility) => {
  await renderUndoToast(settings);

  await act(async () => jest.advanceTimersByTime(30_000));

  expect(screen.queryByRole("button", { name: "Undo" }) !== null).toBe(expectedVisibility);
});

it("announces the action with the message", async () => {
  await renderUndoToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Removed, Undo");
});

it("runs the action and closes on Undo", async () => {
  await renderUndoToast();

  await pressButton("Undo");

  expect(undoAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Removed")).toBeNull();
});

it("lets a screen reader's user close it without undoing", async () => {
  await renderUndoToast({ isScreenReaderEnabled: true });

  await pressButton("Close");

  expect(undoAction).not.toHaveBeenCalled();
  expect(screen.queryByText("Removed")).toBeNull();
});

it("gives a later toast its full duration", async () => {
  await renderUndoToast();
  await act(async () => jest.advanceTimersByTime(5_000));

  await act(async () => showUndoToast("Moved", undoAction));
  await act(async () => jest.advanceTimersByTime(5_000));

  expect(screen.getByText("Moved")).toBeOnTheScreen();
});

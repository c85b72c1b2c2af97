import { fireEventAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { CrashBoundary } from "./CrashBoundary";
import { renderScreen } from "../../test/renderScreen";

const renderingError = new Error("rendering failed");
const Content = jest.fn();

function renderCrash() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw renderingError;
  });
  return renderScreen(() => (
    <CrashBoundary>
      <Content />
    </CrashBoundary>
  ));
}

it("reports the error", async () => {
  const phone = await renderCrash();

  expect(phone.device.crashReporting.reportCrash).toHaveBeenCalledWith(renderingError);
});

it("leads back to the app", async () => {
  await renderCrash();
  Content.mockImplementation(() => <Text>Projects</Text>);

  await fireEventAsync.press(screen.getByRole("button", { name: "Back to the start" }));

  expect(screen.getByText("Projects")).toBeVisible();
});

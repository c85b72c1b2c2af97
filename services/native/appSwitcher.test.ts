import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { appSwitcher } from "./appSwitcher";

jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

it.each([
  [true, preventScreenCaptureAsync],
  [false, allowScreenCaptureAsync],
])("sets Android's secure window flag to %s", async (isHidden, expectedFunction) => {
  jest.replaceProperty(Platform, "OS", "android");

  await appSwitcher.setThumbnailHidden(isHidden);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it("keeps screenshots possible on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await appSwitcher.setThumbnailHidden(true);

  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
});

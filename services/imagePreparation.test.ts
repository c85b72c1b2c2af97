import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { captureImage, pickLibraryImage, prepareImage } from "./imagePreparation";

jest.mock("expo-image-manipulator", () => jest.requireActual("../test/fakes/imageManipulator"));
jest.mock("expo-image-picker");

it.each([
  ["4000x3000", "2048x1536"],
  ["3000x4000", "1536x2048"],
  ["1000x750", "1000x750"],
])("prepares an image of %s px as a JPEG of %s px", async (size, expectedSize) => {
  expect(await prepareImage(`file:///${size}.heic`)).toMatchObject({
    uri: `file:///${expectedSize}.jpeg`,
    mime: "image/jpeg",
  });
});

it("refuses a file that cannot be decoded", async () => {
  await expect(prepareImage("file:///notes.txt")).rejects.toMatchObject({
    body: { code: "file_corrupt" },
  });
});

it("returns null when the user closes the library", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickLibraryImage()).toBeNull();
});

it("reports a denied camera permission", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await captureImage()).toBe("denied");
});

import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { AppState, Linking } from "react-native";

import { CameraScreen } from "./CameraScreen";
import { selectProjectRecords } from "../../store/selectors/recordSelectors";
import { buildProject, buildRecord } from "../../test/factories";
import { pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

const mockGetPermission = jest.fn();

jest.mock("expo-image-manipulator", () => jest.requireActual("../../test/fakes/imageManipulator"));
jest.mock("expo-image-picker");
jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: "file:///4000x3000.jpeg" }),
    }));
    return <View testID="camera" {...props} />;
  }
  const useCameraPermissions = jest.requireActual("expo").createPermissionHook({
    getMethod: () => mockGetPermission(),
    requestMethod: () => mockGetPermission(),
  });
  return { CameraView, useCameraPermissions };
});

const project = buildProject();
const room = buildRecord({
  projectId: project.id,
  parentId: null,
  label: "Bathroom",
  kind: "room",
  order: 0,
});

async function renderCamera({ granted = true } = {}) {
  mockGetPermission.mockResolvedValue({ granted });
  const phone = await renderScreen(CameraScreen, {
    params: { projectId: project.id, nodeId: room.id },
    records: { projects: [project], structureNodes: [room] },
  });
  if (granted) {
    await fireEventAsync(screen.getByTestId("camera"), "cameraReady");
  }
  return { listPhotos: () => selectProjectRecords(phone.state, "photos", project.id) };
}

it("tags each shot of a series with the chosen room", async () => {
  const { listPhotos } = await renderCamera();

  await pressButton("Take photo");
  await pressButton("Take photo");

  expect(listPhotos()).toMatchObject([{ nodeId: room.id }, { nodeId: room.id }]);
});

it("adds a note to the last shot only", async () => {
  const { listPhotos } = await renderCamera();
  await pressButton("Take photo");
  await pressButton("Take photo");

  await pressButton("Note");
  await fireEventAsync.changeText(screen.getByDisplayValue(""), "Damp");
  await pressButton("Save");

  expect(listPhotos()).toMatchObject([{ note: "" }, { note: "Damp" }]);
});

it("dates a library photo by its EXIF data", async () => {
  const { listPhotos } = await renderCamera();
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///800x600.jpeg", exif: { DateTimeOriginal: "2024:07:03 14:05:00" } }],
  });

  await pressButton("Choose from library");

  expect(listPhotos()).toMatchObject([{ takenAt: new Date(2024, 6, 3, 14, 5).toISOString() }]);
});

it("turns the torch on", async () => {
  await renderCamera();

  await pressButton("Turn torch on");

  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
});

it("says so when the camera fails to start", async () => {
  await renderCamera();

  await fireEventAsync(screen.getByTestId("camera"), "mountError");

  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});

describe("without the permission", () => {
  it("links to the system's settings", async () => {
    await renderCamera({ granted: false });

    await pressButton("Open settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("starts the camera when the user returns with the permission", async () => {
    AppState.addEventListener.mockClear();
    await renderCamera({ granted: false });
    mockGetPermission.mockResolvedValue({ granted: true });

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
    );

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });

  it("adds the readable photos of a library selection that contains a corrupt one", async () => {
    const { listPhotos } = await renderCamera({ granted: false });
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: "file:///corrupt.jpeg" }, { uri: "file:///800x600.jpeg" }],
    });

    await pressButton("Choose from library");

    expect(listPhotos()).toHaveLength(1);
  });
});

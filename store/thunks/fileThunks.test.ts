import { loadFile, loadImageDataUri } from "./fileThunks";
import { ConnectionError } from "../../services/apiErrors";
import { startTestPhone } from "../../test/testPhone";
import { networkChanged } from "../connectionSlice";
import { selectFilePath } from "../selectors/fileSelectors";

jest.mock("expo-image-manipulator", () => jest.requireActual("../../test/fakes/imageManipulator"));

const ORIGINAL = { scopeId: "project", fileRef: "2048x1536" };
const THUMBNAIL = { ...ORIGINAL, variant: "thumbnail" };

it("downloads a file only once", async () => {
  const { store, device } = await startTestPhone();

  await store.dispatch(loadFile(THUMBNAIL));
  await store.dispatch(loadFile(THUMBNAIL));

  expect(device.fileStorage.downloadFile.mock.calls).toMatchObject([
    [{ url: "https://api.lotwerk.example/files/2048x1536/thumbnail" }],
  ]);
});

it("shares one download between concurrent requests", async () => {
  const { store, device } = await startTestPhone();

  await Promise.all([store.dispatch(loadFile(ORIGINAL)), store.dispatch(loadFile(ORIGINAL))]);

  expect(device.fileStorage.downloadFile).toHaveBeenCalledTimes(1);
});

it("does not pass a thumbnail off as the original while offline", async () => {
  const { store } = await startTestPhone();
  await store.dispatch(loadFile(THUMBNAIL));
  store.dispatch(networkChanged(false));

  await expect(store.dispatch(loadFile(ORIGINAL))).rejects.toBeInstanceOf(ConnectionError);
});

it("reduces a local original when a thumbnail is to be printed", async () => {
  const { store, device, state } = await startTestPhone();
  await device.fileStorage.writeText(selectFilePath(state, ORIGINAL), "pixels");

  expect(await store.dispatch(loadImageDataUri(THUMBNAIL))).toBe(
    "data:image/jpeg;base64,/9j/640x480",
  );
});

import { loadFile } from "./fileThunks";
import { requestPrefetch } from "./prefetchThunks";
import { storeFeedPage } from "./scopeThunks";
import { enqueueUpload } from "./uploadThunks";
import { MAX_CACHE_BYTES } from "../../domain/fileCache";
import { buildCompany, buildFeedPage, buildProject, buildRecord } from "../../test/factories";
import { buildDocument, buildPhoto, listLocalFileNames } from "../../test/mediaFactories";
import { startTestPhone } from "../../test/testPhone";
import { pullSucceeded } from "../connectionSlice";
import { prefetchAfterPulls } from "../prefetchAfterPulls";

const project = buildProject();

function startPhone(records = {}) {
  return startTestPhone({ records: { projects: [project], ...records } });
}

async function prefetchFiles(phone) {
  await phone.store.dispatch(requestPrefetch());
  return (await listLocalFileNames(phone)).sort();
}

afterEach(() => jest.useRealTimers());

it("fetches the logo, thumbnails, sketches and documents", async () => {
  const phone = await startPhone({
    companies: [buildCompany({ logoRef: "logo" })],
    photos: [buildPhoto(project, { fileRef: "photo" })],
    sketches: [
      buildRecord({
        projectId: project.id,
        pngRef: "sketch",
        baseFileRef: "base",
        uploadState: "uploaded",
      }),
    ],
    documents: [buildDocument(project, { fileRef: "document" })],
  });

  expect(await prefetchFiles(phone)).toEqual([
    "base",
    "document",
    "logo",
    "photo.thumbnail",
    "sketch",
  ]);
});

it("fetches nothing of a closed project", async () => {
  const phone = await startPhone({
    projects: [{ ...project, status: "done" }],
    photos: [buildPhoto(project)],
  });

  expect(await prefetchFiles(phone)).toEqual([]);
});

it("does not request a file that a colleague has yet to upload", async () => {
  const phone = await startPhone({ photos: [buildPhoto(project, { uploadState: "pending" })] });

  expect(await prefetchFiles(phone)).toEqual([]);
});

it("continues after a file that the server does not deliver", async () => {
  const phone = await startPhone({
    documents: ["lost", "a", "b", "c"].map((fileRef) => buildDocument(project, { fileRef })),
  });
  const { fileStorage } = phone.device;
  phone.handleRequest.mockResolvedValue({ status: 200, body: { accessToken: "renewed" } });
  fileStorage.downloadFile.mockImplementation(({ path }) =>
    path.endsWith("lost") ? Promise.reject(new Error("404")) : fileStorage.writeText(path, "pdf"),
  );

  expect(await phone.store.dispatch(requestPrefetch())).toBe(true);
  expect(await listLocalFileNames(phone)).toEqual(["a", "b", "c"]);
});

it("removes the file of a deleted record, also after a restart", async () => {
  const photo = buildPhoto(project);
  const phone = await startPhone({ photos: [photo] });
  await prefetchFiles(phone);
  const page = buildFeedPage({ revision: 2, deletions: [{ collection: "photos", id: photo.id }] });

  await phone.store.dispatch(storeFeedPage(project.id, page));
  await phone.restartApp();

  expect(await prefetchFiles(phone)).toEqual([]);
});

it("keeps a chat photo, which no replicated record owns", async () => {
  const phone = await startPhone();
  await phone.store.dispatch(loadFile({ scopeId: project.id, fileRef: "attachment" }));

  expect(await prefetchFiles(phone)).toEqual(["attachment"]);
});

it("never evicts an unsent file from a full cache", async () => {
  const phone = await startPhone();
  const upload = await phone.store.dispatch(
    enqueueUpload({ scopeId: project.id, uri: "file:///a.jpg", name: "a.jpg", mime: "image/jpeg" }),
  );
  await phone.store.dispatch(loadFile({ scopeId: project.id, fileRef: "viewed" }));
  const { listFiles } = phone.device.fileStorage;
  phone.device.fileStorage.listFiles = async (path) =>
    (await listFiles(path)).map((file) => ({ ...file, sizeBytes: MAX_CACHE_BYTES + 1 }));

  expect(await prefetchFiles(phone)).toEqual([upload.fileRef]);
});

it("never evicts a file that is copied but not yet in the queue", async () => {
  const phone = await startPhone();
  const { fileStorage } = phone.device;
  const { listFiles } = fileStorage;
  fileStorage.listFiles = async (path) =>
    (await listFiles(path)).map((file) => ({ ...file, sizeBytes: MAX_CACHE_BYTES + 1 }));
  fileStorage.importFile.mockImplementation(async (uri, path) => {
    await fileStorage.writeText(path, uri);
    await prefetchFiles(phone);
    return uri.length;
  });

  const upload = await phone.store.dispatch(
    enqueueUpload({ scopeId: project.id, uri: "file:///a.jpg", name: "a.jpg", mime: "image/jpeg" }),
  );

  expect(await listLocalFileNames(phone)).toEqual([upload.fileRef]);
});

it("runs after the first pull, but not after one that changes no file", async () => {
  const { store, runtime } = await startPhone({ photos: [buildPhoto(project)] });
  const requestRun = jest.spyOn(runtime.services.tasks.prefetch, "requestRun");
  jest.useFakeTimers();
  prefetchAfterPulls(store);

  for (const syncedAt of ["2027-01-12T08:00:00Z", "2027-01-12T08:01:00Z"]) {
    store.dispatch(pullSucceeded(syncedAt));
    await jest.runAllTimersAsync();
  }

  expect(requestRun).toHaveBeenCalledTimes(1);
});

import { deleteSketch, saveSketch } from "./sketchThunks";
import { enqueueUpload } from "./uploadThunks";
import { createRecord, enqueueWrite } from "./writeThunks";
import { buildProject, buildRecord } from "../../test/factories";
import { startTestPhone } from "../../test/testPhone";
import { selectProjectRecords } from "../selectors/recordSelectors";

const project = buildProject();
const { id: sketchId } = buildRecord();
let phone;

beforeEach(async () => {
  phone = await startTestPhone({ records: { projects: [project] } });
});

const getSketch = () => selectProjectRecords(phone.state, "sketches", project.id)[0];
const listQueuedRefs = () => Object.keys(phone.state.fileQueue.uploads);
const queueWrite = (write) => phone.store.dispatch(enqueueWrite(write));

function saveDrawing(fields = {}, saveWrite = queueWrite) {
  const sketch = { id: sketchId, projectId: project.id, name: "Wall", pngUri: "file:///a.png" };
  return phone.store.dispatch(
    saveSketch({ ...sketch, ...fields }, { savedRecord: getSketch(), saveWrite }),
  );
}

it("releases the unsent PNG of the previous save", async () => {
  await saveDrawing();

  await saveDrawing();

  expect(listQueuedRefs()).toEqual([getSketch().pngRef]);
});

it("keeps only the previous PNG when the write cannot be stored", async () => {
  await saveDrawing();
  const { pngRef } = getSketch();

  await expect(saveDrawing({}, () => Promise.reject(new Error("disk full")))).rejects.toThrow();

  expect(listQueuedRefs()).toEqual([pngRef]);
});

it("queues a photo from the library as the base file", async () => {
  await saveDrawing({ importedPhotoUri: "file:///photo.jpg" });

  expect(listQueuedRefs().sort()).toEqual([getSketch().baseFileRef, getSketch().pngRef].sort());
});

it("keeps the unsent file of a photo when the sketch on it is deleted", async () => {
  const source = { scopeId: project.id, uri: "file:///photo.jpg", name: "a", mime: "image/jpeg" };
  const { fileRef } = await phone.store.dispatch(enqueueUpload(source));
  await phone.store.dispatch(
    createRecord("photos", buildRecord({ projectId: project.id, fileRef })),
  );
  await saveDrawing({ baseFileRef: fileRef });

  await phone.store.dispatch(deleteSketch(getSketch()));

  expect(listQueuedRefs()).toEqual([fileRef]);
});

import { deletePhoto, discardFailedUpload } from "./fileDeletionThunks";
import { enqueueUpload } from "./uploadThunks";
import { createRecord } from "./writeThunks";
import { buildErrorResponse, buildProject, buildRecord } from "../../test/factories";
import { buildPhoto, listLocalFileNames } from "../../test/mediaFactories";
import { startTestPhone } from "../../test/testPhone";
import { selectUploads } from "../selectors/queueSelectors";
import { selectProjectRecords } from "../selectors/recordSelectors";

const project = buildProject();

async function startWithUnsentPhoto() {
  const phone = await startTestPhone({ records: { projects: [project] } });
  const upload = await phone.store.dispatch(
    enqueueUpload({ scopeId: project.id, uri: "file:///a.jpg", name: "a.jpg", mime: "image/jpeg" }),
  );
  const photo = buildPhoto(project, { fileRef: upload.fileRef, uploadState: "pending" });
  await phone.store.dispatch(createRecord("photos", photo));
  return { phone, upload, photo };
}

it("removes the unsent file of a deleted photo", async () => {
  const { phone, photo } = await startWithUnsentPhoto();

  await phone.store.dispatch(deletePhoto(photo));

  expect(selectUploads(phone.state)).toEqual([]);
  expect(await listLocalFileNames(phone)).toEqual([]);
});

it("keeps the unsent file of a deleted photo for the sketch that is drawn on it", async () => {
  const { phone, photo, upload } = await startWithUnsentPhoto();
  const sketch = buildRecord({ projectId: project.id, baseFileRef: photo.fileRef, pngRef: "png" });
  await phone.store.dispatch(createRecord("sketches", sketch));

  await phone.store.dispatch(deletePhoto(photo));

  expect(selectUploads(phone.state)).toEqual([upload]);
});

it("keeps the unsent file of a deleted photo for a sketch that was not accepted", async () => {
  const { phone, photo, upload } = await startWithUnsentPhoto();
  const sketch = buildRecord({ projectId: project.id, baseFileRef: photo.fileRef, pngRef: "png" });
  await phone.store.dispatch(createRecord("sketches", sketch));
  const responsesByPath = {
    "/photos": { status: 201, body: { revision: 2 } },
    "/sketches": buildErrorResponse(422, "validation_failed"),
  };
  phone.handleRequest.mockImplementation(({ path }) => responsesByPath[path]);
  await phone.synchronizeAll();

  await phone.store.dispatch(deletePhoto(photo));

  expect(selectUploads(phone.state)).toEqual([upload]);
});

it("deletes the photo whose upload the user discards", async () => {
  const { phone, upload } = await startWithUnsentPhoto();

  await phone.store.dispatch(discardFailedUpload(upload));

  expect(selectProjectRecords(phone.state, "photos", project.id)).toEqual([]);
});

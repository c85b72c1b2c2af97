import { waitFor } from "@testing-library/react-native";

import { correctRejectedWrite, discardRejectedWrite } from "./rejectionThunks";
import { storeFeedPage } from "./scopeThunks";
import { enqueueUpload } from "./uploadThunks";
import { createRecord, updateRecord } from "./writeThunks";
import { buildCreateWrite } from "../../domain/replication/changes";
import { StorageError } from "../../services/apiErrors";
import {
  buildContact,
  buildErrorResponse,
  buildFeedPage,
  buildProject,
  buildRecord,
} from "../../test/factories";
import { buildPhoto, listLocalFileNames } from "../../test/mediaFactories";
import { startTestPhone } from "../../test/testPhone";
import { selectWriteRecord } from "../selectors/queueSelectors";
import { selectCompanyTable } from "../selectors/recordSelectors";

const contact = buildContact();
const correction = buildCreateWrite("contacts", { ...contact, name: "Corrected", city: "Hanau" });

async function startPhoneWithRejectedCreation() {
  const phone = await startTestPhone();
  await phone.store.dispatch(createRecord("contacts", contact));
  await phone.store.dispatch(updateRecord("contacts", contact, { city: "Hanau" }));
  phone.handleRequest.mockReturnValue(buildErrorResponse(422, "validation_failed"));
  await phone.synchronizeAll();
  phone.handleRequest.mockReset();
  return { phone, rejectedWrite: phone.state.writeQueue.writes[0] };
}

it("stores a correction while another write waits for its response", async () => {
  const { phone, rejectedWrite } = await startPhoneWithRejectedCreation();
  let dropConnection;
  phone.handleRequest.mockReturnValue(new Promise((resolve) => (dropConnection = resolve)));
  await phone.store.dispatch(createRecord("contacts", buildContact()));

  void phone.store.dispatch(correctRejectedWrite(rejectedWrite, correction));

  await waitFor(() =>
    expect(phone.state.writeQueue.writes[0]).toMatchObject({
      request: correction.request,
      status: { name: "waiting" },
    }),
  ).finally(dropConnection);
});

it("keeps the blocked updates when their correction cannot be stored", async () => {
  const { phone, rejectedWrite } = await startPhoneWithRejectedCreation();
  phone.keyValueStore.remainingWriteCount = 0;

  const result = phone.store.dispatch(correctRejectedWrite(rejectedWrite, correction));

  await expect(result).rejects.toThrow(StorageError);
  expect(selectWriteRecord(phone.state, rejectedWrite.id)).toMatchObject({ city: "Hanau" });
});

it("sends a record that is entered again under the id of a rejected one", async () => {
  const { phone } = await startPhoneWithRejectedCreation();

  await phone.store.dispatch(createRecord("contacts", { ...contact, name: "Entered again" }));
  await phone.synchronizeAll();

  expect(phone.handleRequest).toHaveBeenCalledWith(
    expect.objectContaining({ method: "POST", body: { ...contact, name: "Entered again" } }),
  );
});

it("supersedes an update that the push had not reached when the connection dropped", async () => {
  const phone = await startTestPhone();
  await phone.store.dispatch(createRecord("contacts", contact));
  await phone.store.dispatch(createRecord("contacts", buildContact()));
  await phone.store.dispatch(updateRecord("contacts", contact, { name: "Mistyped" }));
  phone.handleRequest.mockImplementation(
    ({ body }) => body?.id === contact.id && buildErrorResponse(422, "validation_failed"),
  );
  await phone.synchronizeAll();
  phone.handleRequest.mockReset();

  await phone.store.dispatch(correctRejectedWrite(phone.state.writeQueue.writes[0], correction));

  expect(selectCompanyTable(phone.state, "contacts")[contact.id].name).toBe("Corrected");
});

it("keeps the unsent file of a photo when a sketch on that photo is discarded", async () => {
  const project = buildProject();
  const phone = await startTestPhone({ records: { projects: [project] } });
  const { dispatch } = phone.store;
  const source = { scopeId: project.id, uri: "file:///a.jpg", name: "a.jpg", mime: "image/jpeg" };
  const { fileRef } = await dispatch(enqueueUpload(source));
  const { fileRef: pngRef } = await dispatch(enqueueUpload(source));
  const photos = [buildPhoto(project, { fileRef, uploadState: "pending" })];
  await dispatch(storeFeedPage(project.id, buildFeedPage({ revision: 2, records: { photos } })));
  const sketch = buildRecord({ projectId: project.id, baseFileRef: fileRef, pngRef });
  await dispatch(createRecord("sketches", sketch));
  phone.handleRequest.mockReturnValue(buildErrorResponse(409, "project_read_only"));
  await phone.synchronizeAll();

  await dispatch(discardRejectedWrite(phone.state.writeQueue.writes[0]));

  expect(await listLocalFileNames(phone)).toEqual([fileRef]);
});

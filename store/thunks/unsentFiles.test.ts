/** The server deletes a file that no record owns, so unsent input must not rely on that copy. */
import { waitFor } from "@testing-library/react-native";

import { resendMessages, sendMessage } from "./chatOutboxThunks";
import { loadChannel } from "./chatStorageThunks";
import { requestPrefetch } from "./prefetchThunks";
import { discardRejectedWrite, retryRejectedWrite } from "./rejectionThunks";
import { removeProjectScopes, storeFeedPage } from "./scopeThunks";
import { expireSession } from "./sessionThunks";
import { enqueueUpload, requestUploads } from "./uploadThunks";
import { createRecord, updateRecord } from "./writeThunks";
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { MAX_CACHE_BYTES } from "../../domain/fileCache";
import { StorageError } from "../../services/apiErrors";
import { getFilePath } from "../../services/storage/keys";
import { buildMessage, connectSocket } from "../../test/chatFactories";
import {
  buildCompany,
  buildErrorResponse,
  buildFeedPage,
  buildProject,
  buildRecord,
  MEMBER_ID,
} from "../../test/factories";
import {
  buildDocument,
  buildPhoto,
  buildUploadResponse,
  listLocalFileNames,
} from "../../test/mediaFactories";
import { startTestPhone } from "../../test/testPhone";
import { selectUploads } from "../selectors/queueSelectors";

const SOURCE = { uri: "file:///cache/wall.jpg", name: "Wall.jpg", mime: "image/jpeg" };
const ACCEPTANCE = { status: 201, body: { revision: 2 } };
const REJECTION = buildErrorResponse(409, "project_read_only");
const project = buildProject();

let phone;
let serverFileRefs: Set<string>;

const dispatch = (thunk) => phone.store.dispatch(thunk);
const getWrite = () => phone.state.writeQueue.writes[0];

/** Without `writeResponse`, a write gets no answer. */
function answerRequests(writeResponse = undefined) {
  phone.handleRequest.mockImplementation(({ method, path }) => {
    const fileRef = /^\/files\/(.+)\/status$/.exec(path)?.[1];
    if (!fileRef) {
      return method === "GET" ? undefined : writeResponse;
    }
    return serverFileRefs.has(fileRef)
      ? { ...buildUploadResponse({ fileRef }), status: 200 }
      : buildErrorResponse(404, "not_found");
  });
}

beforeEach(async () => {
  phone = await startTestPhone({ records: { projects: [project] } });
  serverFileRefs = new Set();
  phone.device.fileStorage.uploadFile.mockImplementation(async ({ fields }) => {
    serverFileRefs.add(fields.fileRef);
    return buildUploadResponse(fields);
  });
  answerRequests();
});

async function uploadFile(scopeId = project.id) {
  const { fileRef } = await dispatch(enqueueUpload({ ...SOURCE, scopeId }));
  await dispatch(requestUploads());
  return fileRef;
}

async function synchronizeWith(writeResponse) {
  answerRequests(writeResponse);
  await phone.synchronizeAll();
  await dispatch(requestUploads());
}

const createPhoto = (fileRef) =>
  createRecord("photos", buildPhoto(project, { fileRef, uploadState: "pending" }));

async function addUploadedPhoto(writeResponse = undefined) {
  const fileRef = await uploadFile();
  await dispatch(createPhoto(fileRef));
  await dispatch(requestPrefetch());
  await synchronizeWith(writeResponse);
  return fileRef;
}

async function sendUnconfirmedChatPhoto() {
  await dispatch(loadChannel(project.id));
  await dispatch(sendMessage(project.id, "", SOURCE));
  await waitFor(() =>
    expect(phone.state.chat.channels[project.id].outbox[0].deliveryState).toBe("failed"),
  );
  const [fileRef] = serverFileRefs;
  return fileRef;
}

function prefetchWithFullCache() {
  const { listFiles } = phone.device.fileStorage;
  phone.device.fileStorage.listFiles = async (path) =>
    (await listFiles(path)).map((file) => ({ ...file, sizeBytes: MAX_CACHE_BYTES + 1 }));
  return requestPrefetch();
}

describe.each([
  ["a waiting photo", () => addUploadedPhoto()],
  ["a rejected photo", () => addUploadedPhoto(REJECTION)],
  ["an unconfirmed chat message", sendUnconfirmedChatPhoto],
])("the uploaded file of %s stays on the phone", (_input, addInput) => {
  it.each([
    ["a prefetch", requestPrefetch],
    ["an eviction", prefetchWithFullCache],
    ["the end of the session", expireSession],
    ["a reset", () => removeProjectScopes(() => true, { shouldKeepChatInput: true })],
  ])("after %s", async (_event, createCleanup) => {
    const fileRef = await addInput();

    await dispatch(createCleanup());

    expect(await listLocalFileNames(phone)).toEqual([fileRef]);
  });
});

it("keeps the photo under an edited sketch that a colleague has deleted", async () => {
  const baseFileRef = await uploadFile();
  const sketch = buildRecord({ projectId: project.id, baseFileRef, pngRef: "png" });
  await dispatch(
    storeFeedPage(project.id, buildFeedPage({ revision: 2, records: { sketches: [sketch] } })),
  );
  await dispatch(requestPrefetch());
  await dispatch(updateRecord("sketches", sketch, { vectorJson: "{}" }));
  const deletions = [{ collection: "sketches", id: sketch.id }];
  await dispatch(storeFeedPage(project.id, buildFeedPage({ revision: 3, deletions })));

  await dispatch(requestPrefetch());

  expect(await listLocalFileNames(phone)).toEqual([baseFileRef]);
});

describe("the local copy is deleted", () => {
  it("with the rejected write that the user discards", async () => {
    await addUploadedPhoto(REJECTION);

    await dispatch(discardRejectedWrite(getWrite()));

    expect(await listLocalFileNames(phone)).toEqual([]);
  });

  it("with the project, once the write is accepted", async () => {
    await addUploadedPhoto(ACCEPTANCE);

    await dispatch(removeProjectScopes(() => true));

    expect(await listLocalFileNames(phone)).toEqual([]);
  });

  it("with the chat input of a lost project", async () => {
    await sendUnconfirmedChatPhoto();

    await dispatch(removeProjectScopes(() => true));

    expect(await listLocalFileNames(phone)).toEqual([]);
  });
});

describe("a file that the server has deleted is uploaded again", () => {
  const createSketch = (fields) =>
    createRecord("sketches", buildRecord({ projectId: project.id, name: "Bath", ...fields }));

  it.each([
    ["photo", project.id, createPhoto],
    [
      "document",
      project.id,
      (fileRef) => createRecord("documents", buildDocument(project, { fileRef })),
    ],
    ["sketch", project.id, (pngRef) => createSketch({ pngRef, baseFileRef: null })],
    ["sketch's photo", project.id, (baseFileRef) => createSketch({ baseFileRef })],
    ["logo", COMPANY_SCOPE_ID, (logoRef) => updateRecord("companies", buildCompany(), { logoRef })],
  ])("when the waiting write of a %s is accepted", async (_owner, scopeId, createWrite) => {
    const fileRef = await uploadFile(scopeId);
    await dispatch(createWrite(fileRef));
    await phone.restartApp();
    serverFileRefs.clear();

    await synchronizeWith(ACCEPTANCE);

    expect([...serverFileRefs]).toEqual([fileRef]);
  });

  it("when a rejected write is retried", async () => {
    const fileRef = await addUploadedPhoto(REJECTION);
    await dispatch(requestPrefetch());
    serverFileRefs.clear();
    answerRequests(ACCEPTANCE);

    await dispatch(retryRejectedWrite(getWrite()));

    await waitFor(() => expect([...serverFileRefs]).toEqual([fileRef]));
  });

  it("before its chat message is sent again", async () => {
    const fileRef = await sendUnconfirmedChatPhoto();
    serverFileRefs.clear();
    let refsAtDelivery;
    connectSocket(phone, async (_eventName, payload) => {
      refsAtDelivery = [...serverFileRefs];
      return buildMessage(1, payload);
    });

    await dispatch(resendMessages(project.id));

    await waitFor(() => expect(refsAtDelivery).toEqual([fileRef]));
  });
});

describe("accepting a write", () => {
  it("does not repeat the upload of a file that the server has", async () => {
    await addUploadedPhoto(ACCEPTANCE);

    expect(phone.device.fileStorage.uploadFile).toHaveBeenCalledTimes(1);
  });

  it("repeats the upload when a captive portal answers for the file's status", async () => {
    await addUploadedPhoto();
    phone.handleRequest.mockImplementation(({ method }) =>
      method === "POST" ? ACCEPTANCE : { status: 200, body: { captive: true } },
    );

    await phone.synchronizeAll();

    await waitFor(() => expect(phone.device.fileStorage.uploadFile).toHaveBeenCalledTimes(2));
  });

  it("leaves the write waiting when its file cannot be queued", async () => {
    await addUploadedPhoto();
    serverFileRefs.clear();
    jest
      .spyOn(phone.runtime.services.queueStorage, "saveUpload")
      .mockRejectedValue(new StorageError());

    await synchronizeWith(ACCEPTANCE);

    expect(getWrite().status.name).toBe("waiting");
  });

  it("queues nothing for a file that is not on the phone", async () => {
    await dispatch(createPhoto("released"));

    await synchronizeWith(ACCEPTANCE);

    expect(selectUploads(phone.state)).toEqual([]);
  });
});

it("downloads the file of a rejected write that only the server has", async () => {
  const fileRef = await addUploadedPhoto(REJECTION);
  const { fileStorage } = phone.device;
  await fileStorage.deletePath(getFilePath(MEMBER_ID, { scopeId: project.id, fileRef }));

  await dispatch(requestPrefetch());

  expect(await listLocalFileNames(phone)).toEqual([fileRef]);
});

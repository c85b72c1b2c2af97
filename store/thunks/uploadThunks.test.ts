import { addDocument } from "./documentThunks";
import { enqueueUpload, requestUploads, retryUpload } from "./uploadThunks";
import { MAX_UPLOAD_BYTES } from "../../constants/limits";
import { StorageError } from "../../services/apiErrors";
import { describeErrorResponse } from "../../services/errorMessages";
import { getFilePath } from "../../services/storage/keys";
import { buildErrorResponse, MEMBER_ID } from "../../test/factories";
import { answerUploads, buildUploadResponse, listLocalFileNames } from "../../test/mediaFactories";
import { startTestPhone } from "../../test/testPhone";
import { selectUploadPercentage, selectUploadStatus } from "../selectors/fileSelectors";
import { selectFailedUploads, selectUploads } from "../selectors/queueSelectors";

const FILE = { uri: "file:///cache/plan.pdf", name: "Plan.pdf", mime: "application/pdf" };
const SERVER_ERROR = buildErrorResponse(500, "internal_error");

let phone;

beforeEach(async () => {
  phone = await startTestPhone();
});

async function attemptUploads(attemptCount = 1) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await phone.store.dispatch(requestUploads());
  }
}

async function enqueueOffline() {
  const upload = await phone.store.dispatch(enqueueUpload({ ...FILE, scopeId: "project" }));
  await attemptUploads();
  return upload;
}

function getStatus({ fileRef }) {
  return selectUploadStatus(phone.state, { fileRef, uploadState: "pending" });
}

describe("queuing", () => {
  it.each([
    [0, "file_empty"],
    [MAX_UPLOAD_BYTES + 1, "payload_too_large"],
  ])("refuses a file of %d bytes as %s and keeps no copy", async (sizeBytes, code) => {
    const { fileStorage } = phone.device;
    fileStorage.importFile.mockImplementation((uri, path) =>
      fileStorage.writeText(path, uri).then(() => sizeBytes),
    );

    await expect(enqueueOffline()).rejects.toMatchObject({ body: { code } });
    expect(await listLocalFileNames(phone)).toEqual([]);
  });

  it("reports a full disk and keeps the earlier files", async () => {
    const upload = await enqueueOffline();
    phone.device.fileStorage.importFile.mockRejectedValue(new Error("ENOSPC"));

    await expect(enqueueOffline()).rejects.toBeInstanceOf(StorageError);
    expect(selectUploads(phone.state)).toEqual([upload]);
  });

  it("withdraws a file whose record cannot be saved", async () => {
    jest
      .spyOn(phone.runtime.services.queueStorage, "saveWrite")
      .mockRejectedValue(new StorageError());

    const adding = phone.store.dispatch(
      addDocument({ ...FILE, projectId: "project", isOfficeOnly: false }),
    );

    await expect(adding).rejects.toBeInstanceOf(StorageError);
    expect(selectUploads(phone.state)).toEqual([]);
  });
});

describe("sending", () => {
  it("sends a file once after a restart", async () => {
    const { fileRef } = await enqueueOffline();
    phone.device.fileStorage.uploadFile.mockClear();
    answerUploads(phone);

    await phone.restartApp();
    await phone.restartApp();

    expect(phone.device.fileStorage.uploadFile.mock.calls).toMatchObject([
      [{ fields: { fileRef, name: "Plan.pdf" } }],
    ]);
  });

  it("does not count attempts without a connection", async () => {
    const upload = await enqueueOffline();

    await attemptUploads(10);

    expect(getStatus(upload)).toBe("pending");
  });

  it.each([
    { status: 200, body: "<html>" },
    { status: 200, body: '{"captive":true}' },
    { status: 204, body: "" },
    { status: 403, body: "<html>" },
  ])("keeps a file after a captive portal's $status with the body '$body'", async (response) => {
    const upload = await enqueueOffline();
    phone.device.fileStorage.uploadFile.mockResolvedValue(response);

    await attemptUploads();

    expect(selectUploads(phone.state)).toEqual([upload]);
  });

  it("fails a file that a proxy finds too large, and says why", async () => {
    await enqueueOffline();
    phone.device.fileStorage.uploadFile.mockResolvedValue({ status: 413, body: "<html>" });

    await attemptUploads();

    const errors = selectFailedUploads(phone.state).map((upload) => upload.error);
    expect(errors.map(describeErrorResponse)).toEqual([
      "This is too large for the server. Ask whoever runs it to raise the upload limit.",
    ]);
  });

  it.each([
    [4, "pending"],
    [5, "failed"],
  ])("after %d server errors, the file is %s", async (attemptCount, expectedStatus) => {
    const upload = await enqueueOffline();
    answerUploads(phone, SERVER_ERROR);

    await attemptUploads(attemptCount);

    expect(getStatus(upload)).toBe(expectedStatus);
  });

  it("fails at once when the server refuses the file", async () => {
    const upload = await enqueueOffline();
    answerUploads(phone, buildErrorResponse(422, "image_too_large"));

    await attemptUploads();

    expect(getStatus(upload)).toBe("failed");
  });

  it("sends a failed file when the user retries it", async () => {
    const { fileRef } = await enqueueOffline();
    answerUploads(phone, SERVER_ERROR);
    await attemptUploads(5);
    answerUploads(phone);

    await phone.store.dispatch(retryUpload(fileRef));
    await attemptUploads();

    expect(selectUploads(phone.state)).toEqual([]);
  });

  it("fails a file that is missing on disk, and sends the next", async () => {
    const missingUpload = await enqueueOffline();
    await enqueueOffline();
    await phone.device.fileStorage.deletePath(getFilePath(MEMBER_ID, missingUpload));
    answerUploads(phone);

    await attemptUploads();

    expect(selectUploads(phone.state)).toMatchObject([
      { fileRef: missingUpload.fileRef, error: { code: "file_corrupt" } },
    ]);
  });

  it("sends the other files while the connection keeps dropping the first", async () => {
    await enqueueOffline();
    await enqueueOffline();
    const [droppedUpload] = selectUploads(phone.state);
    phone.device.fileStorage.uploadFile.mockImplementation(async ({ fields }) =>
      fields.fileRef === droppedUpload.fileRef
        ? Promise.reject(new Error("timeout"))
        : buildUploadResponse(fields),
    );

    await attemptUploads(2);

    expect(selectUploads(phone.state)).toEqual([droppedUpload]);
  });

  it("reports the progress of the file in transit", async () => {
    const { fileRef, sizeBytes } = await enqueueOffline();
    let percentage;
    phone.device.fileStorage.uploadFile.mockImplementation(async ({ fields, onProgress }) => {
      onProgress(sizeBytes / 2);
      percentage = selectUploadPercentage(phone.state, fileRef);
      return buildUploadResponse(fields);
    });

    await attemptUploads();

    expect(percentage).toBe(50);
  });
});

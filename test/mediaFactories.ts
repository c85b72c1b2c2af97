import { randomUUID } from "node:crypto";

import { buildRecord, MEMBER_ID } from "./factories";
import { getMemberDirectory } from "../services/storage/keys";

export function buildPhoto(project, fields = {}) {
  return buildRecord({
    projectId: project.id,
    nodeId: null,
    fileRef: randomUUID(),
    note: "",
    takenAt: "2025-03-12T08:30:00Z",
    uploadState: "uploaded",
    createdBy: MEMBER_ID,
    ...fields,
  });
}

export function buildDocument(project, fields = {}) {
  return buildRecord({
    projectId: project.id,
    name: "Floor plan.pdf",
    fileRef: randomUUID(),
    mime: "application/pdf",
    sizeBytes: 2048,
    uploadedAt: "2025-03-12T08:30:00Z",
    uploadState: "uploaded",
    isOfficeOnly: false,
    calcdocId: null,
    ...fields,
  });
}

export function buildUploadResponse({ fileRef }) {
  return { status: 201, body: JSON.stringify({ fileRef, url: `/files/${fileRef}` }) };
}

/** Makes the server accept every upload, or answer it with `errorResponse`. */
export function answerUploads(phone, errorResponse = null) {
  phone.device.fileStorage.uploadFile.mockImplementation(async ({ fields }) =>
    errorResponse
      ? { status: errorResponse.status, body: JSON.stringify(errorResponse.body) }
      : buildUploadResponse(fields),
  );
}

/** Returns the names of the files on the phone: a ref, with ".thumbnail" for that variant. */
export async function listLocalFileNames(phone) {
  const files = await phone.device.fileStorage.listFiles(getMemberDirectory(MEMBER_ID));
  return files.map(({ path }) => path.split("/").at(-1));
}

import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { listProjectFiles, type RecordFile } from "../../domain/fileCache";
import { isProjectClosed } from "../../domain/projects";
import { listWriteFiles, type WriteFile } from "../../domain/replication/writeFiles";
import { isNotAccepted } from "../../domain/replication/writeQueue";
import { getFilePath } from "../../services/storage/keys";
import type { Photo } from "../../types/records";
import { sortBy } from "../../utils/collections";
import type { RootState } from "../types";
import { selectWrites } from "./queueSelectors";
import { selectCompanyRecords, selectCompanyTable, selectProjectRecords } from "./recordSelectors";
import { selectCompany, selectMemberId } from "./sessionSelectors";

export interface StoredFile {
  /** A project id, or `COMPANY_SCOPE_ID`. */
  scopeId: string;
  fileRef: string;
  /** Only an image has a thumbnail, of at most 640 px. The default is "full". */
  variant?: "thumbnail" | "full";
}

export type FileOwner = Pick<Photo, "fileRef" | "uploadState">;
export type UploadStatus = "pending" | "uploading" | "uploaded" | "failed";

export function selectFilePath(state: RootState, file: StoredFile): string {
  const path = getFilePath(selectMemberId(state), file);
  return file.variant === "thumbnail" ? `${path}.thumbnail` : path;
}

/** Only the uploading phone knows "uploading" and "failed"; a colleague sees "pending". */
export function selectUploadStatus({ fileQueue }: RootState, owner: FileOwner): UploadStatus {
  const upload = fileQueue.uploads[owner.fileRef];
  if (!upload) {
    return owner.uploadState;
  }
  if (upload.error) {
    return "failed";
  }
  return fileQueue.progress?.fileRef === owner.fileRef ? "uploading" : "pending";
}

/** Returns 0 unless the file is being sent. */
export function selectUploadPercentage({ fileQueue }: RootState, fileRef: string): number {
  const upload = fileQueue.uploads[fileRef];
  if (!upload || fileQueue.progress?.fileRef !== fileRef) {
    return 0;
  }
  // The sent bytes include the multipart headers.
  return Math.min(100, Math.round((100 * fileQueue.progress.sentBytes) / upload.sizeBytes));
}

/** Returns the files of the writes that the server has yet to accept. */
export function selectUnsentWriteFiles(state: RootState): WriteFile[] {
  return listWriteFiles(selectWrites(state).filter(({ status }) => status.name !== "acknowledged"));
}

function selectNotAcceptedFiles(state: RootState): WriteFile[] {
  return listWriteFiles(selectWrites(state).filter(isNotAccepted));
}

function selectProjectFiles(state: RootState, projectId: string): RecordFile[] {
  const project = selectCompanyTable(state, "projects")[projectId];
  const owners = {
    photos: selectProjectRecords(state, "photos", projectId),
    sketches: selectProjectRecords(state, "sketches", projectId),
    documents: selectProjectRecords(state, "documents", projectId),
  };
  return listProjectFiles(owners, project !== undefined && !isProjectClosed(project));
}

/** Whether a record owns the file, or input in "Not accepted" needs it for its retry. */
export function selectIsFileInUse(
  state: RootState,
  { scopeId, fileRef }: Pick<RecordFile, "scopeId" | "fileRef">,
): boolean {
  const files = [...selectProjectFiles(state, scopeId), ...selectNotAcceptedFiles(state)];
  return files.some((file) => file.fileRef === fileRef);
}

/**
 * Returns the logo and the files of "Not accepted", then the files of all projects, the most
 * recently changed project first.
 */
export function selectRecordFiles(state: RootState): RecordFile[] {
  const { logoRef } = selectCompany(state);
  const logos = logoRef ? [{ scopeId: COMPANY_SCOPE_ID, fileRef: logoRef }] : [];
  const requiredFiles = [...logos, ...selectNotAcceptedFiles(state)].map(
    ({ scopeId, fileRef }) =>
      ({ scopeId, fileRef, variant: "full", sizeBytes: 0, isPrefetchable: true }) as const,
  );
  const projects = sortBy(selectCompanyRecords(state, "projects"), ({ revision }) => -revision);
  return [
    ...requiredFiles,
    ...projects.flatMap((project) => selectProjectFiles(state, project.id)),
  ];
}

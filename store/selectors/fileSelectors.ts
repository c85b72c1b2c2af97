import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { listProjectFiles, type RecordFile } from "../../domain/fileCache";
import { isProjectClosed } from "../../domain/projects";
import { isNotAccepted, listFieldValues } from "../../domain/replication/writeQueue";
import { getFilePath } from "../../services/storage/keys";
import type { Photo } from "../../types/records";
import { sortBy } from "../../utils/collections";
import type { RootState } from "../types";
import { selectWrites } from "./queueSelectors";
import { selectCompanyRecords, selectCompanyTable, selectProjectRecords } from "./recordSelectors";
import { selectCompany, selectMemberId } from "./sessionSelectors";

export type FileOwner = Pick<Photo, "fileRef" | "uploadState">;
export type UploadStatus = "pending" | "uploading" | "uploaded" | "failed";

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

/** Read it after listing the files to delete, so that it covers every file in that list. */
export function selectUnsentFilePaths(state: RootState): Set<string> {
  const { uploads, importPaths } = state.fileQueue;
  const memberId = selectMemberId(state);
  const uploadPaths = Object.values(uploads).map((upload) => getFilePath(memberId, upload));
  return new Set([...uploadPaths, ...importPaths]);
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
  return (
    selectProjectFiles(state, scopeId).some((file) => file.fileRef === fileRef) ||
    listFieldValues(selectWrites(state).filter(isNotAccepted)).includes(fileRef)
  );
}

/** Returns the logo, then the files of all projects, the most recently changed project first. */
export function selectRecordFiles(state: RootState): RecordFile[] {
  const projects = sortBy(selectCompanyRecords(state, "projects"), ({ revision }) => -revision);
  const files = projects.flatMap((project) => selectProjectFiles(state, project.id));
  const { logoRef } = selectCompany(state);
  if (!logoRef) {
    return files;
  }
  const logo = { scopeId: COMPANY_SCOPE_ID, fileRef: logoRef, variant: "full" } as const;
  return [{ ...logo, sizeBytes: 0, isPrefetchable: true }, ...files];
}

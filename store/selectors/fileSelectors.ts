import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { listProjectFiles, type RecordFile } from "../../domain/fileCache";
import { isProjectClosed } from "../../domain/projects";
import type { Photo } from "../../types/records";
import { sortBy } from "../../utils/collections";
import type { RootState } from "../types";
import { selectCompanyRecords, selectCompanyTable, selectProjectRecords } from "./recordSelectors";
import { selectCompany } from "./sessionSelectors";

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

export function selectProjectFiles(state: RootState, projectId: string): RecordFile[] {
  const project = selectCompanyTable(state, "projects")[projectId];
  const owners = {
    photos: selectProjectRecords(state, "photos", projectId),
    sketches: selectProjectRecords(state, "sketches", projectId),
    documents: selectProjectRecords(state, "documents", projectId),
  };
  return listProjectFiles(owners, project !== undefined && !isProjectClosed(project));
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

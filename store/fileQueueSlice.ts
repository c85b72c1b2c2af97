import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionClosed, sessionOpened } from "./sessionSlice";
import type { QueuedUpload } from "../types/replication";

interface UploadProgress {
  fileRef: string;
  sentBytes: number;
}

interface FileQueueState {
  /** By file ref, in queue order. */
  uploads: Record<string, QueuedUpload>;
  /** The files that are being copied into the app's storage and have no queue entry yet. */
  importPaths: string[];
  progress: UploadProgress | null;
}

const initialState: FileQueueState = { uploads: {}, importPaths: [], progress: null };

export const fileQueueSlice = createSlice({
  name: "fileQueue",
  initialState,
  reducers: {
    importStarted(state, { payload: path }: PayloadAction<string>) {
      state.importPaths.push(path);
    },
    importEnded(state, { payload: path }: PayloadAction<string>) {
      state.importPaths = state.importPaths.filter((otherPath) => otherPath !== path);
    },
    uploadSaved(state, { payload: upload }: PayloadAction<QueuedUpload>) {
      state.uploads[upload.fileRef] = upload;
    },
    uploadRemoved(state, { payload: fileRef }: PayloadAction<string>) {
      delete state.uploads[fileRef];
    },
    uploadPostponed(state, { payload: fileRef }: PayloadAction<string>) {
      const { [fileRef]: upload, ...otherUploads } = state.uploads;
      if (upload) {
        state.uploads = { ...otherUploads, [fileRef]: upload };
      }
    },
    uploadProgressed(state, { payload }: PayloadAction<UploadProgress | null>) {
      state.progress = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_state, { payload: { queues } }) => ({
        ...initialState,
        uploads: Object.fromEntries(queues.uploads.map((upload) => [upload.fileRef, upload])),
      }))
      .addCase(sessionClosed, () => initialState),
});

export const {
  importStarted,
  importEnded,
  uploadSaved,
  uploadRemoved,
  uploadPostponed,
  uploadProgressed,
} = fileQueueSlice.actions;

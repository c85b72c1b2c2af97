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
  progress: UploadProgress | null;
}

const initialState: FileQueueState = { uploads: {}, progress: null };

export const fileQueueSlice = createSlice({
  name: "fileQueue",
  initialState,
  reducers: {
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
        uploads: Object.fromEntries(queues.uploads.map((upload) => [upload.fileRef, upload])),
        progress: null,
      }))
      .addCase(sessionClosed, () => initialState),
});

export const { uploadSaved, uploadRemoved, uploadPostponed, uploadProgressed } =
  fileQueueSlice.actions;

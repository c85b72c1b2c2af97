import { v4 as createUuid } from "uuid";

import { shortenFileName } from "../../domain/files";
import type { AppThunk } from "../types";
import { enqueueUploadWithRecord } from "./uploadThunks";
import { createRecord } from "./writeThunks";

interface NewDocument {
  projectId: string;
  /** A temporary file. */
  uri: string;
  name: string;
  mime: string;
  isOfficeOnly: boolean;
}

/** Queues the file and its record. Resolves to the document's id. */
export function addDocument({ uri, ...fields }: NewDocument): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const id = createUuid();
    // iOS delivers names with decomposed umlauts, and the server stores them composed.
    const name = shortenFileName(fields.name.normalize("NFC"));
    const source = { scopeId: fields.projectId, uri, name, mime: fields.mime };
    await dispatch(
      enqueueUploadWithRecord(source, ({ fileRef, sizeBytes, queuedAt }) =>
        createRecord("documents", {
          ...fields,
          id,
          name,
          fileRef,
          sizeBytes,
          uploadedAt: queuedAt,
          uploadState: "pending",
          calcdocId: null,
        }),
      ),
    );
    return id;
  };
}

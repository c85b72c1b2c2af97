import { MAX_IMPORT_BYTES } from "../../constants/limits";
import { createRefusal, StorageError } from "../../services/apiErrors";
import { uploadLocalFile } from "../../services/fileTransferService";
import { getMemberDirectory } from "../../services/storage/keys";
import type { ImportOptions, ImportReport, ImportTarget } from "../../types/imports";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk, RootState } from "../types";
import { requestPull } from "./pullThunks";
import { requestPush } from "./pushThunks";

const IMPORT_PATHS: Record<ImportTarget, string> = {
  contacts: "/imports/contacts",
  catalogItems: "/imports/catalog-items",
  supplierArticles: "/imports/supplier-articles",
};

interface ImportRequest {
  target: ImportTarget;
  options: ImportOptions;
  isDryRun: boolean;
  onProgress(sentBytes: number): void;
}

function selectImportFilePath(state: RootState): string {
  return `${getMemberDirectory(selectMemberId(state))}/import`;
}

/** Keeps a copy of the picked file for the preview and the import. Resolves to its size. */
export function storeImportFile(file: { uri: string; size?: number }): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { device }) => {
    if ((file.size ?? 0) > MAX_IMPORT_BYTES) {
      throw createRefusal("payload_too_large", { limitMb: String(MAX_IMPORT_BYTES / 1024 ** 2) });
    }
    return device.fileStorage
      .importFile(file.uri, selectImportFilePath(getState()))
      .catch((cause: unknown) => {
        throw new StorageError("copying the import file failed", { cause });
      });
  };
}

export function sendImportFile({
  target,
  options,
  isDryRun,
  onProgress,
}: ImportRequest): AppThunk<Promise<ImportReport>> {
  return async (dispatch, getState, services) => {
    const path = selectImportFilePath(getState());
    const { supplierName = "", ...tableOptions } = options;
    // The server can recognize a row as an existing record only once that record has arrived.
    await dispatch(requestPush());
    const report = await uploadLocalFile<ImportReport>(
      services,
      `${IMPORT_PATHS[target]}?dryRun=${isDryRun}`,
      {
        path,
        mime: "application/octet-stream",
        fields: { supplierName, options: JSON.stringify(tableOptions) },
        onProgress,
      },
    );
    if (!isDryRun) {
      await services.device.fileStorage.deletePath(path);
      void dispatch(requestPull());
    }
    return report;
  };
}

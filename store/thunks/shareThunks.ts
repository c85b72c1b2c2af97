import { runExternalActivity } from "../../services/externalActivity";
import { downloadToLocalFile } from "../../services/fileTransferService";
import { getMemberDirectory } from "../../services/storage/keys";
import type { SharedFile } from "../../types/device";
import type { StoredFile } from "../selectors/fileSelectors";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk } from "../types";
import { loadFile } from "./fileThunks";
import { requestPush } from "./pushThunks";

export function shareLocalFile(file: SharedFile): AppThunk {
  return (_dispatch, _getState, { device }) =>
    runExternalActivity(() => device.sharing.shareFile(file));
}

export function openLocalFile(file: SharedFile): AppThunk {
  return (_dispatch, _getState, { device }) =>
    runExternalActivity(() => device.sharing.openFile(file));
}

/** Downloads the file unless it is on the phone, and opens the share sheet. */
export function shareStoredFile({
  name,
  mime,
  ...file
}: StoredFile & Omit<SharedFile, "path">): AppThunk {
  return async (dispatch) => {
    const { path } = await dispatch(loadFile(file));
    await dispatch(shareLocalFile({ path, name, mime }));
  };
}

/** Downloads an export from `apiPath`, which may have a query, and opens the share sheet. */
export function shareServerExport(apiPath: string, file: Omit<SharedFile, "path">): AppThunk {
  return async (dispatch, getState, services) => {
    const path = `${getMemberDirectory(selectMemberId(getState()))}/export`;
    // The export should include what this phone has queued.
    await dispatch(requestPush());
    await downloadToLocalFile(services, apiPath, path);
    try {
      await dispatch(shareLocalFile({ ...file, path }));
    } finally {
      await services.device.fileStorage.deletePath(path);
    }
  };
}

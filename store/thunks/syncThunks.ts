import type { ApiRequest } from "../../services/apiClient";
import { ConnectionError } from "../../services/apiErrors";
import type { AppThunk } from "../types";
import { requestPull } from "./pullThunks";
import { requestPush } from "./pushThunks";
import { requestUploads } from "./uploadThunks";

/** Sends queued writes and pulls the feeds. Resolves to whether both succeeded. */
export function synchronizeRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    // The first pull also loads the stored projects, which must not wait for the network.
    const [isPushed] = await Promise.all([dispatch(requestPush()), dispatch(requestPull())]);
    return isPushed && dispatch(requestPull());
  };
}

/** Synchronizes records and uploads files. Resolves to whether nothing is left to send. */
export function synchronizeAll(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const results = await Promise.all([dispatch(synchronizeRecords()), dispatch(requestUploads())]);
    return results.every(Boolean);
  };
}

/**
 * Sends a request that needs the server's answer, such as finalising. Queued writes go first, and
 * the replica reflects the result when the promise resolves.
 */
export function sendOnlineWrite<Body>(request: ApiRequest): AppThunk<Promise<Body>> {
  return async (dispatch, _getState, { api }) => {
    if (!(await dispatch(requestPush()))) {
      throw new ConnectionError("queued writes could not be sent");
    }
    const body = await api.sendRequest<Body>(request);
    await dispatch(requestPull());
    return body;
  };
}

import type { Services } from "../../services";
import type { AppThunk } from "../types";

/** Runs `job` in the named task, with its retries. Resolves to false without a session. */
export function requestTask(
  taskName: keyof Services["tasks"],
  job: AppThunk,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api, tasks }) =>
    api.getTokens() !== null && tasks[taskName].requestRun(() => dispatch(job));
}

import type { Schemas } from "../../types/records";
import type { AppThunk } from "../types";
import { signOut } from "./sessionThunks";
import { synchronizeAll } from "./syncThunks";

type PasswordConfirmation = Schemas["PasswordConfirmation"];

/** Sends queued work first, because it stays with the company. */
export function deleteAccount(body: PasswordConfirmation): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await dispatch(synchronizeAll());
    await api.sendRequest({ method: "POST", path: "/account/delete", body });
    await dispatch(signOut());
  };
}

export function deleteCompany(body: PasswordConfirmation): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.sendRequest({ method: "POST", path: "/company/delete", body });
    await dispatch(signOut());
  };
}

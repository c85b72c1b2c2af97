import { loadStoredSession, saveStoredSession } from "../../services/storage/credentialStorage";
import type { Schemas } from "../../types/records";
import { emailChanged } from "../sessionSlice";
import type { AppThunk } from "../types";
import { signOut } from "./sessionThunks";
import { synchronizeAll } from "./syncThunks";

type PasswordConfirmation = Schemas["PasswordConfirmation"];

/** A worker's replica has no addresses, so the session is the only place that holds this one. */
export function changeEmail(body: Schemas["EmailChange"]): AppThunk {
  return async (dispatch, _getState, { api, device }) => {
    const { email } = await api.sendRequest<Schemas["ChangedEmail"]>({
      method: "POST",
      path: "/account/email",
      body,
    });
    dispatch(emailChanged(email));
    const session = await loadStoredSession(device.secretStorage);
    if (session) {
      await saveStoredSession(device.secretStorage, { ...session, email });
    }
  };
}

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

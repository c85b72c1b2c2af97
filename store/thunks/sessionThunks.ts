import { removeAcknowledgedWrites } from "./queueEntryThunks";
import { deleteSentFiles } from "./scopeThunks";
import { synchronizeAll } from "./syncThunks";
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import {
  loadStoredSession,
  removeStoredSession,
  saveStoredSession,
  type StoredSession,
} from "../../services/storage/credentialStorage";
import { getMemberDirectory, getMemberPrefix } from "../../services/storage/keys";
import type { Schemas } from "../../types/records";
import { selectAccount } from "../selectors/sessionSelectors";
import { sessionClosed, sessionOpened } from "../sessionSlice";
import type { AppThunk } from "../types";

type AuthenticationRequest =
  | { path: "/auth/signin"; body: Schemas["SignInRequest"] }
  | { path: "/auth/signup"; body: Schemas["SignUpRequest"] }
  | { path: "/auth/reset-password"; body: Schemas["PasswordResetRequest"] }
  | { path: "/auth/join"; body: Schemas["JoinRequest"] };

/** Opens the session from storage alone, so it works offline and with an expired access token. */
function openSession({ accessToken, refreshToken, ...account }: StoredSession): AppThunk {
  return async (dispatch, _getState, { api, realtime, queueStorage, recordStorage }) => {
    const [queues, companyReplica] = await Promise.all([
      queueStorage.loadQueues(account.memberId),
      recordStorage.loadScope(account.memberId, COMPANY_SCOPE_ID),
    ]);
    api.setTokens({ accessToken, refreshToken });
    dispatch(sessionOpened({ account, queues, companyReplica }));
    realtime.openConnection();
    void dispatch(synchronizeAll());
  };
}

/** Aborts all requests, and waits until no task can write to storage any more. */
export function stopSynchronization(): AppThunk {
  return async (_dispatch, _getState, { api, realtime, tasks }) => {
    api.setTokens(null);
    await realtime.closeConnection();
    await Promise.all(Object.values(tasks).map((task) => task.stopRuns()));
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    // Android can invalidate the keystore, and a read can fail. Nothing is removed then, so that
    // signing in again finds the queues intact.
    const session = await loadStoredSession(device.secretStorage).catch(() => null);
    const showSignIn = (): unknown =>
      dispatch(sessionClosed({ expiredEmail: session?.email ?? null }));
    await (session ? dispatch(openSession(session)).catch(showSignIn) : showSignIn());
  };
}

export function authenticateMember(request: AuthenticationRequest): AppThunk {
  return async (dispatch, _getState, { api, device }) => {
    const { member, ...tokens } = await api.sendPublicRequest<Schemas["SessionResponse"]>({
      method: "POST",
      ...request,
    });
    const email = member.email ?? request.body.email;
    const session = { ...tokens, memberId: member.id, companyId: member.companyId, email };
    await saveStoredSession(device.secretStorage, session);
    await dispatch(openSession(session));
  };
}

/** Must follow even a failed cleanup: the app would stay signed in without synchronizing. */
function closeSession(expiredEmail: string | null): AppThunk {
  return async (dispatch, _getState, { device }) => {
    try {
      await removeStoredSession(device.secretStorage);
    } finally {
      dispatch(sessionClosed({ expiredEmail }));
    }
  };
}

/** The server ended the session. Received data goes; unsent work waits for the next sign-in. */
export function expireSession(): AppThunk {
  return async (dispatch, getState, { device, recordStorage }) => {
    const { memberId, email } = selectAccount(getState());
    await dispatch(stopSynchronization());
    try {
      await recordStorage.removeAllScopes(memberId);
      await dispatch(removeAcknowledgedWrites());
      await dispatch(deleteSentFiles(getMemberDirectory(memberId)));
      await device.fileStorage.deleteTemporaryFiles();
    } finally {
      await dispatch(closeSession(email));
    }
  };
}

/** Removes the member's tokens and all of their data from this phone, including unsent work. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { api, device, jsonStorage, recordStorage }) => {
    const { memberId } = selectAccount(getState());
    const body = { refreshToken: api.getTokens()?.refreshToken };
    await dispatch(stopSynchronization());
    try {
      await recordStorage.removeAllScopes(memberId);
      await jsonStorage.removePrefix(getMemberPrefix(memberId));
      await device.fileStorage.deletePath(getMemberDirectory(memberId));
      await device.fileStorage.deleteTemporaryFiles();
    } finally {
      await dispatch(closeSession(null));
      // Offline, the server's session stays until it expires; the phone no longer has its token.
      api.sendPublicRequest({ method: "POST", path: "/auth/signout", body }).catch(() => undefined);
    }
  };
}

/** Brings the replica up to date from the change feeds. */
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { hasErrorCode, StorageError } from "../../services/apiErrors";
import { fetchFeedPage } from "../../services/replicationService";
import { getResponseCachePrefix } from "../../services/storage/keys";
import type { FeedPage, Schemas } from "../../types/records";
import { processConcurrently } from "../../utils/concurrency";
import { pullFailed, pullProgressed, pullSucceeded } from "../connectionSlice";
import { projectRequested, pullRequested, pullStarted } from "../recordsSlice";
import {
  selectConfirmedProjects,
  selectConfirmedWrites,
  selectOutdatedProjectIds,
} from "../selectors/replicaSelectors";
import { selectIsCompanyLoaded, selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk } from "../types";
import { markAllChannelsRead } from "./chatStorageThunks";
import { removeAcknowledgedWrites, removeWrites } from "./queueEntryThunks";
import { loadStoredProjectScopes, removeProjectScopes, storeFeedPage } from "./scopeThunks";
import { requestTask } from "./taskThunks";

const MAX_CONCURRENT_FEEDS = 4;

/** After a role change or a restore of the server, nothing that was received is valid any more. */
function discardReceivedData(): AppThunk {
  return async (dispatch, getState, { jsonStorage }) => {
    await dispatch(removeProjectScopes(() => true, { shouldKeepChatInput: true }));
    await jsonStorage.removePrefix(getResponseCachePrefix(selectMemberId(getState())));
    await dispatch(removeAcknowledgedWrites());
  };
}

/** Runs before the page's cursor is stored, so that a crash in between repeats it. */
function prepareForCompanyPage(page: FeedPage): AppThunk {
  const deletedIds = new Set(page.deletions.map((deletion) => deletion.id));
  return page.isReset
    ? discardReceivedData()
    : removeProjectScopes((projectId) => deletedIds.has(projectId));
}

function pullScope(scopeId: string): AppThunk {
  return async (dispatch, getState, { api }) => {
    let page: FeedPage;
    do {
      page = await fetchFeedPage(api, scopeId, getState().records.scopes[scopeId]?.cursor);
      if (scopeId === COMPANY_SCOPE_ID) {
        await dispatch(prepareForCompanyPage(page));
      }
      await dispatch(storeFeedPage(scopeId, page));
    } while (page.hasMore);
  };
}

function pullOutdatedProjects(dueRevisions: Readonly<Record<string, number>>): AppThunk {
  return async (dispatch, getState) => {
    const projectIds = selectOutdatedProjectIds(getState(), dueRevisions, Date.now());
    let loadedCount = 0;
    await processConcurrently(projectIds, MAX_CONCURRENT_FEEDS, async (projectId) => {
      try {
        await dispatch(pullScope(projectId));
      } catch (error) {
        // The project has just been deleted or hidden; the next company page removes its scope.
        if (!hasErrorCode(error, "not_found")) {
          throw error;
        }
      }
      loadedCount += 1;
      dispatch(pullProgressed({ loadedCount, totalCount: projectIds.length }));
    });
  };
}

function pullCompany(): AppThunk {
  return async (dispatch, getState) => {
    const isFirstPull = !selectIsCompanyLoaded(getState());
    await dispatch(pullScope(COMPANY_SCOPE_ID));
    if (isFirstPull) {
      void dispatch(markAllChannelsRead());
    }
    const projects = selectConfirmedProjects(getState());
    await dispatch(removeProjectScopes((projectId) => !(projectId in projects)));
  };
}

function pullDueScopes(): AppThunk {
  return async (dispatch, getState) => {
    const { dueRevisions, areStoredScopesLoaded } = getState().records;
    dispatch(pullStarted());
    try {
      if (!areStoredScopesLoaded) {
        await dispatch(loadStoredProjectScopes());
      }
      const projects = selectConfirmedProjects(getState());
      if (Object.keys(dueRevisions).some((scopeId) => !(scopeId in projects))) {
        await dispatch(pullCompany());
      }
      // One failing feed must not leave confirmed writes overlaid on newer changes in the others.
      await dispatch(pullOutdatedProjects(dueRevisions)).finally(() =>
        dispatch(removeWrites(selectConfirmedWrites(getState()))),
      );
      dispatch(pullSucceeded(new Date().toISOString()));
    } catch (error) {
      dispatch(pullRequested({ scopeId: COMPANY_SCOPE_ID, revision: Infinity }));
      dispatch(pullFailed({ isStorageFailure: error instanceof StorageError }));
      throw error;
    }
  };
}

/**
 * Resolves to whether the replica has caught up with the server. Passing the id of the one project
 * that has changed saves the request for the company feed; with the change's `revision`, a
 * project that has reached it needs no request at all.
 */
export function requestPull(
  scopeId: string = COMPANY_SCOPE_ID,
  revision = Infinity,
): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(pullRequested({ scopeId, revision }));
    return dispatch(requestTask("pull", pullDueScopes()));
  };
}

export function pullAnnouncedChange({
  projectId,
  revision,
}: Schemas["ChangedEvent"]): AppThunk<void> {
  return (dispatch, getState) => {
    const scopeId = projectId ?? COMPANY_SCOPE_ID;
    if (revision === null || revision > (getState().records.scopes[scopeId]?.revision ?? 0)) {
      void dispatch(requestPull(scopeId, revision ?? undefined));
    }
  };
}

/** Replicates a project that the phone does not hold by default, such as a long-closed one. */
export function requestProject(projectId: string): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(projectRequested(projectId));
    return dispatch(requestPull());
  };
}

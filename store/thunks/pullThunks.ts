/** Brings the replica up to date from the change feeds. */
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { isProjectClosed } from "../../domain/projects";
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
  selectIsProjectLost,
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
  return async (dispatch) => {
    const deletedIds = page.deletions
      .filter((deletion) => deletion.collection === "projects")
      .map((deletion) => deletion.id);
    if (page.isReset) {
      await dispatch(discardReceivedData());
    } else if (deletedIds.length > 0) {
      await dispatch(removeProjectScopes((projectId) => deletedIds.includes(projectId)));
    }
  };
}

function pullScope(scopeId: string): AppThunk<Promise<{ wasReset: boolean }>> {
  return async (dispatch, getState, { api }) => {
    let wasReset = false;
    let page: FeedPage;
    do {
      page = await fetchFeedPage(api, scopeId, getState().records.scopes[scopeId]?.cursor);
      if (scopeId === COMPANY_SCOPE_ID) {
        await dispatch(prepareForCompanyPage(page));
      }
      await dispatch(storeFeedPage(scopeId, page));
      wasReset ||= page.isReset;
    } while (page.hasMore);
    return { wasReset };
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
    const { wasReset } = await dispatch(pullScope(COMPANY_SCOPE_ID));
    if (isFirstPull) {
      void dispatch(markAllChannelsRead());
    } else if (wasReset) {
      // The read positions are gone. The chat of an open project may really be unread.
      void dispatch(markAllChannelsRead(isProjectClosed));
    }
    // Only the complete feed shows which projects the member has lost.
    await dispatch(removeProjectScopes((projectId) => selectIsProjectLost(getState(), projectId)));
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

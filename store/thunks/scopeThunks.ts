/** Loads, updates and removes the replica of a scope, on disk and in the store. */
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { getAttachmentRef } from "../../domain/chat";
import { applyFeedPage } from "../../domain/replication/feed";
import {
  getChatInputPrefix,
  getChatsPrefix,
  getMemberDirectory,
  getScopeDirectory,
} from "../../services/storage/keys";
import type { FeedPage } from "../../types/records";
import type { ScopeReplica } from "../../types/replication";
import { scopeRemoved, scopesReplaced, storedScopesLoaded } from "../recordsSlice";
import { selectFilePath, selectUnsentWriteFiles } from "../selectors/fileSelectors";
import { selectUploads } from "../selectors/queueSelectors";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk } from "../types";
import { listUnsentMessages } from "./chatStorageThunks";

/** Small enough that parsing one batch does not block a frame for long. */
const LOAD_BATCH_SIZE = 25;

export function loadStoredProjectScopes(): AppThunk {
  return async (dispatch, getState, { recordStorage }) => {
    const memberId = selectMemberId(getState());
    if (!(COMPANY_SCOPE_ID in getState().records.scopes)) {
      // Without the company's cursor, a change of role since the last pull would go unnoticed.
      await recordStorage.removeAllScopes(memberId);
      await dispatch(deleteSentFiles(getMemberDirectory(memberId)));
    }
    const scopeIds = await recordStorage.listScopeIds(memberId);
    const projectIds = scopeIds.filter((scopeId) => scopeId !== COMPANY_SCOPE_ID);

    while (projectIds.length > 0) {
      const replicas: Record<string, ScopeReplica> = {};
      const loadReplica = async (projectId: string): Promise<void> => {
        const replica = await recordStorage.loadScope(memberId, projectId);
        if (replica) {
          replicas[projectId] = replica;
        }
      };
      await Promise.all(projectIds.splice(0, LOAD_BATCH_SIZE).map(loadReplica));
      dispatch(scopesReplaced(replicas));
    }
    await recordStorage.removeUnlistedChunks(memberId);
    dispatch(storedScopesLoaded());
  };
}

export function storeFeedPage(scopeId: string, page: FeedPage): AppThunk {
  return async (dispatch, getState, { recordStorage }) => {
    const replica = getState().records.scopes[scopeId];
    if (page.cursor === replica?.cursor) {
      return;
    }
    const update = applyFeedPage(replica, page);
    await recordStorage.saveScope(selectMemberId(getState()), scopeId, update);
    dispatch(scopesReplaced({ [scopeId]: update.replica }));
  };
}

/**
 * Returns the paths that no cleanup may delete. They include the uploaded files of unsent input,
 * because the server deletes a file that no record owns. Call it after listing the files to delete,
 * so that it covers every file in that list.
 */
export function listUnsentFilePaths(): AppThunk<Promise<Set<string>>> {
  return async (dispatch, getState) => {
    const attachments = (await dispatch(listUnsentMessages())).flatMap((message) => {
      const fileRef = getAttachmentRef(message);
      return fileRef ? [{ scopeId: message.channelId, fileRef }] : [];
    });
    const state = getState();
    const files = [...selectUploads(state), ...selectUnsentWriteFiles(state), ...attachments];
    const paths = files.map((file) => selectFilePath(state, file));
    return new Set([...paths, ...state.fileQueue.importPaths]);
  };
}

/** Deletes the files below `directoryPath`, except those of unsent input. */
export function deleteSentFiles(directoryPath: string): AppThunk {
  return async (dispatch, _getState, { device: { fileStorage } }) => {
    const files = await fileStorage.listFiles(directoryPath);
    const unsentPaths = await dispatch(listUnsentFilePaths());
    for (const file of files) {
      if (!unsentPaths.has(file.path)) {
        await fileStorage.deletePath(file.path);
      }
    }
  };
}

/** A project without a replica can still have a stored chat history or unsent chat input. */
function listStoredScopeIds(): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, { jsonStorage, recordStorage }) => {
    const memberId = selectMemberId(getState());
    const scopeIds = await recordStorage.listScopeIds(memberId);
    const channelIds = await jsonStorage.listSegments(getChatsPrefix(memberId));
    return [...scopeIds, ...channelIds];
  };
}

export function removeProjectScopes(
  shouldRemove: (projectId: string) => boolean,
  { shouldKeepChatInput = false }: { shouldKeepChatInput?: boolean } = {},
): AppThunk {
  return async (dispatch, getState, { jsonStorage, recordStorage }) => {
    const memberId = selectMemberId(getState());
    const loadedIds = Object.keys(getState().records.scopes);
    for (const scopeId of new Set([...loadedIds, ...(await dispatch(listStoredScopeIds()))])) {
      if (scopeId !== COMPANY_SCOPE_ID && shouldRemove(scopeId)) {
        if (!shouldKeepChatInput) {
          await jsonStorage.removePrefix(getChatInputPrefix(memberId, scopeId));
        }
        await dispatch(deleteSentFiles(getScopeDirectory(memberId, scopeId)));
        await recordStorage.removeScope(memberId, scopeId);
        dispatch(scopeRemoved(scopeId));
      }
    }
  };
}

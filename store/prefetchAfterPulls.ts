import { selectRecordFiles } from "./selectors/fileSelectors";
import { requestPrefetch } from "./thunks/prefetchThunks";
import type { AppStore } from "./types";

/** Collects a burst of pulls, such as a colleague's series of photos, into one run. */
const PREFETCH_DELAY_MS = 2_000;

/** Updates the file cache after the pulls that change which files the records own. */
export function prefetchAfterPulls(store: AppStore): void {
  let handledSyncedAt: string | null = null;
  let handledFilesJson = "";
  let timer: ReturnType<typeof setTimeout> | undefined;

  function prefetchChangedFiles(): void {
    const state = store.getState();
    timer = undefined;
    handledSyncedAt = state.connection.lastSyncedAt;
    const filesJson = JSON.stringify(selectRecordFiles(state));
    if (filesJson !== handledFilesJson) {
      handledFilesJson = filesJson;
      void store.dispatch(requestPrefetch());
    }
  }

  store.subscribe(() => {
    const { lastSyncedAt } = store.getState().connection;
    if (lastSyncedAt === null) {
      // No pull has succeeded in this session, and a sign-out may have emptied the cache.
      clearTimeout(timer);
      timer = undefined;
      handledFilesJson = "";
    } else if (lastSyncedAt !== handledSyncedAt) {
      timer ??= setTimeout(prefetchChangedFiles, PREFETCH_DELAY_MS);
    }
  });
}

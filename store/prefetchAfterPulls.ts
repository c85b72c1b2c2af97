import { selectRecordFiles } from "./selectors/fileSelectors";
import { selectIsCompanyLoaded } from "./selectors/sessionSelectors";
import { requestPrefetch } from "./thunks/prefetchThunks";
import type { AppStore, RootState } from "./types";

/** Collects a burst of pulls, such as a colleague's series of photos, into one run. */
const PREFETCH_DELAY_MS = 2_000;

/** Ignores the order of the files, which any write to another project changes. */
function selectFileFingerprint(state: RootState): string {
  const entries = selectRecordFiles(state).map((file) => `${file.fileRef}/${file.isPrefetchable}`);
  return entries.sort().join();
}

/** Updates the file cache after the pulls that change which files the records own. */
export function prefetchAfterPulls(store: AppStore): void {
  let handledSyncedAt: string | null = null;
  let handledFingerprint = "";
  let timer: ReturnType<typeof setTimeout> | undefined;

  function prefetchChangedFiles(): void {
    const state = store.getState();
    timer = undefined;
    handledSyncedAt = state.connection.lastSyncedAt;
    const fingerprint = selectFileFingerprint(state);
    if (fingerprint !== handledFingerprint) {
      handledFingerprint = fingerprint;
      void store.dispatch(requestPrefetch());
    }
  }

  store.subscribe(() => {
    const state = store.getState();
    const { lastSyncedAt } = state.connection;
    if (lastSyncedAt === null || !selectIsCompanyLoaded(state)) {
      // The replica is incomplete, and a sign-out may have emptied the cache.
      clearTimeout(timer);
      timer = undefined;
      handledFingerprint = "";
    } else if (lastSyncedAt !== handledSyncedAt) {
      timer ??= setTimeout(prefetchChangedFiles, PREFETCH_DELAY_MS);
    }
  });
}

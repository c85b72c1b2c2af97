import { useEffect, useState } from "react";

import { useAppSelector, useServices } from "./useStore";
import { getResponseCachePrefix } from "../services/storage/keys";
import { selectMemberId } from "../store/selectors/sessionSelectors";

interface QueryOptions {
  query?: object;
  /** Keeps the latest response of this path on the phone, and shows it until the next arrives. */
  isCached?: boolean;
  /** The request is repeated when this value changes. */
  version?: unknown;
}

interface QueryResult<Body> {
  requestKey: string;
  data?: Body;
  error?: unknown;
}

export interface ServerQuery<Body> {
  data: Body | undefined;
  error: unknown;
  reload(): void;
}

/** Reads data that is not replicated, such as a company-wide evaluation. */
export function useServerQuery<Body>(
  path: string,
  { query = {}, isCached = false, version }: QueryOptions = {},
): ServerQuery<Body> {
  const { api, jsonStorage } = useServices();
  const cacheKey = getResponseCachePrefix(useAppSelector(selectMemberId)) + path;
  const hasNetwork = useAppSelector((state) => state.connection.hasNetwork);
  const queryJson = JSON.stringify(query);
  const requestKey = path + queryJson;
  const [result, setResult] = useState<QueryResult<Body>>({ requestKey });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;

    function updateResult(update: Partial<QueryResult<Body>>): void {
      if (isCurrent) {
        setResult((previous) => ({
          data: previous.requestKey === requestKey ? previous.data : undefined,
          requestKey,
          ...update,
        }));
      }
    }

    async function loadData(): Promise<void> {
      const cached = isCached
        ? await jsonStorage.readValue<QueryResult<Body>>(cacheKey).catch(() => null)
        : null;
      updateResult(cached?.requestKey === requestKey ? cached : {});
      const request = { method: "GET", path, query: JSON.parse(queryJson) as object } as const;
      const data = await api.sendRequest<Body>(request);
      updateResult({ data });
      if (isCached && isCurrent) {
        await jsonStorage.writeValue(cacheKey, { requestKey, data });
      }
    }

    loadData().catch((error: unknown) => updateResult({ error }));
    return () => {
      isCurrent = false;
    };
  }, [
    api,
    jsonStorage,
    path,
    queryJson,
    requestKey,
    cacheKey,
    isCached,
    hasNetwork,
    version,
    reloadCount,
  ]);

  const { data, error } =
    result.requestKey === requestKey ? result : { data: undefined, error: undefined };
  return { data, error, reload: () => setReloadCount((count) => count + 1) };
}

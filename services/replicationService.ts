/** The requests that keep the replica and the server in step. */
import type { ApiClient } from "./apiClient";
import { ApiError, ConnectionError } from "./apiErrors";
import { COMPANY_SCOPE_ID } from "../constants/collections";
import type { FeedPage } from "../types/records";
import type { QueuedWrite, WriteStatus } from "../types/replication";

/** A write that keeps crashing the server must not hold up the writes behind it. */
const MAX_SERVER_ERROR_COUNT = 5;

export function fetchFeedPage(
  api: ApiClient,
  scopeId: string,
  cursor: string | undefined,
): Promise<FeedPage> {
  const path = scopeId === COMPANY_SCOPE_ID ? "/sync" : `/projects/${scopeId}/sync`;
  return api.sendRequest({ method: "GET", path, query: { cursor } });
}

/** Whether sending the same input again cannot succeed until someone changes something. */
export function isRefusal({ status }: ApiError): boolean {
  return status < 500 && status !== 401 && status !== 429;
}

function getStatusAfterError(write: QueuedWrite, error: ApiError): WriteStatus {
  if (error.status === 404 && write.request.method === "DELETE") {
    return { name: "acknowledged", revision: 0 };
  }
  const previousCount = write.status.name === "waiting" ? write.status.serverErrorCount : 0;
  const serverErrorCount = error.status === 500 ? previousCount + 1 : previousCount;
  return isRefusal(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT
    ? { name: "rejected", error: error.body }
    : { name: "waiting", serverErrorCount };
}

/** Sends a write and returns its next status. Rejects when the server did not answer. */
export async function sendWrite(api: ApiClient, write: QueuedWrite): Promise<WriteStatus> {
  try {
    const request = { ...write.request, idempotencyKey: write.id };
    const { revision } = await api.sendRequest<{ revision?: unknown }>(request);
    if (typeof revision !== "number") {
      throw new ConnectionError("response to a write has no revision");
    }
    return { name: "acknowledged", revision };
  } catch (error) {
    if (error instanceof ApiError) {
      return getStatusAfterError(write, error);
    }
    throw error;
  }
}

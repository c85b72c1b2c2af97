import { t } from "i18next";

import { ApiError, ConnectionError, StorageError } from "./apiErrors";
import type { ErrorResponse } from "../types/records";

export function describeErrorResponse({ code, details }: ErrorResponse): string {
  // A newer server may send a code that this version of the app does not know.
  return t([`errors.codes.${code}`, "errors.unexpected"], {
    replace: details,
    context: details.context,
  });
}

/** Returns what went wrong, in the user's words and language. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return describeErrorResponse(error.body);
  }
  if (error instanceof ConnectionError) {
    return t("errors.unreachable");
  }
  return t(error instanceof StorageError ? "errors.storage" : "errors.unexpected");
}

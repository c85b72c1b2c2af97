import type { ErrorResponse } from "../types/records";

/** `context` selects the wording for a limit that the app does not know. */
const PROXY_SIZE_ERROR: ErrorResponse = {
  code: "payload_too_large",
  message: "a proxy answered with status=413",
  details: { context: "proxy" },
  fields: [],
};

/** The server answered with one of its own errors, or its proxy refused the request's size. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(`status=${status} code=${body.code}`);
  }
}

/** No answer arrived, or one that is not ours, such as the page of a captive portal. */
export class ConnectionError extends Error {}

/** The phone could not store data, usually because its disk is full. */
export class StorageError extends Error {}

/** Returns the error with which the server would refuse input that the app has checked itself. */
export function createRefusal(
  code: ErrorResponse["code"],
  details: ErrorResponse["details"] = {},
): ApiError {
  return new ApiError(422, { code, message: "refused before sending", details, fields: [] });
}

export function hasErrorCode(error: unknown, code: ErrorResponse["code"]): boolean {
  return error instanceof ApiError && error.body.code === code;
}

function parseJsonObject(text: string): object | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === "object" ? value : null;
  } catch {
    return null;
  }
}

/** Returns the JSON of a successful response, and throws the matching error for any other. */
export function parseApiResponse<Body>(status: number, text: string): Body {
  const body = status === 204 ? {} : parseJsonObject(text);
  if (body && status < 300) {
    return body as Body;
  }
  if (body && "code" in body && "fields" in body) {
    throw new ApiError(status, body as ErrorResponse);
  }
  // No captive portal answers with 413, and repeating the request would not make it smaller.
  if (status === 413) {
    throw new ApiError(status, PROXY_SIZE_ERROR);
  }
  throw new ConnectionError(`response with status=${status} is not from the Lotwerk API`);
}

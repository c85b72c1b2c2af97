/** The chat's requests. Each rejects with an `ApiError` or a `ConnectionError`. */
import type { Socket } from "socket.io-client";

import type { ApiClient } from "./apiClient";
import { ApiError, ConnectionError } from "./apiErrors";
import type { ChatMessage } from "../domain/chat";
import type { operations } from "../types/api";
import type { ErrorResponse, Schemas } from "../types/records";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
/** An acknowledgement has no HTTP status of its own. */
const REFUSAL_STATUS = 400;

async function emitRequest<Body extends object>(
  socket: Socket,
  eventName: string,
  payload: object,
): Promise<Body> {
  // Socket.IO would buffer the event and send it after the next sign-in, whoever that is.
  if (!socket.connected) {
    throw new ConnectionError(`event=${eventName} needs a connected socket`);
  }
  const body: Body | ErrorResponse = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch((cause: unknown) => {
      throw new ConnectionError(`event=${eventName} was not acknowledged`, { cause });
    });
  if ("code" in body) {
    throw new ApiError(REFUSAL_STATUS, body);
  }
  return body;
}

export function joinChannel(
  socket: Socket,
  payload: Schemas["ChannelJoin"],
): Promise<Schemas["ChannelStatus"]> {
  return emitRequest(socket, "join", payload);
}

export function emitMessage(
  socket: Socket,
  payload: Schemas["ChatMessageCreate"],
): Promise<ChatMessage> {
  return emitRequest(socket, "message", payload);
}

export function fetchMessages(
  api: ApiClient,
  channelId: string,
  query: operations["list_messages"]["parameters"]["query"],
): Promise<Schemas["MessagePage"]> {
  return api.sendRequest({ method: "GET", path: `/channels/${channelId}/messages`, query });
}

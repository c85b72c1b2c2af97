import { io, type Socket } from "socket.io-client";

import type { ApiClient } from "./apiClient";
import { RetryingTask } from "../utils/RetryingTask";

/** The one Socket.IO connection of a session. It carries `changed` events and the chat. */
export class RealtimeSocket {
  readonly socket: Socket;
  private readonly reauthentication = new RetryingTask();
  private isOpen = false;

  constructor(private readonly api: ApiClient) {
    this.socket = io(api.baseUrl, {
      transports: ["websocket"],
      autoConnect: false,
      forceNew: true,
      auth: (provideAuth) => provideAuth({ token: api.getTokens()?.accessToken }),
    });
    this.socket.on("connect_error", () => {
      // Socket.IO reconnects by itself, except after the server has refused the token.
      if (!this.socket.active) {
        void this.reauthentication.requestRun(() => this.reconnectWithNewToken());
      }
    });
  }

  openConnection(): void {
    this.isOpen = true;
    if (!this.socket.connected) {
      // Disconnecting first cancels a pending reconnection delay.
      this.socket.disconnect().connect();
    }
  }

  async closeConnection(): Promise<void> {
    this.isOpen = false;
    this.socket.disconnect();
    await this.reauthentication.stopRuns();
  }

  private async reconnectWithNewToken(): Promise<void> {
    await this.api.refreshAccessToken();
    if (this.isOpen) {
      this.socket.connect();
    }
  }
}

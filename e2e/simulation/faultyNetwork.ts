import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import type { SeededRandom } from "./random";

const FAULTS = ["lostRequest", "lostResponse", "captivePortal", "expiredToken"] as const;
/** Small pages make feeds end inside a revision. */
const FEED_PAGE_SIZES = [2, 7, 1000, 1000];

const sendOverHttp = axios.getAdapter("http");

/** Carries a device's requests to the real server, and records what the server applied. */
export class FaultyNetwork {
  isOffline = false;
  faultProbability = 0;
  /** The revisions that the server reported for each idempotency key, received or not. */
  readonly revisionsByWriteId = new Map<string, Set<number>>();
  readonly serverErrors: string[] = [];

  constructor(private readonly random: SeededRandom) {}

  async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const fault = this.random.drawBoolean(this.faultProbability)
      ? this.random.drawItem(FAULTS)
      : null;
    if (this.isOffline || fault === "lostRequest") {
      throw new Error("request was lost");
    }
    if (fault === "captivePortal") {
      const status = this.random.drawItem([200, 403]);
      return { status, statusText: "", headers: {}, config, data: "<html>Accept the terms</html>" };
    }
    if (fault === "expiredToken") {
      config.headers.set("Authorization", "Bearer expired");
    }
    if (config.url.endsWith("/sync")) {
      config.params = { ...config.params, limit: this.random.drawItem(FEED_PAGE_SIZES) };
    }

    const response = await sendOverHttp(config);
    this.recordResponse(config, response);
    if (fault === "lostResponse") {
      throw new Error("response was lost");
    }
    return response;
  }

  private recordResponse(
    config: InternalAxiosRequestConfig,
    { status, data }: AxiosResponse,
  ): void {
    if (status >= 500) {
      this.serverErrors.push(`${config.method} ${config.url}: ${data}`);
    }
    const writeId = config.headers.get("Idempotency-Key");
    const wasAlreadyDeleted = config.method === "delete" && status === 404;
    if (typeof writeId === "string" && (status < 300 || wasAlreadyDeleted)) {
      const revisions = this.revisionsByWriteId.get(writeId) ?? new Set();
      this.revisionsByWriteId.set(
        writeId,
        wasAlreadyDeleted ? revisions : revisions.add(JSON.parse(data).revision),
      );
    }
  }
}

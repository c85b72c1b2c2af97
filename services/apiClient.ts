import axios, { type AxiosAdapter, type AxiosInstance } from "axios";

import { ApiError, ConnectionError, hasErrorCode, parseApiResponse } from "./apiErrors";
import type { Schemas } from "../types/records";

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  query?: object;
  body?: object;
  idempotencyKey?: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface ApiClientOptions {
  baseUrl: string;
  /** Replaces axios's transport. */
  adapter?: AxiosAdapter;
  onReachabilityChange(isReachable: boolean): void;
  onSessionEnd(): void;
}

interface Authorization {
  headers: Record<string, string>;
  /** Aborts when the session is closed. */
  signal: AbortSignal;
}

/** Sends requests with the access token, and refreshes that token when it has expired. */
export class ApiClient {
  readonly baseUrl: string;
  private readonly http: AxiosInstance;
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private abortController = new AbortController();

  constructor(private readonly options: ApiClientOptions) {
    this.baseUrl = options.baseUrl;
    this.http = axios.create({
      baseURL: options.baseUrl,
      adapter: options.adapter,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: "text",
      validateStatus: () => true,
    });
  }

  getTokens(): Tokens | null {
    return this.tokens;
  }

  /** Starts or closes a session, and aborts the requests of the previous one. */
  setTokens(tokens: Tokens | null): void {
    this.tokens = tokens;
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  /** Rejects with `ApiError` or `ConnectionError`. */
  sendRequest<Body>(request: ApiRequest): Promise<Body> {
    return this.runAuthorized((authorization) => this.exchangeJson(request, authorization));
  }

  sendPublicRequest<Body>(request: ApiRequest): Promise<Body> {
    return this.exchangeJson(request);
  }

  /** Runs `operation`, and once more with a new access token if the server refused the old one. */
  async runAuthorized<Result>(
    operation: (authorization: Authorization) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation(this.getAuthorization());
    } catch (error) {
      if (!hasErrorCode(error, "invalid_token") && !hasErrorCode(error, "session_ended")) {
        throw error;
      }
      await this.refreshAccessToken();
      return operation(this.getAuthorization());
    }
  }

  /** Concurrent callers share one request. */
  refreshAccessToken(): Promise<void> {
    this.pendingRefresh ??= this.requestAccessToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private requireTokens(): Tokens {
    if (!this.tokens) {
      throw new ConnectionError("no session is open");
    }
    return this.tokens;
  }

  private getAuthorization(): Authorization {
    const headers = { Authorization: `Bearer ${this.requireTokens().accessToken}` };
    return { headers, signal: this.abortController.signal };
  }

  private async requestAccessToken(): Promise<void> {
    const { refreshToken } = this.requireTokens();
    try {
      const { accessToken } = await this.exchangeJson<Schemas["AccessTokenResponse"]>(
        { method: "POST", path: "/auth/refresh", body: { refreshToken } },
        { headers: {}, signal: this.abortController.signal },
      );
      this.tokens = { accessToken, refreshToken };
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        this.options.onSessionEnd();
      }
      throw error;
    }
  }

  private async exchangeJson<Body>(
    { method, path, query, body, idempotencyKey }: ApiRequest,
    authorization?: Authorization,
  ): Promise<Body> {
    try {
      const response = await this.http.request<string>({
        method,
        url: path,
        params: query,
        data: body,
        headers: { ...authorization?.headers, "Idempotency-Key": idempotencyKey },
        signal: authorization?.signal,
      });
      const responseBody = parseApiResponse<Body>(response.status, response.data);
      this.options.onReachabilityChange(true);
      return responseBody;
    } catch (error) {
      const isAnswered = error instanceof ApiError;
      if (!authorization?.signal.aborted) {
        this.options.onReachabilityChange(isAnswered && error.body.code !== "service_unavailable");
      }
      throw isAnswered ? error : new ConnectionError(`${method} request failed`, { cause: error });
    }
  }
}

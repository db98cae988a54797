import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  create,
  isAxiosError,
  isCancel,
} from "axios";

import { isOnline, setServerReachable } from "@/lib/stores/networkStore";

import {
  ApiError,
  createOfflineError,
  createResponseError,
  hasStatus,
  isRefusal,
} from "./ApiError";
import type { TokenStore } from "./tokenStore";
import type { TokenPair } from "./types";

const REQUEST_TIMEOUT_MS = 20_000;
/** A proxy answers with these when it cannot reach the server. */
const GATEWAY_STATUSES = [502, 504];

export interface ApiClient {
  /** Sends a request without a token. Rejects with `ApiError`. */
  sendPublicRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
  /**
   * Sends a request as the signed-in member, and repeats it once after a silent refresh.
   * Rejects at once while the app is offline, and with a 401 if the session ends meanwhile.
   */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
  /** Replaces `expiredTokens`. Parallel callers share one request. */
  refreshTokens(expiredTokens: TokenPair): Promise<void>;
}

export function createApiClient(
  apiUrl: string,
  tokenStore: TokenStore,
  onSessionExpired: () => Promise<void>,
): ApiClient {
  const http = createHttpClient(apiUrl);
  let pendingRefresh: Promise<void> | null = null;

  async function sendPublicRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return (await http.request<Body>(config)).data;
  }

  /** Throws once the session has ended, also if another member has signed in since. */
  function requireTokens(sessionNumber: number): TokenPair {
    const tokens = tokenStore.getTokens();
    if (!tokens || sessionNumber !== tokenStore.getSessionNumber()) {
      throw new ApiError(401, "invalid_token");
    }
    return tokens;
  }

  function sendInSession<Body>(config: AxiosRequestConfig, sessionNumber: number): Promise<Body> {
    const { accessToken } = requireTokens(sessionNumber);
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    const request = sendPublicRequest<Body>({ ...config, headers });
    // The caller would put a late response in the next member's cache.
    return request.finally(() => requireTokens(sessionNumber));
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    if (!isOnline()) throw createOfflineError();
    const sessionNumber = tokenStore.getSessionNumber();
    const tokens = requireTokens(sessionNumber);
    try {
      return await sendInSession(config, sessionNumber);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      await refreshTokens(tokens);
      return sendInSession(config, sessionNumber);
    }
  }

  async function refreshTokens(expiredTokens: TokenPair): Promise<void> {
    if (tokenStore.getTokens() !== expiredTokens) return;
    pendingRefresh ??= requestNewTokens(expiredTokens).finally(() => (pendingRefresh = null));
    await pendingRefresh;
  }

  async function requestNewTokens(expiredTokens: TokenPair): Promise<void> {
    // The member can sign out while the request is in flight.
    const isSameSession = () => tokenStore.getTokens() === expiredTokens;
    try {
      const { refreshToken } = expiredTokens;
      const response = await http.post<TokenPair>("/auth/refresh", { refreshToken });
      if (isSameSession()) await tokenStore.saveTokens(response.data);
    } catch (error) {
      if (!hasStatus(error, 401) && !isRefusal(error)) throw error;
      if (isSameSession()) await onSessionExpired();
      throw new ApiError(401, "invalid_token");
    }
  }

  return { sendPublicRequest, sendRequest, refreshTokens };
}

function createHttpClient(apiUrl: string): AxiosInstance {
  const http = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  http.interceptors.response.use(
    (response) => {
      setServerReachable(true);
      return response;
    },
    (error: unknown) => {
      const response = isAxiosError(error) ? error.response : undefined;
      if (isCancel(error)) throw error;
      setServerReachable(response !== undefined && !GATEWAY_STATUSES.includes(response.status));
      if (!response) throw createOfflineError();
      throw createResponseError(
        response.status,
        getErrorBody(response),
        response.headers["retry-after"],
      );
    },
  );
  return http;
}

/** axios leaves the body of a failed download as bytes, even if it is JSON. */
function getErrorBody({ config, headers, data }: AxiosResponse): unknown {
  const isUndecodedJson =
    config.responseType === "arraybuffer" && headers["content-type"] === "application/json";
  return isUndecodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

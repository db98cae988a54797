import { type AxiosInstance, type AxiosRequestConfig, create, isAxiosError, isCancel } from "axios";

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
   * While the app is offline it rejects at once.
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

  function sendWithTokens<Body>(config: AxiosRequestConfig, tokens: TokenPair): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return sendPublicRequest({ ...config, headers });
  }

  function requireTokens(): TokenPair {
    const tokens = tokenStore.getTokens();
    if (!tokens) throw new ApiError(401, "invalid_token");
    return tokens;
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    if (!isOnline()) throw createOfflineError();
    const tokens = requireTokens();
    try {
      return await sendWithTokens(config, tokens);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      await refreshTokens(tokens);
      return sendWithTokens(config, requireTokens());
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
      throw createResponseError(response.status, response.data, response.headers["retry-after"]);
    },
  );
  return http;
}

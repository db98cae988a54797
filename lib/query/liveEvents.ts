import { focusManager, onlineManager } from "@tanstack/react-query";

import type { Schemas, TokenPair } from "@/lib/api/types";
import type { AppServices } from "@/lib/appServices";
import { getBackoffMs } from "@/lib/offline/retryingTask";

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps a socket to `/events` open while the app is online. Returns a function that stops it. */
export function startLiveEvents({
  apiUrl,
  client,
  tokenStore,
  invalidator,
}: AppServices): () => void {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    closeSocket();
    const tokens = tokenStore.getTokens();
    if (!tokens || !onlineManager.isOnline()) return;
    socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ accessToken: tokens.accessToken }));
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => handleClose(code, tokens);
  }

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleEvent(event: Schemas["Event"]): void {
    failureCount = 0;
    // "ready" has no id either: events may have been missed before the socket opened.
    if (event.applicationId) invalidator.invalidateApplication(event.applicationId);
    else invalidator.invalidateAll();
  }

  function handleClose(code: number | undefined, tokens: TokenPair): void {
    // If the refresh fails, the next socket closes with the same code and repeats it.
    if (code === UNAUTHORIZED_CLOSE_CODE) void Promise.allSettled([client.refreshTokens(tokens)]);
    reconnectTimer = setTimeout(openSocket, getBackoffMs(failureCount++));
  }

  openSocket();
  const unsubscribeOnline = onlineManager.subscribe(openSocket);
  // The phone can drop the socket of a suspended app without a close event.
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && openSocket());
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
    closeSocket();
  };
}

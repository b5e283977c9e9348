import type { Socket, SocketAdapter } from "@/lib/platform/socket";
import { getBackoffDelayMs } from "./backoff";

/** The topic that the server reports when the signed-in account has changed. */
export const ACCOUNT_TOPIC = "account";

// A server that accepts sockets and closes them at once must not reset the backoff.
const STABLE_CONNECTION_MS = 30_000;

interface Subscription {
  token: string | null;
  topics: string[];
}

interface LiveConnection {
  /** Replaces the subscription, which is sent again after each reconnection. */
  setSubscription(subscription: Subscription): void;
  close(): void;
}

export function openLiveConnection(
  adapter: SocketAdapter,
  apiUrl: string,
  onTopicChanged: (topic: string) => void,
): LiveConnection {
  let socket: Socket;
  let subscription: Subscription = { token: null, topics: [] };
  let openedAtMs: number | null = null;
  let failureCount = 0;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleOpen(): void {
    openedAtMs = Date.now();
    socket.send(JSON.stringify(subscription));
  }

  function handleClose(): void {
    const wasStable = openedAtMs !== null && Date.now() - openedAtMs >= STABLE_CONNECTION_MS;
    failureCount = wasStable ? 1 : failureCount + 1;
    openedAtMs = null;
    reconnectTimeout = setTimeout(connectSocket, getBackoffDelayMs(failureCount));
  }

  function connectSocket(): void {
    socket = adapter.openSocket(`${apiUrl.replace(/^http/, "ws")}/live`, {
      onOpen: handleOpen,
      onMessage: onTopicChanged,
      onClose: handleClose,
    });
  }

  connectSocket();
  return {
    setSubscription(nextSubscription) {
      subscription = nextSubscription;
      if (openedAtMs !== null) socket.send(JSON.stringify(subscription));
    },
    close() {
      clearTimeout(reconnectTimeout);
      socket.close();
    },
  };
}

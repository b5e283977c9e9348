export interface ConnectivityAdapter {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

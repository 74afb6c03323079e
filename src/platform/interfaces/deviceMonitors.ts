export interface NetworkMonitor {
  /**
   * Reports the current state soon after the call, then each change. Unknown reachability counts
   * as online. Returns the function that removes `listener`.
   */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export interface ForegroundMonitor {
  /** Reports the current state, then each change. Returns the function that removes `listener`. */
  addListener(listener: (isForeground: boolean) => void): () => void;
}

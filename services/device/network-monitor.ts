export interface NetworkMonitor {
  /** Resolves to false if the phone has no network connection of any kind. */
  isConnected(): Promise<boolean>;
  /** Calls `listener` when the phone joins, leaves or switches a network. Returns its remover. */
  addChangeListener(listener: () => void): () => void;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` when the app enters or leaves the foreground. Returns its remover. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}

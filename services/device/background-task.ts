export interface BackgroundTask {
  /** Runs `handler` whenever the OS grants background time. Call it once, at module scope. */
  registerHandler(handler: () => Promise<void>): void;
}

import type { BackgroundTask } from '@/services/device/background-task';

interface MemoryBackgroundTask extends BackgroundTask {
  /** Runs the registered handler, as the OS does when it grants background time. */
  runHandler(): Promise<void>;
}

export function createMemoryBackgroundTask(): MemoryBackgroundTask {
  let registeredHandler: (() => Promise<void>) | undefined;
  return {
    registerHandler(handler) {
      registeredHandler = handler;
    },
    runHandler: async () => registeredHandler?.(),
  };
}

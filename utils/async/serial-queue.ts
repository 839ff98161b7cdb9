import { Mutex } from 'es-toolkit';

/** Returns a function that runs async tasks one at a time, in call order. */
export function createSerialQueue() {
  const mutex = new Mutex();

  return async function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}

/**
 * Wraps `task` so that runs never overlap and every call is followed by the start of a run.
 * Calls made before a queued run starts share that run.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueueTask = createSerialQueue();
  let queuedRun: Promise<Result> | null = null;

  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}

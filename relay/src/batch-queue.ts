import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';

import { partition } from 'es-toolkit';

const RETRY_DELAY_MS = 200;

interface BatchQueueOptions<Item> {
  /** A batch that fails is tried again. */
  processBatch(items: Item[]): Promise<void>;
  onBatchError(error: unknown): void;
  maxBatchSize: number;
  maxQueueLength: number;
  /** How long an item is retried. */
  timeoutMs: number;
  /** How long items accumulate before a batch that is not full. */
  lingerMs?: number;
}

interface Entry<Item> {
  item: Item;
  deadline: number;
  resolve(isProcessed: boolean): void;
}

/** Processes items in order, one batch at a time. What arrives during a batch forms the next. */
export function createBatchQueue<Item>(options: BatchQueueOptions<Item>) {
  const { maxBatchSize, maxQueueLength, timeoutMs, lingerMs } = options;
  let entries: Entry<Item>[] = [];
  let draining: Promise<void> | null = null;

  function requeueBatch(batch: Entry<Item>[]): void {
    const now = performance.now();
    const [expired, pending] = partition([...batch, ...entries], ({ deadline }) => deadline <= now);
    entries = pending;
    for (const entry of expired) entry.resolve(false);
  }

  function waitForItems(): Promise<void> {
    return lingerMs && entries.length < maxBatchSize ? sleep(lingerMs) : yieldToEventLoop();
  }

  async function drainQueue(): Promise<void> {
    await waitForItems();
    while (entries.length > 0) {
      const batch = entries.splice(0, maxBatchSize);
      try {
        await options.processBatch(batch.map(({ item }) => item));
        // The next batch is scheduled first, so that the database works while callers resume.
        const nextBatchDelay = waitForItems();
        setImmediate(() => batch.forEach((entry) => entry.resolve(true)));
        await nextBatchDelay;
      } catch (error) {
        options.onBatchError(error);
        requeueBatch(batch);
        await sleep(RETRY_DELAY_MS);
      }
    }
    draining = null;
  }

  return {
    /** Resolves with false if the queue is full, or if the item's batches fail until its timeout. */
    enqueueItem(item: Item): Promise<boolean> {
      if (entries.length >= maxQueueLength) return Promise.resolve(false);
      return new Promise((resolve) => {
        entries.push({ item, deadline: performance.now() + timeoutMs, resolve });
        draining ??= drainQueue();
      });
    },
    async waitUntilEmpty(): Promise<void> {
      await draining;
    },
  };
}

import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';

import { partition } from 'es-toolkit';

const RETRY_DELAY_MS = 200;

interface BatchQueueOptions<Item, Result> {
  /** Returns one result per item, in order. A batch that fails is tried again. */
  processBatch(items: Item[]): Promise<Result[]>;
  onBatchError(error: unknown): void;
  maxBatchSize: number;
  maxQueueLength: number;
  /** How long an item is retried before it is rejected. */
  timeoutMs: number;
  /** How long items accumulate before a batch that is not full. */
  lingerMs?: number;
}

interface Entry<Item, Result> {
  item: Item;
  deadline: number;
  resolve(result: Result): void;
  reject(error: Error): void;
}

/** The queue was full, or the item's batches failed until its timeout. */
export class BatchQueueError extends Error {}

/** Processes items in order, one batch at a time. What arrives during a batch forms the next. */
export function createBatchQueue<Item, Result>(options: BatchQueueOptions<Item, Result>) {
  const { maxBatchSize, maxQueueLength, timeoutMs, lingerMs } = options;
  let entries: Entry<Item, Result>[] = [];
  let draining: Promise<void> | null = null;

  function requeueBatch(batch: Entry<Item, Result>[]): void {
    const now = performance.now();
    const [expired, pending] = partition([...batch, ...entries], ({ deadline }) => deadline <= now);
    entries = pending;
    const error = new BatchQueueError(`Batch failed until timeoutMs=${timeoutMs}`);
    for (const entry of expired) entry.reject(error);
  }

  async function drainQueue(): Promise<void> {
    do {
      await (lingerMs && entries.length < maxBatchSize ? sleep(lingerMs) : yieldToEventLoop());
      const batch = entries.splice(0, maxBatchSize);
      try {
        const results = await options.processBatch(batch.map(({ item }) => item));
        results.forEach((result, index) => batch[index]?.resolve(result));
      } catch (error) {
        options.onBatchError(error);
        requeueBatch(batch);
        await sleep(RETRY_DELAY_MS);
      }
    } while (entries.length > 0);
    draining = null;
  }

  return {
    enqueueItem(item: Item): Promise<Result> {
      if (entries.length >= maxQueueLength) {
        return Promise.reject(new BatchQueueError(`Queue is at maxQueueLength=${maxQueueLength}`));
      }
      return new Promise((resolve, reject) => {
        entries.push({ item, deadline: performance.now() + timeoutMs, resolve, reject });
        draining ??= drainQueue();
      });
    },
    async waitUntilEmpty(): Promise<void> {
      await draining;
    },
  };
}

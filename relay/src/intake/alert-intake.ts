import { createBatchWriter } from './batch-writer';
import type { Envelope } from '../../../protocol/envelope';
import { createBatchQueue } from '../batch-queue';
import type { RelayContext } from '../context';
import type { DeviceCommit, PostedAlert, PostOutcome } from '../rules/device-commit';
import { digestSecret } from '../secrets';

const MAX_BATCH_SIZE = 500;
const MAX_QUEUE_LENGTH = 10_000;

/** A daemon never retries a post, so the intake retries through a short database outage. */
export function createAlertIntake(context: RelayContext, onCommit: (commit: DeviceCommit) => void) {
  const { settings, logger, metrics } = context;
  const writer = createBatchWriter(context);
  // Outlives a failed batch, so that its retry skips the posts that were committed.
  const outcomes = new WeakMap<PostedAlert, PostOutcome>();
  const isUndecided = (post: PostedAlert) => !outcomes.has(post);

  function publishCommits(commits: DeviceCommit[]): void {
    for (const commit of commits) {
      for (const [post, outcome] of commit.outcomes) outcomes.set(post, outcome);
      onCommit(commit);
    }
  }

  const queue = createBatchQueue<PostedAlert, PostOutcome>({
    async processBatch(posts) {
      const endTimer = metrics.commitDuration.startTimer();
      publishCommits(await writer.commitFromCache(posts.filter(isUndecided)));
      publishCommits(await writer.commitWithLocks(posts.filter(isUndecided)));
      endTimer();
      return posts.map((post) => outcomes.get(post) ?? 'unknown-handle');
    },
    onBatchError: (error) => logger.warn({ err: error }, 'Committing alerts failed'),
    maxBatchSize: MAX_BATCH_SIZE,
    maxQueueLength: MAX_QUEUE_LENGTH,
    timeoutMs: settings.commitTimeoutMs,
  });

  return {
    /** Resolves once the decision, and the ciphertext of an accepted alert, is committed. */
    submitAlert: (envelope: Envelope) =>
      queue.enqueueItem({ handleDigest: digestSecret(envelope.device), envelope }),
    waitUntilEmpty: queue.waitUntilEmpty,
  };
}

export type AlertIntake = ReturnType<typeof createAlertIntake>;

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
  const unpublishedCommits: DeviceCommit[] = [];
  // Outlives a failed batch, so that its retry skips the posts that were committed.
  const outcomes = new Map<PostedAlert, PostOutcome>();
  const isUndecided = (post: PostedAlert) => !outcomes.has(post);

  function recordCommits(commits: DeviceCommit[]): void {
    for (const commit of commits) {
      for (const [post, outcome] of commit.outcomes) outcomes.set(post, outcome);
      unpublishedCommits.push(commit);
    }
  }

  const queue = createBatchQueue<PostedAlert>({
    async processBatch(posts) {
      const endTimer = metrics.commitDuration.startTimer();
      recordCommits(await writer.commitFromCache(posts.filter(isUndecided)));
      recordCommits(await writer.commitWithLocks(posts.filter(isUndecided)));
      endTimer();
    },
    onBatchError: (error) => logger.warn({ err: error }, 'Committing alerts failed'),
    maxBatchSize: MAX_BATCH_SIZE,
    maxQueueLength: MAX_QUEUE_LENGTH,
    timeoutMs: settings.commitTimeoutMs,
  });

  /** Resolves once the decision, and the ciphertext of an accepted alert, is committed. */
  async function submitAlert(envelope: Envelope): Promise<PostOutcome | 'unavailable'> {
    const post = { handleDigest: digestSecret(envelope.device), envelope };
    const isProcessed = await queue.enqueueItem(post);
    // The first caller to resume delivers the whole batch, before any reply is written.
    unpublishedCommits.splice(0).forEach(onCommit);

    const outcome = outcomes.get(post);
    outcomes.delete(post);
    return outcome ?? (isProcessed ? 'unknown-handle' : 'unavailable');
  }

  return { submitAlert, waitUntilEmpty: queue.waitUntilEmpty };
}

export type AlertIntake = ReturnType<typeof createAlertIntake>;

import { setTimeout as sleep } from 'node:timers/promises';

import { postAlert } from './post-alerts';

const POSTER_COUNT = 16;
const MAX_ATTEMPT_COUNT = 20_000;

/**
 * Posts to one handle through `instances` in turn, until the quota is exhausted. Like a daemon, it
 * never sends a failed post again.
 */
export function startPostLoad(instances: { alertsUrl: string }[], handle: string) {
  const accepted: string[] = [];
  const triggers = new Map<number, () => void>();
  let attemptCount = 0;

  async function runPoster() {
    while (attemptCount < MAX_ATTEMPT_COUNT) {
      const instance = instances[attemptCount++ % instances.length];
      const post = await postAlert(instance, handle).catch(() => null);
      if (post?.body.error === 'quota-exhausted') return;
      if (post?.status === 202) triggers.get(accepted.push(post.ciphertext))?.();
      else await sleep(50);
    }
  }

  return {
    /** The ciphertexts that the relay answered with 2xx. */
    accepted,
    finished: Promise.all(Array.from({ length: POSTER_COUNT }, runPoster)),
    /** Resolves as soon as `count` more alerts are accepted, while other posts are in flight. */
    waitForMore: (count: number) =>
      new Promise<void>((resolve) => triggers.set(accepted.length + count, resolve)),
  };
}

import { applyCommit, createStateCache } from './state-cache';
import type { RelayContext } from '../context';
import { trimBacklog } from '../database/backlog';
import { writeCommits } from '../database/commits';
import { lockIntakeStates } from '../database/intake-states';
import { type Queryable, runTransaction } from '../database/pool';
import {
  type DeviceCommit,
  type IntakeState,
  planCommit,
  type PostedAlert,
} from '../rules/device-commit';

type FindState = (handleDigest: string) => IntakeState | undefined;

/** Two ways to commit a batch. Each returns the commits that are now durable. */
export function createBatchWriter(context: RelayContext) {
  const { settings, metrics, batchPool, instanceId, getTime } = context;
  const cache = createStateCache();

  function planCommits(posts: PostedAlert[], findState: FindState): DeviceCommit[] {
    const postsByState = new Map<IntakeState, PostedAlert[]>();
    for (const post of posts) {
      const state = findState(post.handleDigest);
      if (!state) continue;
      if (!postsByState.has(state)) postsByState.set(state, []);
      postsByState.get(state)?.push(post);
    }
    const now = getTime();
    return Array.from(postsByState, ([state, devicePosts]) =>
      planCommit(state, devicePosts, now, settings),
    );
  }

  async function enforceBacklogLimit(client: Queryable, state: IntakeState): Promise<void> {
    if (state.backlogUpperBound <= settings.backlogMaxCount) return;
    const evictedCount = await trimBacklog(client, state.device.id, settings.backlogMaxCount);
    state.backlogUpperBound = settings.backlogMaxCount;
    metrics.evictedAlerts.inc({ limit: 'count' }, evictedCount);
  }

  /** Takes one round trip. Skips devices that are uncached, stale or near the backlog limit. */
  async function commitFromCache(posts: PostedAlert[]): Promise<DeviceCommit[]> {
    const planned = planCommits(posts, cache.findState).filter(
      ({ baseState, alerts }) =>
        baseState.backlogUpperBound + alerts.length <= settings.backlogMaxCount,
    );
    const commits = await writeCommits(batchPool, planned, instanceId);
    commits.forEach(applyCommit);
    return commits;
  }

  /** Reads the devices under row locks, so it skips only the posts whose handle is unknown. */
  async function commitWithLocks(posts: PostedAlert[]): Promise<DeviceCommit[]> {
    if (posts.length === 0) return [];
    const commits = await runTransaction(batchPool, async (client) => {
      const handleDigests = posts.map(({ handleDigest }) => handleDigest);
      const statesByDigest = new Map<string, IntakeState>();
      for (const state of await lockIntakeStates(client, handleDigests, getTime())) {
        for (const digest of state.handleIds.keys()) statesByDigest.set(digest, state);
      }
      const planned = planCommits(posts, (digest) => statesByDigest.get(digest));
      const written = await writeCommits(client, planned, instanceId);
      for (const commit of written) {
        applyCommit(commit);
        await enforceBacklogLimit(client, commit.baseState);
      }
      return written;
    });
    for (const { baseState } of commits) cache.saveState(baseState);
    return commits;
  }

  return { commitFromCache, commitWithLocks };
}

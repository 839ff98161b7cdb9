import { randomUUID } from 'node:crypto';

import type { Alert, AlertEvent } from '@/types/alert';
import type { Cluster, ClusterNode } from '@/types/cluster';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';

export function buildServer(overrides: Partial<Server> = {}): Server {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    name: 'Production',
    baseUrl: 'https://127.0.0.1:8443',
    transport: 'https',
    certFingerprint: null,
    headersRef: null,
    secondaryAddress: null,
    tokenRef: `token.${id}`,
    pushEnabled: false,
    pollSeconds: 30,
    isDemo: false,
    ...overrides,
  };
}

export function buildRun(overrides: Partial<Run> = {}): Run {
  const startedAt = overrides.startedAt ?? Date.parse('2027-01-07T03:00:00Z');
  const durationMs = overrides.durationMs ?? 1000;
  return {
    state: 'succeeded',
    startedAt,
    endedAt: startedAt + durationMs,
    durationMs,
    exitCode: overrides.state === 'failed' ? 1 : 0,
    reason: null,
    peerName: null,
    reportedTrigger: null,
    logSocketPath: null,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  const cron = overrides.cron ?? '0 3 * * *';
  return {
    name: 'backup',
    command: 'run-backup',
    cron,
    resolvedCron: cron,
    timezone: 'UTC',
    scheduleFindings: [],
    tags: [],
    status: 'idle',
    isEnabled: true,
    isRunning: false,
    currentRun: null,
    isUnreadable: false,
    capturesStdout: true,
    capturesStderr: true,
    runsOnEveryNode: true,
    ownerPeerName: null,
    nextRunAt: null,
    lastRun: null,
    recentRuns: [],
    pause: null,
    retry: null,
    slaThresholds: {},
    slaBreaches: [],
    ...overrides,
  };
}

export function buildAlert(event: AlertEvent, overrides = {}): Alert {
  return {
    ...event,
    id: randomUUID(),
    serverId: 'server-1',
    receivedAt: event.occurredAt,
    sources: ['poll'],
    isRead: false,
    isDelayed: false,
    isNotificationPending: true,
    resolvedAt: null,
    ...overrides,
  };
}

export function buildNode(name: string, overrides: Partial<ClusterNode> = {}): ClusterNode {
  return {
    name,
    host: overrides.isSelf ? null : `${name}.internal:8443`,
    isSelf: false,
    state: 'online',
    lastHeartbeatAt: null,
    load: null,
    jobs: [],
    isJobListTruncated: false,
    ...overrides,
  };
}

/** A healthy three-node cluster, seen from the follower `node-b`. */
export function buildCluster(overrides: Partial<Cluster> = {}): Cluster {
  return {
    isClustered: true,
    selfName: 'node-b',
    leaderName: 'node-a',
    hasQuorum: true,
    quorumSize: 2,
    conflicts: [],
    isPartialView: false,
    nodes: [buildNode('node-b', { isSelf: true }), buildNode('node-a'), buildNode('node-c')],
    ...overrides,
  };
}

import type { AppServices } from '@/services/app-services';
import type { PushedRun, PushMessage } from '@/services/push/alert-plaintext';
import { getCluster } from '@/store/clusters-store';
import { getJobs } from '@/store/jobs-store';
import { getClusterServerIds } from '@/store/server-state';
import { getWorkflowOverview } from '@/store/workflow-overviews-store';
import type { Alert, AlertEvent, RunFailedAlert } from '@/types/alert';
import { createRunFailedEvent } from '@/utils/alerts/events';
import { findNextSuccessTime } from '@/utils/alerts/recovery';
import { getPushedNodeName } from '@/utils/cluster/membership';
import { identifyRunSource } from '@/utils/push/run-source';

import { ingestAlerts, resolveAlerts } from '../alerts/intake';
import { wasRejectedByThisPhone } from '../gates/own-rejections';
import { keepPushedRunLog, keepPushedTaskLog } from '../kept-logs/pushed-logs';

export function getRunSource(serverId: string, pushedRun: PushedRun) {
  const { qualifiedTaskNames } = getWorkflowOverview(serverId);
  return identifyRunSource(pushedRun, { jobs: getJobs(serverId), qualifiedTaskNames });
}

/** A run of unknown source counts as a job's, because a missed failure is the worse error. */
export function createPushedEvent(serverId: string, message: PushMessage): AlertEvent | null {
  if (message.kind === 'event') {
    const { event } = message;
    const isOwnRejection =
      event?.type === 'workflow_failed' && wasRejectedByThisPhone(serverId, event);
    return isOwnRejection ? { ...event, isSilent: true } : event;
  }
  if (message.kind === 'success' || getRunSource(serverId, message) === 'task') return null;
  const nodeName = getPushedNodeName(message.host, getCluster(serverId));
  return createRunFailedEvent(message.name, message.run, nodeName);
}

function keepLogTail(serverId: string, failure: PushedRun): void {
  const { name, run, runId, logTail } = failure;
  if (getRunSource(serverId, failure) === 'task') {
    const attempt = { qualifiedTaskName: name, runId, startedAt: run.startedAt };
    keepPushedTaskLog(serverId, attempt, logTail);
  } else {
    keepPushedRunLog(serverId, name, run, logTail);
  }
}

/** Adds the messages' events to the inbox and keeps their log tails. Returns the events' alerts. */
export function storeMessages(
  services: AppServices,
  serverId: string,
  messages: PushMessage[],
): Alert[] {
  for (const message of messages) {
    if (message.kind === 'failure') keepLogTail(serverId, message);
  }
  const events = messages.flatMap((message) => createPushedEvent(serverId, message) ?? []);
  return ingestAlerts(services, serverId, 'push', events);
}

/** If each cluster node runs the job, one node's success says nothing about another's failure. */
function canEndFailure(serverId: string, success: PushedRun, alert: RunFailedAlert): boolean {
  if (success.name !== alert.jobName) return false;
  const cluster = getCluster(serverId);
  const runsOnEveryNode = getJobs(serverId).get(success.name)?.runsOnEveryNode ?? true;
  if (!runsOnEveryNode || cluster?.isClustered === false) return true;
  return alert.nodeName !== null && alert.nodeName === getPushedNodeName(success.host, cluster);
}

/** Resolves the open failures that a success among `messages` has ended. */
export function resolveSucceededJobs(serverId: string, messages: PushMessage[]): void {
  const successes = messages.flatMap((message) =>
    message.kind === 'success' && getRunSource(serverId, message) !== 'task' ? message : [],
  );
  if (successes.length === 0) return;

  for (const id of getClusterServerIds(serverId)) {
    resolveAlerts(id, (alert) => {
      if (alert.type !== 'run_failed') return null;
      const runs = successes
        .filter((success) => canEndFailure(serverId, success, alert))
        .map(({ run }) => run);
      return findNextSuccessTime(alert.run, runs);
    });
  }
}

import { minBy } from 'es-toolkit';

import { getJobPaging, getServerPaging, usePhonePagingStore } from '@/store/paging-settings-store';
import { findNodeServerId } from '@/store/run-location';
import { getClusterServerIds } from '@/store/server-state';
import type { Alert } from '@/types/alert';
import type { JobPaging, Suppression } from '@/types/paging';
import { getAlertJobName } from '@/utils/incidents/collect-incidents';
import { combineSuppressions, getReleaseTime, NO_SUPPRESSION } from '@/utils/paging/suppression';

/** A job's settings on any saved node of a cluster apply to the whole cluster. */
export function getAlertJobPaging(alert: Alert): JobPaging | undefined {
  const jobName = getAlertJobName(alert);
  if (jobName === null) return undefined;
  const settings = getClusterServerIds(alert.serverId).map((id) => getJobPaging(id, jobName));
  return {
    isCritical: settings.some(({ isCritical }) => isCritical),
    mutedUntil: Math.max(...settings.map(({ mutedUntil }) => mutedUntil ?? 0)),
    quietHours: settings.find(({ quietHours }) => quietHours !== null)?.quietHours ?? null,
  };
}

/** `alert.serverId` is only the saved node of the cluster that reported the event first. */
function listAffectedServerIds(alert: Alert): string[] {
  if (alert.type === 'server_notice') return [alert.serverId];
  const nodeName = alert.type === 'run_failed' ? alert.nodeName : null;
  const nodeServerId = nodeName !== null && findNodeServerId(alert.serverId, nodeName);
  return nodeServerId ? [nodeServerId] : getClusterServerIds(alert.serverId);
}

/** The mute and the quiet hours that apply to an alert. Among several servers, the first to end. */
export function getAlertSuppression(alert: Alert): Suppression {
  if (alert.type === 'gate_pending') return NO_SUPPRESSION;
  const { quietHours } = usePhonePagingStore.getState();
  const jobPaging = getAlertJobPaging(alert);
  const serverSuppressions = listAffectedServerIds(alert).map((id) =>
    combineSuppressions(quietHours, getServerPaging(id), jobPaging),
  );
  return (
    minBy(serverSuppressions, (suppression) => getReleaseTime(suppression, Date.now())) ??
    NO_SUPPRESSION
  );
}

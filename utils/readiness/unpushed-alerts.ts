import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Alert } from '@/types/alert';
import type { Job } from '@/types/job';

import type { PushHook } from '../push/daemon-config';

/** A poll can find an event moments before its push arrives. */
const DELIVERY_GRACE_MS = 10 * SECOND_MS;
/** The relay can hold an alert for 5 minutes, but only after earlier ones from the same server. */
const HELD_DELIVERY_GRACE_MS = 6 * MINUTE_MS;

export interface UnpushedAlert {
  alert: Alert;
  hook: PushHook;
  /** The job or workflow. */
  name: string;
  /** When a push is no longer expected, in epoch milliseconds on the phone's clock. */
  overdueAt: number;
}

function getAlertOrigin(alert: Alert): Pick<UnpushedAlert, 'hook' | 'name'> | null {
  switch (alert.type) {
    case 'server_notice':
      return null;
    case 'workflow_failed':
    case 'gate_pending':
      return { hook: 'notify', name: alert.workflowName };
    case 'run_failed':
      // A daemon that crashed could not report the run.
      return alert.run.state === 'interrupted' ? null : { hook: 'onFailure', name: alert.jobName };
    default:
      return { hook: 'onLate', name: alert.jobName };
  }
}

/** Returns each job's and workflow's latest alert after `since`, if only a poll reported it. */
export function findUnpushedAlerts(alerts: Iterable<Alert>, since: number): UnpushedAlert[] {
  const latestByOrigin = new Map<string, Omit<UnpushedAlert, 'overdueAt'>>();
  let mayBeHeld = false;
  for (const alert of alerts) {
    const origin = alert.occurredAt > since ? getAlertOrigin(alert) : null;
    if (!origin) continue;
    mayBeHeld ||= origin.hook !== 'notify' && alert.sources.includes('push');
    const key = `${origin.hook}:${origin.name}`;
    if (alert.occurredAt > (latestByOrigin.get(key)?.alert.occurredAt ?? 0)) {
      latestByOrigin.set(key, { ...origin, alert });
    }
  }
  return [...latestByOrigin.values()]
    .filter(({ alert }) => !alert.sources.includes('push'))
    .map((entry) => {
      const graceMs =
        mayBeHeld && entry.hook !== 'notify' ? HELD_DELIVERY_GRACE_MS : DELIVERY_GRACE_MS;
      return { ...entry, overdueAt: entry.alert.receivedAt + graceMs };
    });
}

/** False while the push may still arrive, and for a breach that only the phone works out. */
export function isPushOverdue(
  { alert, hook, name, overdueAt }: UnpushedAlert,
  jobs: ReadonlyMap<string, Job> | undefined,
  now: number,
): boolean {
  if (now < overdueAt) return false;
  const daemonChecks = Object.keys(jobs?.get(name)?.slaThresholds ?? {});
  return hook !== 'onLate' || daemonChecks.some((check) => alert.type === `sla_${check}`);
}

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Alert } from '@/types/alert';
import type { Job } from '@/types/job';

import { PUSH_HOOKS, type PushHook } from '../push/daemon-config';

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
  const latestAlerts: Record<PushHook, Map<string, Alert>> = {
    onFailure: new Map(),
    onLate: new Map(),
    notify: new Map(),
  };
  let mayBeHeld = false;
  for (const alert of alerts) {
    const origin = alert.occurredAt > since ? getAlertOrigin(alert) : null;
    if (!origin) continue;
    mayBeHeld ||= origin.hook !== 'notify' && alert.sources.includes('push');
    const alertsByName = latestAlerts[origin.hook];
    if (alert.occurredAt > (alertsByName.get(origin.name)?.occurredAt ?? 0)) {
      alertsByName.set(origin.name, alert);
    }
  }
  return PUSH_HOOKS.flatMap((hook) => {
    const graceMs = mayBeHeld && hook !== 'notify' ? HELD_DELIVERY_GRACE_MS : DELIVERY_GRACE_MS;
    return [...latestAlerts[hook]]
      .filter(([, alert]) => !alert.sources.includes('push'))
      .map(([name, alert]) => ({ alert, hook, name, overdueAt: alert.receivedAt + graceMs }));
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

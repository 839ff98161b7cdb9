import { omit } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import { useNotificationLedgerStore } from '@/store/notification-ledger-store';
import { getServer } from '@/store/servers-store';
import type { Alert } from '@/types/alert';
import type { NotificationResponse } from '@/types/notification';
import type { GateDecision } from '@/types/workflow';
import { createNotSentResult, type DecisionResult } from '@/utils/workflows/decision-result';

import { markAlertsRead } from './incident-actions';
import { syncNotifications } from './sync-notifications';
import { decideGate } from '../gates/decide-gate';

/** Enough for a cold start. An older tap may no longer be what the user wants. */
const MAX_TAP_AGE_MS = 30 * SECOND_MS;

function isDecided({ outcome }: DecisionResult): boolean {
  return outcome === 'done' || outcome === 'already_decided';
}

async function sendDecision(
  services: AppServices,
  { tappedAt }: NotificationResponse,
  alert: Alert | undefined,
  decision: GateDecision,
): Promise<DecisionResult> {
  if (alert?.type !== 'gate_pending') {
    return createNotSentResult('This gate is no longer on this phone.');
  }
  if (tappedAt === null || Math.abs(Date.now() - tappedAt) > MAX_TAP_AGE_MS) {
    return createNotSentResult(
      `Your decision on ${alert.workflowName} could not be sent in time. Decide again if it still applies.`,
    );
  }
  return decideGate(services, alert.serverId, alert, decision);
}

/** A tap that had no effect makes a sound, because the user believes that it had. */
export function showTapResult(
  services: AppServices,
  { notificationId, target }: NotificationResponse,
  result: DecisionResult,
): Promise<void> {
  return services.notifications.showNotification({
    id: `result/${notificationId}`,
    kind: isDecided(result) ? 'app_notice' : 'gate_pending',
    title: result.title,
    subtitle: target.type === 'alert' ? (getServer(target.serverId)?.name ?? null) : null,
    body: result.message,
    category: null,
    target,
    hasSound: !isDecided(result),
    pageId: null,
  });
}

/** Sends the decision at most once, and shows the result. It never queues or retries a decision. */
export async function handleGateResponse(
  services: AppServices,
  response: NotificationResponse,
  alert: Alert | undefined,
  decision: GateDecision,
): Promise<void> {
  const result = await sendDecision(services, response, alert, decision);
  await showTapResult(services, response, result);

  if (alert && isDecided(result)) markAlertsRead([alert]);
  // The tap dismissed the gate's notification. Without its signature, it returns if the gate waits.
  useNotificationLedgerStore.setState(({ signatures }) => ({
    signatures: omit(signatures, [response.notificationId]),
  }));
  await syncNotifications(services);
}

import type { Href } from 'expo-router';

import { NOTIFICATION_SNOOZE_MS } from '@/constants/notifications';
import type { AppServices } from '@/services/app-services';
import { useAlertsStore } from '@/store/alerts-store';
import { getIncidents } from '@/store/incidents-store';
import { claimResponse, useRequestedRouteStore } from '@/store/notification-responses-store';
import { flushRecords } from '@/store/persistence/records';
import type { Alert } from '@/types/alert';
import type { Incident } from '@/types/incident';
import type { NotificationResponse, NotificationTarget } from '@/types/notification';
import { getAlertDestination } from '@/utils/incidents/alert-destination';
import { isGateIncident } from '@/utils/incidents/collect-incidents';
import { findAlertGroup, groupIncidents } from '@/utils/incidents/group-incidents';
import { createNotSentResult } from '@/utils/workflows/decision-result';

import { handleGateResponse, showTapResult } from './gate-responses';
import { acknowledgeIncidents, markAlertsRead, snoozeIncidents } from './incident-actions';
import { getPagingServerIds } from './plan-input';
import { readErrorLine } from '../incidents/read-error-line';
import { ensureStoresLoaded } from '../store-loading';

function findTargetAlert(target: NotificationTarget): Alert | undefined {
  if (target.type !== 'alert') return undefined;
  return useAlertsStore.getState()[target.serverId]?.get(target.alertId);
}

function openTarget(target: NotificationTarget): void {
  const alert = findTargetAlert(target);
  const fallbackRoute: Href = target.type === 'readiness' ? '/settings/readiness' : '/';
  if (alert) markAlertsRead([alert]);
  useRequestedRouteStore.setState({ route: alert ? getAlertDestination(alert) : fallbackRoute });
}

/** An action must not reach an incident that the user had not been shown when they tapped. */
function wasShown({ state, firstAlert }: Incident, tappedAt: number): boolean {
  if (state === null || state.phase === 'acknowledged') return false;
  if (state.phase === 'due') return state.reminderAt !== null && state.reminderAt <= tappedAt;
  return firstAlert.receivedAt <= tappedAt;
}

function listTargetIncidents(target: NotificationTarget, tappedAt: number): readonly Incident[] {
  const incidents = getPagingServerIds()
    .flatMap(getIncidents)
    .filter((incident) => !isGateIncident(incident) && wasShown(incident, tappedAt));

  switch (target.type) {
    case 'alert':
      return findAlertGroup(groupIncidents(incidents, readErrorLine), target.alertId) ?? [];
    case 'summary':
      if (target.reminderAt === null) return incidents;
      return incidents.filter(({ state }) => state?.reminderAt === target.reminderAt);
    case 'readiness':
      return [];
  }
}

async function performAction(services: AppServices, response: NotificationResponse): Promise<void> {
  const { action, target, tappedAt } = response;
  if (action === 'open') return openTarget(target);
  if (action === 'approve' || action === 'reject') {
    return handleGateResponse(services, response, findTargetAlert(target), action);
  }
  if (tappedAt === null) return;

  const incidents = listTargetIncidents(target, tappedAt);
  return action === 'acknowledge'
    ? acknowledgeIncidents(services, incidents)
    : snoozeIncidents(services, incidents, NOTIFICATION_SNOOZE_MS);
}

/** Handles a tap on a notification or on one of its buttons. A repeated delivery does nothing. */
export async function handleResponse(
  services: AppServices,
  response: NotificationResponse,
): Promise<void> {
  if (!(await ensureStoresLoaded(services))) {
    if (response.action === 'open') return;
    const result = createNotSentResult('Unlock the phone and open Nightjar, then try again.');
    return showTapResult(services, response, result);
  }
  if (!claimResponse(response.id)) return;
  await performAction(services, response);
  await flushRecords();
}

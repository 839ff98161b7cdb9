import type { Href } from 'expo-router';

import type { Alert } from '@/types/alert';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import type { GateReference } from '@/types/workflow';

import { countLostNodes, type ServerState } from '../health';
import { getAlertRoute, getJobRoute, getServerRoute, getWorkflowRunRoute } from '../routes';

/** What the phone knows of one server. */
export interface WidgetSource {
  server: Server;
  /** Equal for all saved nodes of one cluster. */
  clusterKey: string;
  state: ServerState;
  jobs: ReadonlyMap<string, Job>;
  /** Open alerts that a push delivered and that no poll has seen yet. */
  pushedAlerts: Alert[];
}

/** Worst first. */
export const ITEM_KINDS = [
  'no_contact',
  'no_quorum',
  'failed',
  'workflow_failed',
  'gate',
  'node_lost',
  'stale',
  'late',
  'long',
  'running',
] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

/** One fact that a widget counts or lists. */
export interface WidgetItem {
  kind: ItemKind;
  name: string;
  /** Tells apart the items of one kind and cluster that share a name. */
  instanceKey?: string;
  /** Omitted for a job, whose route is built only if it becomes a row. */
  route?: Href;
}

function collectJobItems(jobs: ReadonlyMap<string, Job>): WidgetItem[] {
  const items: WidgetItem[] = [];
  for (const { name, status, slaBreaches, isRunning } of jobs.values()) {
    if (status === 'failed') items.push({ kind: 'failed', name });
    for (const { check } of slaBreaches) items.push({ kind: check, name });
    if (isRunning) items.push({ kind: 'running', name });
  }
  return items;
}

/** A server's job map keeps its identity until a job changes. */
const jobItemsCache = new WeakMap<ReadonlyMap<string, Job>, WidgetItem[]>();

function getJobItems(jobs: ReadonlyMap<string, Job>): WidgetItem[] {
  const items = jobItemsCache.get(jobs) ?? collectJobItems(jobs);
  jobItemsCache.set(jobs, items);
  return items;
}

function createGateItem(
  serverId: string,
  { workflowName, runKey, taskKey }: GateReference,
): WidgetItem {
  return {
    kind: 'gate',
    name: workflowName,
    instanceKey: JSON.stringify([runKey, taskKey]),
    route: getWorkflowRunRoute(serverId, workflowName, runKey),
  };
}

function createNodeItem(kind: 'no_quorum' | 'node_lost', server: Server): WidgetItem {
  return { kind, name: server.name, route: getServerRoute(server.id, 'nodes') };
}

function listAlertItems(alert: Alert, server: Server): WidgetItem[] {
  const route = getAlertRoute(alert.serverId, alert.id);
  switch (alert.type) {
    case 'run_failed':
      return [{ kind: 'failed', name: alert.jobName, route }];
    case 'sla_late':
      return [{ kind: 'late', name: alert.jobName, route }];
    case 'sla_stale':
      return [{ kind: 'stale', name: alert.jobName, route }];
    case 'sla_long':
      return [{ kind: 'long', name: alert.jobName, route }];
    case 'gate_pending':
      return [createGateItem(alert.serverId, alert)];
    case 'workflow_failed': {
      const runRoute = getWorkflowRunRoute(alert.serverId, alert.workflowName, alert.runKey);
      return [{ kind: 'workflow_failed', name: alert.workflowName, route: runRoute }];
    }
    case 'server_notice':
      return alert.notice === 'quorum_lost' ? [createNodeItem('no_quorum', server)] : [];
  }
}

function listServerItems({
  server,
  state: { connection, cluster, workflows },
}: WidgetSource): WidgetItem[] {
  const items = workflows.pendingGates.map((gate) => createGateItem(server.id, gate));
  for (const name of workflows.failedWorkflowNames) {
    items.push({ kind: 'workflow_failed', name, route: getServerRoute(server.id, 'workflows') });
  }
  if (connection.problem)
    items.push({ kind: 'no_contact', name: server.name, route: getServerRoute(server.id) });
  if (cluster?.hasQuorum === false) items.push(createNodeItem('no_quorum', server));
  else if (countLostNodes(cluster) > 0) items.push(createNodeItem('node_lost', server));
  return items;
}

/** The result can repeat an item. The pushed one comes first, because it is the newer. */
export function listWidgetItems(source: WidgetSource): WidgetItem[] {
  const pushedItems = source.pushedAlerts.flatMap((alert) => listAlertItems(alert, source.server));
  return pushedItems.concat(listServerItems(source), getJobItems(source.jobs));
}

export function getItemRoute(item: WidgetItem, serverId: string): Href {
  return item.route ?? getJobRoute(serverId, item.name);
}

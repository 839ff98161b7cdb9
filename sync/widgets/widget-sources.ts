import { getAlerts, useAlertsStore } from '@/store/alerts-store';
import { useClustersStore } from '@/store/clusters-store';
import { useConnectionsStore } from '@/store/connections-store';
import { getJobs, useJobsStore } from '@/store/jobs-store';
import { getClusterServerIds, getServerState } from '@/store/server-state';
import { useServersStore } from '@/store/servers-store';
import { isOnWidgets, useWidgetSelectionStore } from '@/store/widget-selection-store';
import { useWorkflowOverviewsStore } from '@/store/workflow-overviews-store';
import type { Alert } from '@/types/alert';
import type { Server } from '@/types/server';
import type { WidgetContent } from '@/types/widget';
import { buildWidgetContent, createNoticeContent } from '@/utils/widgets/widget-content';
import type { WidgetSource } from '@/utils/widgets/widget-items';

const SOURCE_STORES = [
  useServersStore,
  useWidgetSelectionStore,
  useConnectionsStore,
  useJobsStore,
  useClustersStore,
  useWorkflowOverviewsStore,
  useAlertsStore,
];

function readSource(server: Server): WidgetSource {
  const state = getServerState(server);
  const clusterServerIds = getClusterServerIds(server.id);
  const lastSeenAt = state.connection.lastSeenAt ?? 0;
  // A push reaches the phone even when the phone cannot reach the server.
  const isUnpolled = (alert: Alert) =>
    alert.resolvedAt === null && alert.receivedAt >= lastSeenAt && !alert.sources.includes('poll');
  const pushedAlerts = clusterServerIds.flatMap((id) => getAlerts(id).filter(isUnpolled));
  return {
    server,
    clusterKey: clusterServerIds[0] ?? server.id,
    state,
    jobs: getJobs(server.id),
    pushedAlerts,
  };
}

/** Builds the content for those of `servers` that the user has chosen. */
export function readWidgetContent(servers: Server[]): WidgetContent {
  if (servers.length === 0) return createNoticeContent('unpaired');
  return buildWidgetContent(servers.filter((server) => isOnWidgets(server.id)).map(readSource));
}

/** Calls `listener` when the content may have changed. Returns its remover. */
export function subscribeToWidgetSources(listener: () => void): () => void {
  const removers = SOURCE_STORES.map((store) => store.subscribe(() => listener()));
  return () => removers.forEach((removeListener) => removeListener());
}

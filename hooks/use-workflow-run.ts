import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { fetchWorkflowRun } from '@/services/daemon/workflow-run';
import { useWorkflowSnapshot } from '@/store/workflows-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { Server } from '@/types/server';
import type { WorkflowRunReference } from '@/types/workflow';
import { isRunFinished } from '@/utils/workflows/runs';

import { useDaemonQuery } from './use-daemon-query';

const LIVE_REFRESH_SECONDS = 2;

/** A run with its tasks, refreshed until it finishes. Its data is null if the daemon lacks the run. */
export function useWorkflowRun(server: Server, { workflowName, runKey }: WorkflowRunReference) {
  const services = useServices();
  const snapshot = useWorkflowSnapshot(server.id, workflowName);
  const polledSummary = snapshot?.runs.find((run) => run.runKey === runKey);
  const [isLive, setIsLive] = useState(true);

  const query = useDaemonQuery(server, {
    key: ['workflow-run', workflowName, runKey],
    fetchData: (client) => fetchWorkflowRun(client, { workflowName, runKey }),
    revision: `${polledSummary?.state}:${polledSummary?.pendingGates.length}`,
    refetchIntervalMs: isLive && Math.min(server.pollSeconds, LIVE_REFRESH_SECONDS) * 1000,
  });
  const fetchedSummary = query.data?.summary;
  const canChange = !fetchedSummary || !isRunFinished(fetchedSummary);
  if (canChange !== isLive) setIsLive(canChange);

  // At a long poll interval, the run list and the inbox would otherwise lag behind this screen.
  const unpolledState = fetchedSummary?.state !== polledSummary?.state && fetchedSummary?.state;
  useEffect(() => {
    if (unpolledState) void pollServer(services, server.id);
  }, [services, server.id, unpolledState]);

  const isPollNewer = (polledSummary?.updatedAt ?? -1) >= (fetchedSummary?.updatedAt ?? 0);
  return {
    query,
    summary: isPollNewer ? polledSummary : fetchedSummary,
    workflow: snapshot?.workflow,
  };
}

import { router } from 'expo-router';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { GateCard } from '@/components/gates/gate-card';
import { EmptyState } from '@/components/ui/empty-state';
import type { Server } from '@/types/server';
import type { WorkflowRun, WorkflowRunSummary } from '@/types/workflow';
import { getServerRoute } from '@/utils/routes';
import type { TaskGroup } from '@/utils/workflows/task-groups';

import { RecoverAction } from './recover-action';
import { RunStatusCard } from './run-status-card';

interface RunHeaderProps {
  server: Server;
  /** Polling can supply it before `run` is fetched. */
  summary: WorkflowRunSummary | undefined;
  /** Null if the daemon does not have the run. */
  run: WorkflowRun | null | undefined;
  groups: TaskGroup[];
}

export function RunHeader({ server, summary, run, groups }: RunHeaderProps) {
  return (
    <>
      <ConnectionBanner server={server} />
      {summary && (
        <RunStatusCard serverId={server.id} summary={summary} groups={groups}>
          {run?.isRecoverable && <RecoverAction server={server} run={run} groups={groups} />}
        </RunStatusCard>
      )}
      {summary?.pendingGates.map((gate) => (
        <GateCard key={gate.taskKey} server={server} gate={gate} />
      ))}
      {run === null && (
        <EmptyState
          icon="archive-outline"
          title="The server no longer has this run"
          message="It keeps only the latest runs of its current workflows."
          action={{
            label: 'See recent runs',
            onPress: () => router.dismissTo(getServerRoute(server.id, 'workflows')),
          }}
        />
      )}
    </>
  );
}

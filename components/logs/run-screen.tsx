import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useReferencedRun } from '@/hooks/use-referenced-run';
import { getCluster } from '@/store/clusters-store';
import type { Server } from '@/types/server';
import { findRunningPeerName } from '@/utils/jobs/run-history';
import { getJobRoute } from '@/utils/routes';
import type { RunReference } from '@/utils/runs/run-identity';

import { PeerLogNotice } from './peer-log-notice';
import { RunDetails } from './run-details';
import { RunHeadline } from './run-headline';
import { RunLog } from './run-log';

interface JobProps {
  server: Server;
  jobName: string;
}

function RunWithoutLog({ server, jobName, children }: JobProps & { children: ReactNode }) {
  return (
    <Screen
      title={jobName || 'Run'}
      subtitle={server.name}
      parentRoute={getJobRoute(server.id, jobName)}
    >
      <ScrollBody>
        <ConnectionBanner server={server} />
        {children}
      </ScrollBody>
    </Screen>
  );
}

function LatestRun(props: JobProps) {
  const [peerName] = useState(() =>
    findRunningPeerName(getCluster(props.server.id), props.jobName),
  );
  if (peerName === null) return <RunLog {...props} finishedRun={null} />;
  return (
    <RunWithoutLog {...props}>
      <PeerLogNotice {...props} peerName={peerName} run={null} />
    </RunWithoutLog>
  );
}

function FinishedRun({ reference, ...props }: JobProps & { reference: RunReference }) {
  const { server, jobName } = props;
  const { run, isLoading } = useReferencedRun(server, jobName, reference);
  if (run === null) {
    return (
      <RunWithoutLog {...props}>
        {isLoading ? (
          <LoadingState label="Loading the run…" />
        ) : (
          <EmptyState
            icon="time-outline"
            title="This run was not found"
            message="The server lists only a job’s latest runs, and this phone has no copy of this one."
            action={{
              label: 'Open the job',
              onPress: () => router.dismissTo(getJobRoute(server.id, jobName)),
            }}
          />
        )}
      </RunWithoutLog>
    );
  }
  // A pushed run does not name its log socket, so the log is read again once the daemon does.
  if (run.peerName === null) return <RunLog key={run.logSocketPath} {...props} finishedRun={run} />;
  return (
    <RunWithoutLog {...props}>
      <RunHeadline serverId={server.id} run={run} />
      <PeerLogNotice {...props} peerName={run.peerName} run={run} />
      <RunDetails {...props} run={run} />
    </RunWithoutLog>
  );
}

/** A null `reference` selects the run that is in progress, or else the last one. */
export function RunScreen({ reference, ...props }: JobProps & { reference: RunReference | null }) {
  return reference ? <FinishedRun {...props} reference={reference} /> : <LatestRun {...props} />;
}

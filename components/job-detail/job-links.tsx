import { router } from 'expo-router';

import { PeerLogNotice } from '@/components/logs/peer-log-notice';
import { useDisplayTone } from '@/components/ui/cached-data';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useNodeServer } from '@/hooks/use-node-server';
import { useCluster } from '@/store/clusters-store';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { findRunningPeerName } from '@/utils/jobs/run-history';
import { getJobRoute } from '@/utils/routes';
import { getRunRoute } from '@/utils/runs/run-route';

interface JobLinkProps {
  server: Server;
  job: Job;
}

export function LiveLogLink({ server, job }: JobLinkProps) {
  const tone = useDisplayTone('info');
  const peerName = findRunningPeerName(useCluster(server.id), job.name);
  if (peerName !== null) {
    return <PeerLogNotice server={server} jobName={job.name} peerName={peerName} run={null} />;
  }
  return (
    <RowGroup>
      <ListRow
        title="Watch live log"
        icon="terminal-outline"
        iconColor={tone}
        onPress={() => router.push(getRunRoute(server.id, job.name, null))}
      />
    </RowGroup>
  );
}

/** For a job that another node of the cluster owns. */
export function OwnerLink({ server, job }: JobLinkProps) {
  const ownerServer = useNodeServer(server, job.ownerPeerName);
  return (
    <RowGroup>
      <ListRow
        title={`Runs on ${job.ownerPeerName}`}
        subtitle={
          ownerServer
            ? `Open it on ${ownerServer.name} for its full history and actions.`
            : 'Pair that node for its full history and logs.'
        }
        icon="git-network-outline"
        onPress={ownerServer && (() => router.push(getJobRoute(ownerServer.id, job.name)))}
      />
    </RowGroup>
  );
}

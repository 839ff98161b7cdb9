import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { useNodeServer } from '@/hooks/use-node-server';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import { getRunRoute } from '@/utils/runs/run-route';

const PAIR_ACTION = { label: 'Pair a server', onPress: () => router.push('/pair/scan') };

interface PeerLogNoticeProps {
  server: Server;
  jobName: string;
  peerName: string;
  /** Null for the running instance. */
  run: Run | null;
}

/** A node serves only the logs of its own runs. */
export function PeerLogNotice({ server, jobName, peerName, run }: PeerLogNoticeProps) {
  const nodeServer = useNodeServer(server, peerName);
  const title = `The log is on ${peerName}`;
  if (!nodeServer) {
    return (
      <Banner
        tone="info"
        icon="git-network-outline"
        title={title}
        message={`Only the node that ran a job has its log. Pair ${peerName} to read it here.`}
        action={server.isDemo ? undefined : PAIR_ACTION}
      />
    );
  }

  const route = getRunRoute(nodeServer.id, jobName, run && { ...run, peerName: null });
  return (
    <Banner
      tone="info"
      icon="git-network-outline"
      title={title}
      message={`That node is saved as ${nodeServer.name}.`}
      action={{ label: `Open log on ${peerName}`, onPress: () => router.push(route) }}
    />
  );
}

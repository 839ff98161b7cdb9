import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { LoadingState } from '@/components/ui/loading-state';
import { Section } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import { useIsInContact } from '@/hooks/use-is-in-contact';
import { useLiveCluster } from '@/hooks/use-live-cluster';
import { useConnection } from '@/store/connections-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { ServerGroup } from '@/utils/nodes/cluster-groups';
import { getNodeKey, getNodeRoute } from '@/utils/nodes/node-route';
import { sortNodes } from '@/utils/nodes/node-state';

import { ClusterSummary } from './cluster-summary';
import { NodeCard } from './node-card';

function MissingCluster({ serverId }: { serverId: string }) {
  const services = useServices();
  const { lastAttemptAt } = useConnection(serverId);
  if (lastAttemptAt === null) return <LoadingState label="Loading nodes…" />;
  return (
    <Banner
      tone="warning"
      title="No nodes to show"
      message="This server has not reported its nodes yet."
      action={{ label: 'Try again', onPress: () => void pollServer(services, serverId) }}
    />
  );
}

/** Shows a cluster as the first of its saved `servers` sees it. */
export function ClusterSection({ servers }: { servers: ServerGroup }) {
  const [server] = servers;
  const cluster = useLiveCluster(server);
  const isInContact = useIsInContact(server);
  const serverNames = servers.map(({ name }) => name).join(', ');

  if (cluster === null) {
    return (
      <Section title={serverNames}>
        <MissingCluster serverId={server.id} />
      </Section>
    );
  }
  return (
    <Section title={`${serverNames} · ${cluster.isClustered ? 'Cluster' : 'Single node'}`}>
      {cluster.isClustered && <ClusterSummary cluster={cluster} isInContact={isInContact} />}
      {sortNodes(cluster.nodes).map((node) => (
        <NodeCard
          key={getNodeKey(node)}
          serverId={server.id}
          cluster={cluster}
          node={node}
          isInContact={isInContact}
          onPress={() => router.push(getNodeRoute(server.id, node))}
        />
      ))}
    </Section>
  );
}

import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { ListActivity } from '@/components/ui/list-activity';
import { LIST_PROPS } from '@/components/ui/list-props';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import { useIsInContact } from '@/hooks/use-is-in-contact';
import { useLiveCluster } from '@/hooks/use-live-cluster';
import { useNodeServer } from '@/hooks/use-node-server';
import { useJobs } from '@/store/jobs-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { Cluster, ClusterNode } from '@/types/cluster';
import type { Server } from '@/types/server';
import { listNodeJobs, type NodeJobEntry, sortNodeJobs } from '@/utils/nodes/node-jobs';
import { findNode } from '@/utils/nodes/node-route';
import { getNodeName, getNodeStatus, hasCurrentFigures } from '@/utils/nodes/node-state';
import { getServerRoute } from '@/utils/routes';

import { LoadHistorySection } from './load-history';
import { NodeCard } from './node-card';
import { NodeJobRow } from './node-job-row';

function JobListNotice({ node, entries }: { node: ClusterNode; entries: NodeJobEntry[] | null }) {
  if (entries === null) {
    const message = 'This server does not know the jobs of that node. Pair it to see them.';
    return <Banner tone="warning" icon="eye-off" title="Partial view" message={message} />;
  }
  if (node.isJobListTruncated && !node.isSelf) {
    const message =
      'That node has more jobs than it shares with its cluster. Pair it to see them all.';
    return <Banner tone="warning" icon="eye-off" title="Partial view" message={message} />;
  }
  if (entries.length > 0) return null;
  return (
    <Banner tone="muted" title="No jobs" message="Add one to this node’s config to see it here." />
  );
}

interface NodeDetailsProps {
  server: Server;
  cluster: Cluster;
  node: ClusterNode;
}

function NodeDetails({ server, cluster, node }: NodeDetailsProps) {
  const services = useServices();
  const isInContact = useIsInContact(server);
  const nodeServer = useNodeServer(server, node.isSelf ? null : getNodeName(node)) ?? server;
  const entries = listNodeJobs(node, useJobs(server.id));
  const isStale = !hasCurrentFigures(getNodeStatus(node, isInContact));

  return (
    <ListActivity>
      <FlashList
        {...LIST_PROPS}
        data={sortNodeJobs(entries ?? [])}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => (
          <NodeJobRow serverId={nodeServer.id} entry={item} isStale={isStale} />
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-2 pt-1">
            <ConnectionBanner server={server} />
            <NodeCard
              serverId={server.id}
              cluster={cluster}
              node={node}
              isInContact={isInContact}
            />
            <LoadHistorySection server={server} node={node} />
            <Section title={isStale ? 'Jobs, as last reported' : 'Jobs on this node'}>
              <JobListNotice node={node} entries={entries} />
            </Section>
          </View>
        }
        refreshControl={<PullToRefresh onRefresh={() => pollServer(services, server.id)} />}
      />
    </ListActivity>
  );
}

export function NodeScreen({ server, nodeKey }: { server: Server; nodeKey: string }) {
  const cluster = useLiveCluster(server);
  const node = findNode(cluster, nodeKey);
  const nodesRoute = getServerRoute(server.id, 'nodes');
  return (
    <Screen
      title={node ? getNodeName(node) : 'Node'}
      subtitle={server.name}
      parentRoute={nodesRoute}
    >
      {cluster && node ? (
        <NodeDetails server={server} cluster={cluster} node={node} />
      ) : (
        <EmptyState
          icon="git-network-outline"
          title="This node is not in the cluster"
          message="It may have been removed from the config."
          action={{ label: 'Show all nodes', onPress: () => router.dismissTo(nodesRoute) }}
        />
      )}
    </Screen>
  );
}

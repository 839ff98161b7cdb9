import { ChartCard } from '@/components/charts/chart-card';
import { EmptyChartCard } from '@/components/charts/empty-chart-card';
import { CachedDataProvider } from '@/components/server/cached-data-provider';
import { ConfigSnippet } from '@/components/ui/config-snippet';
import { QueryContent } from '@/components/ui/query-content';
import { Section } from '@/components/ui/section';
import { SECOND_MS } from '@/constants/time';
import { useDaemonQuery } from '@/hooks/use-daemon-query';
import { useIsInContact } from '@/hooks/use-is-in-contact';
import { useNodeServer } from '@/hooks/use-node-server';
import { fetchLoadHistory } from '@/services/daemon/resources';
import type { ClusterNode } from '@/types/cluster';
import type { LoadHistory } from '@/types/resources';
import type { Server } from '@/types/server';
import { buildLoadCharts } from '@/utils/charts/sample-charts';
import { getNodeName } from '@/utils/nodes/node-state';

/** The daemon's default sampling interval. */
const REFETCH_INTERVAL_MS = 5 * SECOND_MS;

function LoadCharts({ history, isLive }: { history: LoadHistory; isLive: boolean }) {
  if (!history.isEnabled) {
    return (
      <EmptyChartCard
        title="Load history is off"
        message="To turn it on, add this to the node’s config."
      >
        <ConfigSnippet text={'web:\n  nodeHistory: true'} />
      </EmptyChartCard>
    );
  }
  if (history.samples.length === 0) {
    return (
      <EmptyChartCard title="No samples yet" message="The first ones arrive in a few seconds." />
    );
  }
  return buildLoadCharts(history, isLive).map((chart) => (
    <ChartCard key={chart.title} chart={chart} />
  ));
}

function ServerLoadHistory({ server }: { server: Server }) {
  const query = useDaemonQuery(server, {
    key: ['load-history'],
    fetchData: fetchLoadHistory,
    refetchIntervalMs: REFETCH_INTERVAL_MS,
    isPersisted: false,
  });
  const isLive = useIsInContact(server) && !query.isError && query.isFetchedAfterMount;
  return (
    <QueryContent query={query} subject="the node’s history">
      {(history) => <LoadCharts history={history} isLive={isLive} />}
    </QueryContent>
  );
}

/** A node serves only its own history, so a peer has charts only if it is also a saved server. */
export function LoadHistorySection({ server, node }: { server: Server; node: ClusterNode }) {
  const nodeName = getNodeName(node);
  const nodeServer = useNodeServer(server, node.isSelf ? null : nodeName);
  return (
    <Section title="Load history">
      {nodeServer ? (
        <CachedDataProvider server={nodeServer}>
          <ServerLoadHistory server={nodeServer} />
        </CachedDataProvider>
      ) : (
        <EmptyChartCard
          title={`The history is on ${nodeName}`}
          message="Each node keeps its own. Pair that node to chart it here."
        />
      )}
    </Section>
  );
}

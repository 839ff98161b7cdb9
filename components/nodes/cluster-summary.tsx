import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import type { Cluster } from '@/types/cluster';
import { describeMembership, hasCurrentFigures, listConflicts } from '@/utils/nodes/node-state';

interface ClusterSummaryProps {
  cluster: Cluster;
  isInContact: boolean;
}

function getQuorumAppearance({ cluster, isInContact }: ClusterSummaryProps) {
  if (!cluster.hasQuorum) {
    return { tone: 'danger', title: 'No quorum: jobs that need a leader are not running' } as const;
  }
  if (!isInContact) return { tone: 'muted', title: 'Quorum unknown' } as const;
  return cluster.nodes.every((node) => hasCurrentFigures(node.state))
    ? ({ tone: cluster.isPartialView ? 'warning' : 'success', title: 'Quorum held' } as const)
    : ({ tone: 'warning', title: 'Quorum held, but not by every node' } as const);
}

export function ClusterSummary({ cluster, isInContact }: ClusterSummaryProps) {
  const conflicts = listConflicts(cluster);
  return (
    <View testID="cluster-summary" className="gap-2">
      {conflicts.length > 0 && (
        <Banner tone="danger" title="Nodes are in conflict" message={conflicts.join(' ')} />
      )}
      <Banner
        {...getQuorumAppearance({ cluster, isInContact })}
        message={describeMembership(cluster, isInContact)}
      />
    </View>
  );
}

import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { BadgedRow } from '@/components/ui/badged-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RelativeTime, ToggleableTime } from '@/components/ui/relative-time';
import { type StatusAppearance, StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { useJobs } from '@/store/jobs-store';
import type { Cluster, ClusterNode } from '@/types/cluster';
import { describeNodeJobs, listNodeJobs } from '@/utils/nodes/node-jobs';
import {
  getNodeName,
  getNodeStatus,
  hasCurrentFigures,
  type NodeStatus,
} from '@/utils/nodes/node-state';

import { LoadMeters } from './load-meters';

const STATUS_APPEARANCES: Record<NodeStatus, StatusAppearance> = {
  online: { label: 'Online', icon: 'checkmark-circle', tone: 'success' },
  conflicting: { label: 'In conflict', icon: 'git-compare', tone: 'warning' },
  lost: { label: 'Lost', icon: 'close-circle', tone: 'danger' },
  never_seen: { label: 'Never seen', icon: 'eye-off', tone: 'warning' },
  unknown: { label: 'Unknown', icon: 'help-circle', tone: 'warning' },
  out_of_contact: { label: 'No contact', icon: 'cloud-offline', tone: 'muted' },
};

interface NodeCardProps {
  serverId: string;
  cluster: Cluster;
  node: ClusterNode;
  isInContact: boolean;
  onPress?: () => void;
}

function describeRole(cluster: Cluster, node: ClusterNode): string {
  if (!cluster.isClustered || node.name === null) return '';
  const isLeader = node.name === cluster.leaderName;
  return compact([isLeader && 'Leader', node.isSelf ? 'Paired node' : node.host]).join(' · ');
}

function NodeMetrics({ serverId, node, isInContact, onPress }: NodeCardProps) {
  const jobs = useJobs(serverId);
  const isStale = !hasCurrentFigures(getNodeStatus(node, isInContact));
  // A pressable card must contain no other control.
  const HeartbeatTime = onPress ? RelativeTime : ToggleableTime;
  return (
    <>
      {isStale && (
        <Text variant="detail" color="warning">
          Out of date: these are its last known figures
        </Text>
      )}
      <LoadMeters load={node.load} isStale={isStale} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="detail" color={isStale ? 'muted' : 'foreground'} className="max-w-full">
          {describeNodeJobs(node, listNodeJobs(node, jobs))}
        </Text>
        {node.lastHeartbeatAt !== null && (
          <HeartbeatTime
            variant="footnote"
            prefix="Heartbeat "
            timestamp={node.lastHeartbeatAt}
            serverId={serverId}
          />
        )}
      </View>
    </>
  );
}

export function NodeCard(props: NodeCardProps) {
  const { cluster, node, isInContact, onPress } = props;
  const role = describeRole(cluster, node);
  return (
    <Card testID="node-card" className="gap-3" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <BadgedRow
          badge={<StatusBadge {...STATUS_APPEARANCES[getNodeStatus(node, isInContact)]} />}
        >
          <Text variant="label" numberOfLines={2}>
            {getNodeName(node)}
          </Text>
          {role !== '' && (
            <Text variant="footnote" color="muted" numberOfLines={2}>
              {role}
            </Text>
          )}
        </BadgedRow>
        {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
      </View>
      {node.state === 'never_seen' ? (
        <Text variant="detail" color="muted">
          {`It has never answered ${cluster.selfName}. Check its address, its certificate and that it is running.`}
        </Text>
      ) : (
        <NodeMetrics {...props} />
      )}
    </Card>
  );
}

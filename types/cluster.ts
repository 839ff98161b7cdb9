import type { Run } from './run';

export interface NodeLoad {
  cpuPercent: number;
  cpuCount: number | null;
  memoryPercent: number;
  memoryUsedBytes: number | null;
  memoryTotalBytes: number | null;
}

export interface NodeJob {
  name: string;
  isRunning: boolean;
  lastRun: Run | null;
}

export interface ClusterNode {
  /** Null for a peer that was never seen. */
  name: string | null;
  /** The peer's gossip address. Null for the paired node. */
  host: string | null;
  isSelf: boolean;
  state: 'online' | 'conflicting' | 'lost' | 'never_seen' | 'unknown';
  /** Epoch milliseconds on the daemon's clock. */
  lastHeartbeatAt: number | null;
  load: NodeLoad | null;
  /** Null if the daemon does not report this node's jobs. */
  jobs: NodeJob[] | null;
  isJobListTruncated: boolean;
}

/** The paired node's view of its cluster. A standalone daemon has one node. */
export interface Cluster {
  isClustered: boolean;
  selfName: string;
  leaderName: string | null;
  hasQuorum: boolean;
  quorumSize: number | null;
  conflicts: ('node_name' | 'cluster_size' | 'policy')[];
  /** True if runs on some nodes are invisible: `/fleet` is off or truncated. */
  isPartialView: boolean;
  nodes: ClusterNode[];
}

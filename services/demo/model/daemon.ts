import type { JobModel, RunRecord } from './job';
import type { WorkflowModel } from './workflow';

export interface PeerModel {
  name: string;
  state: 'online' | 'lost' | 'never_seen';
  /** The last heartbeat of a lost peer. */
  lostAt?: number;
  /** Returns the job's latest runs on this peer, oldest first. */
  listRuns(job: JobModel, now: number): RunRecord[];
}

export interface ClusterModel {
  leaderName: string;
  peers: PeerModel[];
  /** False turns `/fleet` off, as on a cluster with a lease backend. */
  hasFleet: boolean;
  isTruncated: boolean;
  conflictNames: string[];
}

/**
 * The state behind a simulated daemon. Times are epoch milliseconds and may lie in the future:
 * the routes reveal only what has happened by the time of the request.
 */
export interface DaemonModel {
  nodeName: string;
  /** Adds run IDs, triggers and log sockets, which the stock daemon lacks. */
  hasExtras: boolean;
  hasStateStore: boolean;
  pairLinkBase?: string;
  sealableSuites?: string[];
  jobs: ReadonlyMap<string, JobModel>;
  workflows: ReadonlyMap<string, WorkflowModel>;
  cluster: ClusterModel | null;
  getTime(): number;
}

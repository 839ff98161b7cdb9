import type { Credential, DaemonRequest, Reply, Route, Scope } from '@/services/demo/api/router';
import type { ClusterModel, DaemonModel, PeerModel } from '@/services/demo/model/daemon';
import type { JobDefinition, JobModel, RunOutcome, RunRecord } from '@/services/demo/model/job';
import type { LogLine } from '@/services/demo/model/log';
import type { WorkflowModel, WorkflowRunRecord } from '@/services/demo/model/workflow';

import type { EventHub } from './events';

/** A plain string is a stdout line. */
export type LineInput = string | Omit<LogLine, 'at'>;

export interface RunResult {
  /** Defaults to 0. A timeout is -100, and signal N is -N. */
  exitCode?: number;
  /** Defaults to the outcome that `exitCode` implies. */
  outcome?: RunOutcome;
  failReason?: string;
  lines?: LineInput[];
}

export interface FakeJobDefinition extends JobDefinition {
  /** The `Forbid` policy: starting a running job answers 200 and starts nothing. */
  forbidsConcurrency?: boolean;
  /** Ends a run that is started over HTTP at once. Without it, the run awaits `finishRun`. */
  startResult?: RunResult;
  /** Scripts the whole of a run that is started over HTTP. */
  simulateRun?(startedAt: number): RunRecord;
}

export interface FakeJob extends FakeJobDefinition, JobModel {
  /** Ordered by start time. */
  runs: RunRecord[];
}

export interface FakeWorkflow extends WorkflowModel {
  runs: WorkflowRunRecord[];
}

export interface FakePeer extends PeerModel {
  lastRuns: Map<string, RunRecord>;
}

interface PairedDevice {
  deviceId: string;
  name: string;
  /** Base64 X25519 key. */
  publicKey: string;
  /** Base64 Ed25519 key. */
  signingKey: string;
}

export interface FakeCredential extends Credential {
  /** Set on a token that was issued for a pairing code. */
  device?: PairedDevice;
}

export interface FakeState extends DaemonModel {
  name: string;
  jobs: Map<string, FakeJob>;
  workflows: Map<string, FakeWorkflow>;
  cluster: (Omit<ClusterModel, 'peers'> & { peers: FakePeer[] }) | null;
  credentialsByToken: Map<string, FakeCredential>;
  pairingCodes: Map<string, 'unused' | 'used'>;
  usedNonces: Set<string>;
  events: EventHub;
  advanceTime(): number;
}

export interface FakeRequest extends DaemonRequest {
  daemon: FakeState;
  credential: FakeCredential;
  /** The parsed JSON body, or an empty object if there is none. */
  body: unknown;
}

export interface FakeRoute extends Route<FakeRequest, Reply | Promise<Reply>> {
  /** Defaults to `view`, which every token has. `public` needs no token. */
  scope?: Scope | 'public';
}

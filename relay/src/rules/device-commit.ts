import { type Admission, admitAlert, type CollapseWindow } from './admission';
import type { Device } from './device';
import { type FlapBudget, getBudgetKey } from './flap-budget';
import type { QuotaSettings } from './quota';
import type { Delivery } from '../../../protocol/device-api';
import type { Envelope } from '../../../protocol/envelope';

/** Past this many, only an alert that spends quota opens a window. That bounds a device's state. */
const MAX_COLLAPSE_WINDOW_COUNT = 1000;

export interface PostedAlert {
  handleDigest: string;
  envelope: Envelope;
}

export type PostOutcome = Admission['outcome'] | 'quota-exhausted' | 'unknown-handle';

export interface StoredAlert extends Delivery {
  /** 0 unless the alert is held. */
  releaseAt: number;
  isEvent: boolean;
}

/** Everything that admission reads for one device, as of `device.version`. */
export interface IntakeState {
  device: Device;
  /** Keyed by the handle's digest. */
  handleIds: Map<string, string>;
  collapseWindows: Map<string, CollapseWindow>;
  flapBudgets: Map<string, FlapBudget>;
  /** Acknowledgements do not change the version, so the backlog can be shorter than this. */
  backlogUpperBound: number;
}

/** The changes that a batch makes to one device. */
export interface DeviceCommit {
  baseState: IntakeState;
  device: Device;
  alerts: StoredAlert[];
  collapseWindows: Map<string, CollapseWindow>;
  flapBudgets: Map<string, FlapBudget>;
  outcomes: Map<PostedAlert, PostOutcome>;
}

function addToCommit(
  commit: DeviceCommit,
  { handleDigest, envelope }: PostedAlert,
  now: number,
  settings: QuotaSettings,
): PostOutcome {
  const { baseState, collapseWindows, flapBudgets } = commit;
  const handleId = baseState.handleIds.get(handleDigest);
  if (handleId === undefined) return 'unknown-handle';

  const { collapseId, flapId, suite, ciphertext, event: isEvent } = envelope;
  const alert = { handleId, flapId, isEvent };
  const budgetKey = getBudgetKey(alert);
  const state = {
    device: commit.device,
    collapseWindow: collapseWindows.get(collapseId) ?? baseState.collapseWindows.get(collapseId),
    flapBudget: flapBudgets.get(budgetKey) ?? baseState.flapBudgets.get(budgetKey),
  };
  const admission = admitAlert(state, alert, now, settings);
  if (admission === null) return 'quota-exhausted';

  const { outcome, device, collapseWindow, flapBudget } = admission;
  const canOpenWindow =
    device.meteredCount !== commit.device.meteredCount ||
    baseState.collapseWindows.size + collapseWindows.size < MAX_COLLAPSE_WINDOW_COUNT;
  commit.device = device;
  if (collapseWindow && canOpenWindow) collapseWindows.set(collapseId, collapseWindow);
  if (flapBudget) flapBudgets.set(budgetKey, flapBudget);
  commit.alerts.push({
    id: String(device.lastAlertId),
    handleId,
    suite,
    ciphertext,
    acceptedAt: now,
    releaseAt: outcome === 'held' ? device.heldUntil : 0,
    isEvent,
  });
  return outcome;
}

/** Admits one device's posts in order. Does not modify `baseState`. */
export function planCommit(
  baseState: IntakeState,
  posts: PostedAlert[],
  now: number,
  settings: QuotaSettings,
): DeviceCommit {
  const commit: DeviceCommit = {
    baseState,
    device: { ...baseState.device, version: baseState.device.version + 1 },
    alerts: [],
    collapseWindows: new Map(),
    flapBudgets: new Map(),
    outcomes: new Map(),
  };
  for (const post of posts) commit.outcomes.set(post, addToCommit(commit, post, now, settings));
  return commit;
}

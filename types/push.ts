import type { ConnectionProblem } from './connection';

/**
 * `pending`: the phone has not registered yet. `revoked`: the daemon no longer lists it.
 * `key_mismatch`: the daemon stored a key other than the one that the phone sent.
 */
type RegistrationState =
  'pending' | 'registered' | 'revoked' | 'key_mismatch' | 'not_configured' | 'scope_missing';

/** `not_relayed`: the daemon could not hand the alert to the relay. */
export type TestAlertResult =
  | { outcome: 'received'; sentAt: number; roundTripMs: number; pairLinkBase: string | null }
  | { outcome: 'not_sent'; problem: ConnectionProblem }
  | { outcome: 'not_relayed' | 'not_received' };

/** This phone's entry in one daemon's device registry. */
export interface PushRegistration {
  state: RegistrationState;
  /** The entry as last confirmed. Servers that share a registry have the same `id`. */
  device: { id: string; suite: string; fingerprint: string } | null;
  /** Why the latest check could not confirm `state`, or null if it did. */
  checkProblem: ConnectionProblem | null;
  /** Events after this time should have a push. Epoch milliseconds on the daemon's clock. */
  pushExpectedSince: number;
  lastTest: TestAlertResult | null;
}

/** `failed` lasts from a failed attempt until the next successful one. */
export type SocketState = 'closed' | 'open' | 'failed';

export type PhonePlatform = 'ios' | 'android';

/** The OS settings that delay background work. */
export interface BackgroundLimits {
  /** Low Power Mode on iOS, or Battery Saver on Android. */
  isPowerSaving: boolean;
  /** Android's per-app battery optimization. Always false on iOS. */
  isBatteryOptimized: boolean;
}

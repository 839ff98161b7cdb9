type FixAction =
  | 'request_permission'
  | 'open_app_settings'
  | 'open_battery_settings'
  | 'open_relay_settings'
  | 'open_paywall';

export type ServerFixAction =
  | 'open_server_settings'
  | 'enable_push'
  | 'register_again'
  | 'pair_again'
  | 'confirm_hooks'
  | 'send_test';

export type ReadinessFix = { label: string } & (
  { action: FixAction } | { action: ServerFixAction; serverId: string }
);

/** `failed`: alerts do not arrive. `warning`: they can arrive late. */
export type CheckStatus = 'failed' | 'warning' | 'unknown' | 'passed';

/** One step between a failing job and a notification. */
export interface ReadinessCheck {
  id: string;
  status: CheckStatus;
  title: string;
  detail: string;
  fix?: ReadinessFix;
  /** YAML to add to the daemon's config. */
  configLines?: string;
}

export type CheckResult = Omit<ReadinessCheck, 'id'>;

export function getWorstStatus(checks: readonly ReadinessCheck[]): CheckStatus {
  const statuses = ['failed', 'warning', 'unknown'] as const;
  return statuses.find((status) => checks.some((check) => check.status === status)) ?? 'passed';
}

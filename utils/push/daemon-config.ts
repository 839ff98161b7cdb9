import { RELAY_PATHS } from '@/protocol/constants';

/** The sections of the daemon's config that can send a push. */
export const PUSH_HOOKS = ['onFailure', 'notify', 'onLate'] as const;

export type PushHook = (typeof PUSH_HOOKS)[number];

const REPORT_LINES = ['report:', '  push:', '    enabled: true'];

function nestLines(key: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [`${key}:`, ...lines.map((line) => `  ${line}`)];
}

const HOOK_LINES: Record<PushHook, string[]> = {
  onFailure: nestLines('defaults', nestLines('onFailure', REPORT_LINES)),
  notify: nestLines('notify', REPORT_LINES),
  // Under `defaults`, this hook stops the daemon from starting if any job has no `sla`.
  onLate: nestLines('In each job with an sla', nestLines('onLate', REPORT_LINES)).map(
    (line) => `# ${line}`,
  ),
};

/** The YAML that points a daemon at the relay. */
export function formatRelayConfig(relayUrl: string): string {
  return nestLines('push', nestLines('relay', [`url: ${relayUrl}${RELAY_PATHS.alerts}`])).join(
    '\n',
  );
}

/** The YAML that turns push on for `hooks`. */
export function formatHookConfig(hooks: readonly PushHook[]): string {
  return PUSH_HOOKS.flatMap((hook) => (hooks.includes(hook) ? HOOK_LINES[hook] : [])).join('\n');
}

export function formatPushConfig(relayUrl: string): string {
  return `${formatRelayConfig(relayUrl)}\n${formatHookConfig(PUSH_HOOKS)}`;
}

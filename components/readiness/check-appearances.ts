import type { StatusAppearance } from '@/components/ui/status-badge';
import type { CheckStatus } from '@/utils/readiness/check';

export const CHECK_APPEARANCES: Record<CheckStatus, StatusAppearance> = {
  passed: { label: 'Working', icon: 'checkmark-circle', tone: 'success' },
  unknown: { label: 'Not confirmed', icon: 'help-circle', tone: 'info' },
  warning: { label: 'Warning', icon: 'warning', tone: 'warning' },
  failed: { label: 'Broken', icon: 'close-circle', tone: 'danger' },
};

/** The answer to "Will I be woken?", by the worst status among the checks. */
export const VERDICTS: Record<CheckStatus, { title: string; message: string }> = {
  passed: {
    title: 'Yes, alerts get through',
    message: 'Every step from your servers to this phone works.',
  },
  unknown: {
    title: 'Probably',
    message: 'Nothing looks broken, but not every step is confirmed yet.',
  },
  warning: { title: 'Not right away', message: 'Some alerts can wait. The checks below say why.' },
  failed: { title: 'You may not be woken', message: 'A check failed. Its fix is below.' },
};

import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { StatusAppearance } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { STALL_TIMEOUT_MS } from '@/constants/log-limits';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import type { LogStatus } from '@/sync/logs/log-session';
import { formatDuration } from '@/utils/format';

/** `kept` and `pushed` describe a copy from the phone's storage. */
export type LogViewerStatus = LogStatus | 'kept' | 'pushed';

const STATUS_APPEARANCES: Record<LogViewerStatus | 'paused', StatusAppearance> = {
  connecting: { label: 'Connecting…', icon: 'sync', tone: 'muted' },
  live: { label: 'Live', icon: 'radio-button-on', tone: 'info' },
  paused: { label: 'Log paused', icon: 'pause-circle', tone: 'muted' },
  idle: { label: 'Waiting for output', icon: 'ellipsis-horizontal', tone: 'muted' },
  reconnecting: { label: 'Reconnecting…', icon: 'sync', tone: 'warning' },
  stalled: {
    label: `Stalled: nothing for ${formatDuration(STALL_TIMEOUT_MS)}. Reconnecting…`,
    icon: 'warning',
    tone: 'warning',
  },
  failed: { label: 'Could not load the rest of this log', icon: 'warning', tone: 'danger' },
  complete: { label: 'Finished', icon: 'document-text-outline', tone: 'muted' },
  replaced: {
    label: 'A newer run replaced the rest of this log',
    icon: 'warning',
    tone: 'warning',
  },
  kept: { label: 'Kept on this phone', icon: 'phone-portrait-outline', tone: 'muted' },
  pushed: { label: 'Kept from the alert', icon: 'notifications-outline', tone: 'muted' },
};

export function LogStatusBar({ status }: { status: LogViewerStatus | 'paused' }) {
  const { label, icon, tone } = STATUS_APPEARANCES[status];
  return (
    <View className="flex-row items-center gap-1.5 border-b border-line px-3 py-2">
      <Icon name={icon} size={14} color={tone} />
      <Text
        testID="log-status"
        aria-live="polite"
        variant="footnoteStrong"
        color={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="flex-1"
      >
        {label}
      </Text>
      {status !== 'pushed' && (
        <Text
          aria-hidden
          variant="footnote"
          color="muted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="border-l-[3px] border-danger pl-1.5"
        >
          stderr
        </Text>
      )}
    </View>
  );
}

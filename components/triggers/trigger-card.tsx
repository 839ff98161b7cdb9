import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Trigger, TriggerKind } from '@/types/trigger';

const APPEARANCES: Record<TriggerKind, { label: string; icon: IconName }> = {
  schedule: { label: 'Schedule', icon: 'time-outline' },
  manual: { label: 'Manual start', icon: 'hand-left-outline' },
  manual_or_api: { label: 'Manual or API start', icon: 'hand-left-outline' },
  api: { label: 'API call', icon: 'code-slash-outline' },
  retry: { label: 'Retry', icon: 'refresh-outline' },
  dependency: { label: 'Dependency', icon: 'git-merge-outline' },
  catch_up: { label: 'Catch-up', icon: 'play-forward-outline' },
  startup: { label: 'Scheduler start-up', icon: 'power-outline' },
  backfill: { label: 'Backfill', icon: 'play-back-outline' },
  recovery: { label: 'Recovery', icon: 'medkit-outline' },
  unknown: { label: 'Unknown', icon: 'help-circle-outline' },
};

/** A null `trigger` shows the loading state. */
export function TriggerCard({ trigger }: { trigger: Trigger | null }) {
  const hasBasis = trigger !== null && (trigger.isReported || trigger.kind !== 'unknown');
  return (
    <Card testID="trigger-card" className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="detailStrong" color="muted">
          Why did this run?
        </Text>
        {hasBasis && (
          <Text variant="footnote" color="muted">
            {trigger.isReported ? 'Reported by the server' : 'Inferred'}
          </Text>
        )}
      </View>
      {trigger && (
        <View className="flex-row items-center gap-2">
          <Icon name={APPEARANCES[trigger.kind].icon} size={18} color="link" />
          <Text variant="label" className="flex-1">
            {APPEARANCES[trigger.kind].label}
          </Text>
        </View>
      )}
      <Text variant="detail" color="muted">
        {trigger?.source ?? 'Checking the server’s records…'}
      </Text>
    </Card>
  );
}

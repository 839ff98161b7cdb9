import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfigSnippet } from '@/components/ui/config-snippet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useReadinessFix } from '@/hooks/use-readiness-fix';
import type { ReadinessCheck } from '@/utils/readiness/check';

import { CHECK_APPEARANCES } from './check-appearances';

export function CheckRow({ check }: { check: ReadinessCheck }) {
  const { id, status, title, detail, fix, configLines } = check;
  const { label, icon, tone } = CHECK_APPEARANCES[status];
  const fixAction = useReadinessFix();

  return (
    <View testID={`check-${id}`} className="gap-3 border-t border-line px-4 py-3">
      <View className="flex-row gap-3">
        <View accessible role="img" aria-label={label}>
          <Icon name={icon} color={tone} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text aria-live="polite" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        </View>
      </View>
      {configLines !== undefined && <ConfigSnippet text={configLines} />}
      {fix && (
        <Button
          label={fix.label}
          variant={status === 'failed' ? 'primary' : 'secondary'}
          isLoading={fixAction.isPending}
          onPress={() => fixAction.run(fix)}
        />
      )}
    </View>
  );
}

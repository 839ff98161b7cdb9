import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { IncidentGroup } from '@/types/incident';
import { formatCount } from '@/utils/format';

import { IncidentSheet, useStatusAction } from './incident-sheet';

export function IncidentControls({ group }: { group: IncidentGroup }) {
  const statusAction = useStatusAction(group);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button {...statusAction} variant="secondary" className="grow" />
        <Button
          label="Snooze"
          icon="alarm-outline"
          variant="secondary"
          className="grow"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {group.length > 1 && (
        <Text variant="footnote" color="muted" className="text-center">
          {`Applies to the ${formatCount(group.length, 'job')} that failed together.`}
        </Text>
      )}
      <IncidentSheet
        group={group}
        title="Snooze"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

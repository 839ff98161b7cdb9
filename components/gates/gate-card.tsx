import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { RelativeTime, ToggleableTime } from '@/components/ui/relative-time';
import { Text } from '@/components/ui/text';
import { useClockValue } from '@/hooks/use-now';
import { useWorkflowSnapshot } from '@/store/workflows-store';
import type { Server } from '@/types/server';
import type { PendingGate } from '@/types/workflow';
import { formatNameList } from '@/utils/workflows/names';
import { listReleasedTaskIds } from '@/utils/workflows/task-order';

import { GateActions } from './gate-actions';

function GateExpiry({ serverId, expiresAt }: { serverId: string; expiresAt: number }) {
  const hasExpired = useClockValue((now) => now >= expiresAt, serverId);
  return (
    <View className="-my-3 items-start">
      <ToggleableTime
        variant="detailStrong"
        color="warning"
        prefix={hasExpired ? 'Expired ' : 'Expires '}
        timestamp={expiresAt}
        serverId={serverId}
      />
    </View>
  );
}

export function GateCard({ server, gate }: { server: Server; gate: PendingGate }) {
  const tasks = useWorkflowSnapshot(server.id, gate.workflowName)?.workflow.tasks ?? [];
  const releasedTaskIds = listReleasedTaskIds(tasks, gate.taskKey);

  return (
    <Card testID="gate-card" className="gap-3 border border-warning/40">
      <View className="flex-row items-center gap-3">
        <IconTile icon="hand-left" tone="warning" />
        <View className="flex-1">
          <Text variant="bodyStrong">{gate.taskKey}</Text>
          <RelativeTime prefix="Asked " timestamp={gate.waitingSince} serverId={server.id} />
        </View>
      </View>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {gate.prompt || `Let ${gate.workflowName} continue?`}
        </Text>
        {releasedTaskIds.length > 0 && (
          <Text color="muted">{`Runs if approved: ${formatNameList(releasedTaskIds)}`}</Text>
        )}
      </View>
      {gate.expiresAt !== null && <GateExpiry serverId={server.id} expiresAt={gate.expiresAt} />}
      <GateActions server={server} gate={gate} />
    </Card>
  );
}

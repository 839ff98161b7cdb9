import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { RelativeTime } from '@/components/ui/relative-time';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import type { WorkflowRunSummary } from '@/types/workflow';
import { getWorkflowRunRoute } from '@/utils/routes';
import { describeRunKind, describeRunProgress } from '@/utils/workflows/run-list';

import { WORKFLOW_STATE_APPEARANCES } from './workflow-appearances';

export function WorkflowRunRow({ serverId, run }: { serverId: string; run: WorkflowRunSummary }) {
  return (
    <Card
      testID="workflow-run-row"
      className="mb-2 gap-1 py-3"
      onPress={() => router.push(getWorkflowRunRoute(serverId, run.workflowName, run.runKey))}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="label" numberOfLines={2} className="min-w-[40%] flex-1">
          {run.workflowName}
        </Text>
        <StatusBadge {...WORKFLOW_STATE_APPEARANCES[run.state]} />
      </View>
      <Text variant="detail" numberOfLines={2}>
        {describeRunProgress(run)}
      </Text>
      <RelativeTime
        variant="footnote"
        timestamp={run.startedAt}
        serverId={serverId}
        prefix={`${describeRunKind(run)} · `}
      />
    </Card>
  );
}

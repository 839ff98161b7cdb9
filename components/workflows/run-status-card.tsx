import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDisplayTone, useIsDataCached } from '@/components/ui/cached-data';
import { Card } from '@/components/ui/card';
import { ToggleableTime } from '@/components/ui/relative-time';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import type { WorkflowRunSummary } from '@/types/workflow';
import { formatNameList } from '@/utils/workflows/names';
import { describeRunProgress } from '@/utils/workflows/run-list';
import type { TaskGroup } from '@/utils/workflows/task-groups';
import { isTaskFailed } from '@/utils/workflows/task-state';

import { WORKFLOW_STATE_APPEARANCES } from './workflow-appearances';

const BAR_TONES = ['success', 'danger', 'warning', 'info', 'muted'] as const;

/** The share of tasks in each tone. The task list gives the same facts in words. */
function TaskBar({ groups }: { groups: TaskGroup[] }) {
  const isCached = useIsDataCached();
  const tones = groups
    .flatMap(({ state, instances }) => (instances.length > 0 ? instances : { state }))
    .map(({ state }) => WORKFLOW_STATE_APPEARANCES[state].tone);
  return (
    <View aria-hidden className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full">
      {BAR_TONES.filter((tone) => tones.includes(tone)).map((barTone) => (
        <View
          key={barTone}
          className="min-w-1.5"
          style={{
            flex: tones.filter((tone) => tone === barTone).length,
            backgroundColor:
              COLORS[barTone === 'muted' ? 'control' : getDisplayTone(barTone, isCached)],
          }}
        />
      ))}
    </View>
  );
}

interface RunStatusCardProps {
  serverId: string;
  summary: WorkflowRunSummary;
  groups: TaskGroup[];
  children?: ReactNode;
}

export function RunStatusCard({ serverId, summary, groups, children }: RunStatusCardProps) {
  const failedIds = groups.filter(({ state }) => isTaskFailed(state)).map(({ task }) => task.key);
  const failureLocation =
    summary.state === 'failed' && failedIds.length > 0 ? ` at ${formatNameList(failedIds)}` : '';

  return (
    <Card testID="workflow-run-status" className="gap-3">
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="py-2">
          <StatusBadge {...WORKFLOW_STATE_APPEARANCES[summary.state]} />
        </View>
        <ToggleableTime prefix="Started " timestamp={summary.startedAt} serverId={serverId} />
      </View>
      {groups.length > 0 && <TaskBar groups={groups} />}
      {summary.pendingGates.length === 0 && (
        <Text variant="label">{describeRunProgress(summary) + failureLocation}</Text>
      )}
      {children}
    </Card>
  );
}

import { Pressable, View } from 'react-native';

import { useDisplayTone } from '@/components/ui/cached-data';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { isSelectable, type TaskListRow } from '@/utils/workflows/task-groups';
import { describeInstances, describeTaskOutcome } from '@/utils/workflows/task-outcome';

import { TaskTiming } from './task-timing';
import { WORKFLOW_STATE_APPEARANCES } from './workflow-appearances';

interface TaskRowProps {
  serverId: string;
  row: TaskListRow;
  onPress: () => void;
}

export function TaskRow({ serverId, row, onPress }: TaskRowProps) {
  const { group, instance, isExpanded } = row;
  const task = instance ?? group.task;
  const isMapped = task.state === 'expanded';
  const { icon, ...appearance } = WORKFLOW_STATE_APPEARANCES[(instance ?? group).state];
  const tone = useDisplayTone(appearance.tone);
  const rowClass = `mb-2 min-h-14 flex-row items-center gap-3 rounded-xl bg-card px-4 py-3 ${instance ? 'ml-6' : 'ml-0'}`;

  const content = (
    <>
      <Icon name={icon} size={22} color={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{task.key}</Text>
        {task.mapItem !== null && (
          <Text variant="code" numberOfLines={1}>
            {task.mapItem}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="detail" color={tone === 'success' ? 'muted' : tone} className="max-w-full">
            {isMapped
              ? describeInstances(group.instances)
              : describeTaskOutcome(task, group.definition)}
          </Text>
          {!isMapped && (
            <TaskTiming serverId={serverId} task={task} definition={group.definition} />
          )}
        </View>
      </View>
    </>
  );

  if (!isSelectable(group, task)) {
    return (
      <View accessible testID="task-row" className={rowClass}>
        {content}
      </View>
    );
  }
  const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <Pressable
      role="button"
      testID="task-row"
      aria-expanded={isMapped ? isExpanded : undefined}
      onPress={onPress}
      className={`${rowClass} active:opacity-70`}
    >
      {content}
      <Icon name={isMapped ? disclosureIcon : 'chevron-forward'} size={16} color="muted" />
    </Pressable>
  );
}

import { intersection, union } from 'es-toolkit';

import { Banner } from '@/components/ui/banner';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { RecoveryPlan } from '@/types/workflow';
import { formatCount } from '@/utils/format';
import { formatNameList } from '@/utils/workflows/names';
import type { TaskGroup } from '@/utils/workflows/task-groups';

const MAX_LISTED_TASKS = 30;

/** The plan is alphabetical, and lists a mapped task beside its instances. */
function orderTaskKeys(planKeys: string[], groups: TaskGroup[]): string[] {
  const tasks = groups.flatMap(({ task, instances }) => [task, ...instances]);
  const mappedKeys = tasks.filter(({ state }) => state === 'expanded').map(({ key }) => key);
  const knownKeys = intersection(
    tasks.map(({ key }) => key),
    planKeys,
  );
  return union(knownKeys, planKeys).filter((key) => !mappedKeys.includes(key));
}

export function RecoveryPreview({ plan, groups }: { plan: RecoveryPlan; groups: TaskGroup[] }) {
  const rerunKeys = orderTaskKeys(plan.rerunTaskKeys, groups);
  const reusedKeys = orderTaskKeys(plan.reusedTaskKeys, groups);
  return (
    <>
      <Text color="muted">
        A new run repeats these tasks, with any side effects they have. This run stays as it is.
      </Text>
      <RowGroup>
        <ListRow
          testID="rerun-tasks"
          icon="refresh-circle"
          iconColor="link"
          title={`${formatCount(rerunKeys.length, 'task runs', 'tasks run')} again`}
          subtitle={formatNameList(rerunKeys, MAX_LISTED_TASKS)}
        />
        {reusedKeys.length > 0 && (
          <ListRow
            testID="reused-tasks"
            icon="checkmark-circle"
            iconColor="success"
            title={`${formatCount(reusedKeys.length, 'result is', 'results are')} reused`}
            subtitle={formatNameList(reusedKeys, MAX_LISTED_TASKS)}
          />
        )}
      </RowGroup>
      {plan.hasConfigurationChanged && (
        <Banner
          tone="warning"
          title="The workflow has changed since this run"
          message="The tasks run with their current commands and settings."
        />
      )}
    </>
  );
}

import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { LIST_PROPS } from '@/components/ui/list-props';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useWorkflowSnapshots } from '@/store/workflows-store';
import type { Server } from '@/types/server';
import type { Workflow } from '@/types/workflow';
import { formatCount } from '@/utils/format';
import { getServerRoute } from '@/utils/routes';
import { matchesSearch } from '@/utils/workflows/names';

import { StartRunSheet } from './start-run-sheet';

function describeWorkflow({ isUnreadable, isEnabled, cron, tasks }: Workflow): string {
  if (isUnreadable) return 'Its definition could not be read';
  const schedule = isEnabled ? `Scheduled ${cron}` : 'Schedule turned off';
  return `${formatCount(tasks.length, 'task')} · ${cron === null ? 'Manual only' : schedule}`;
}

function WorkflowRow({ workflow, onPress }: { workflow: Workflow; onPress: () => void }) {
  return (
    <Card testID="workflow-row" className="mb-2 flex-row items-center gap-3" onPress={onPress}>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{workflow.name}</Text>
        <Text variant="detail" color="muted">
          {describeWorkflow(workflow)}
        </Text>
      </View>
      <Icon name="play-circle" size={28} color="link" />
    </Card>
  );
}

export function WorkflowPicker({ server }: { server: Server }) {
  const snapshots = useWorkflowSnapshots(server.id);
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<{ name: string; isOpen: boolean } | null>(null);

  const workflows = [...snapshots.values()]
    .map(({ workflow }) => workflow)
    .filter(({ name }) => matchesSearch(name, searchText));
  const selectedWorkflow = selection && snapshots.get(selection.name)?.workflow;

  return (
    <Screen
      title="New run"
      subtitle={server.name}
      parentRoute={getServerRoute(server.id, 'workflows')}
    >
      <FlashList
        {...LIST_PROPS}
        data={sortBy(workflows, [({ name }) => name.toLowerCase()])}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <WorkflowRow
            workflow={item}
            onPress={() => setSelection({ name: item.name, isOpen: true })}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-1">
            <ConnectionBanner server={server} />
            <SearchField label="Find a workflow" value={searchText} onChangeText={setSearchText} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="search" title="No workflows found" message="Try part of a name." />
        }
      />
      {selectedWorkflow && (
        <StartRunSheet
          key={selectedWorkflow.name}
          server={server}
          workflow={selectedWorkflow}
          isOpen={selection.isOpen}
          onClose={() =>
            // The previous workflow's sheet can finish closing after the next one has opened.
            setSelection((current) =>
              current?.name === selectedWorkflow.name ? { ...current, isOpen: false } : current,
            )
          }
        />
      )}
    </Screen>
  );
}

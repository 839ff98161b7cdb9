import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListActivity } from '@/components/ui/list-activity';
import { LIST_PROPS } from '@/components/ui/list-props';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeading } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import { useWorkflowSnapshots } from '@/store/workflows-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { Server } from '@/types/server';
import { formatNameList } from '@/utils/workflows/names';
import { isSnapshotIncomplete } from '@/utils/workflows/overview';
import { getStartWorkflowRoute } from '@/utils/workflows/routes';
import { createRunListItems, type RunListItem } from '@/utils/workflows/run-list';

import { EmptyRunList } from './empty-run-list';
import { WorkflowRunRow } from './workflow-run-row';

function getItemKey(item: RunListItem): string {
  return typeof item === 'string' ? item : JSON.stringify([item.workflowName, item.runKey]);
}

function RunListEntry({ serverId, item }: { serverId: string; item: RunListItem }) {
  if (typeof item !== 'string') return <WorkflowRunRow serverId={serverId} run={item} />;
  return <SectionHeading title={item} className="py-2" />;
}

export function WorkflowRunList({ server }: { server: Server }) {
  const services = useServices();
  const snapshotsByName = useWorkflowSnapshots(server.id);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  const snapshots = [...snapshotsByName.values()];
  const incompleteNames = snapshots
    .filter(isSnapshotIncomplete)
    .map(({ workflow }) => workflow.name);

  return (
    <ListActivity>
      <FlashList
        {...LIST_PROPS}
        data={createRunListItems(snapshots, deferredSearchText)}
        keyExtractor={getItemKey}
        getItemType={(item) => typeof item}
        renderItem={({ item }) => <RunListEntry serverId={server.id} item={item} />}
        refreshControl={<PullToRefresh onRefresh={() => pollServer(services, server.id)} />}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            {snapshots.length > 0 && (
              <View className="flex-row gap-2">
                <SearchField
                  label="Search workflows"
                  placeholder="Search"
                  className="flex-1"
                  value={searchText}
                  onChangeText={setSearchText}
                />
                <Button
                  isInBar
                  label="New run"
                  icon="play"
                  variant="secondary"
                  onPress={() => router.push(getStartWorkflowRoute(server.id))}
                />
              </View>
            )}
            <ConnectionBanner server={server} />
            {incompleteNames.length > 0 && (
              <Banner
                tone="warning"
                title={`Could not fully read ${formatNameList(incompleteNames)}`}
                message="A failure or a gate may be missing here. Nightjar tries again at each refresh."
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyRunList
            serverId={server.id}
            hasWorkflows={snapshots.length > 0}
            onClearSearch={deferredSearchText === '' ? null : () => setSearchText('')}
          />
        }
      />
    </ListActivity>
  );
}

import { capitalize } from 'es-toolkit';
import { router } from 'expo-router';
import { View } from 'react-native';

import { JobsBoard } from '@/components/jobs/jobs-board';
import { NodeList } from '@/components/nodes/node-list';
import { ScheduleTools } from '@/components/schedule/schedule-tools';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { WorkflowRunList } from '@/components/workflows/workflow-run-list';
import type { Server } from '@/types/server';
import { getServerSettingsRoute, SERVER_SEGMENTS, type ServerSegment } from '@/utils/routes';

import { ConnectionHeader } from './connection-header';

const SEGMENT_OPTIONS = SERVER_SEGMENTS.map((value) => ({ value, label: capitalize(value) }));

const SEGMENT_COMPONENTS = {
  jobs: JobsBoard,
  workflows: WorkflowRunList,
  nodes: NodeList,
  schedule: ScheduleTools,
};

export function ServerOverview({ server, segment }: { server: Server; segment: ServerSegment }) {
  const SegmentContent = SEGMENT_COMPONENTS[segment];
  return (
    <Screen
      title={server.name}
      parentRoute="/"
      actions={
        <IconOnlyButton
          icon="settings-outline"
          label="Server settings"
          onPress={() => router.push(getServerSettingsRoute(server.id))}
        />
      }
    >
      <View className="gap-3 px-4 pb-3">
        <ConnectionHeader server={server} />
        <SegmentedControl
          label="Server sections"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
      </View>
      <SegmentContent server={server} />
    </Screen>
  );
}

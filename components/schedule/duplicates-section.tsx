import { sortBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { MINUTE_MS } from '@/constants/time';
import { useNow } from '@/hooks/use-now';
import { useScheduledJobs } from '@/hooks/use-scheduled-jobs';
import { useClustersStore } from '@/store/clusters-store';
import { useServers } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { findDuplicates, selectOnePerCluster } from '@/utils/schedule/duplicates';

import { DuplicateCard } from './duplicate-card';

export function DuplicatesSection({ server }: { server: Server }) {
  const now = useNow(MINUTE_MS, server.id);
  const jobsByServer = useScheduledJobs();
  const serverIds = sortBy(useServers(), [({ id }) => id !== server.id]).map(({ id }) => id);
  const comparedIds = useClustersStore(
    useShallow((clusters) => selectOnePerCluster(serverIds, clusters)),
  );
  const groups = findDuplicates(
    comparedIds.map((serverId) => ({ serverId, jobs: jobsByServer[serverId] ?? [] })),
    now,
  ).filter(({ members }) => members.some(({ serverId }) => serverId === server.id));

  return (
    <Section
      title={groups.length > 0 ? `Duplicates (${groups.length})` : 'Duplicates'}
      footer="Jobs on any saved server that start the same command at the same moment in the next 7 days."
    >
      {groups.length === 0 && (
        <RowGroup>
          <ListRow icon="checkmark-circle-outline" title="No duplicates" />
        </RowGroup>
      )}
      <ExpandableList
        collapsedCount={3}
        subject="duplicates"
        rows={groups.map((group) => (
          <DuplicateCard key={group.command} server={server} group={group} />
        ))}
      />
    </Section>
  );
}

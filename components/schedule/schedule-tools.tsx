import { useQueryClient } from '@tanstack/react-query';

import { CalendarExportRow } from '@/components/calendar/calendar-export-row';
import { ConnectionBanner } from '@/components/connection/connection-banner';
import { SandboxRow } from '@/components/sandbox/sandbox-row';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/list-row';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useServices } from '@/contexts/services-context';
import { useJobsStore } from '@/store/jobs-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { Server } from '@/types/server';

import { DuplicatesSection } from './duplicates-section';
import { HeatmapSection } from './heatmap-section';

export function ScheduleTools({ server }: { server: Server }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const hasJobs = useJobsStore((jobsByServer) => Boolean(jobsByServer[server.id]?.size));

  function refreshData() {
    return Promise.all([
      pollServer(services, server.id),
      queryClient.invalidateQueries({ queryKey: [server.id] }),
    ]);
  }

  return (
    <ScrollBody onRefresh={refreshData}>
      <ConnectionBanner server={server} />
      <RowGroup>
        <SandboxRow />
        {hasJobs && <CalendarExportRow server={server} />}
      </RowGroup>
      {hasJobs ? (
        <>
          <HeatmapSection server={server} />
          <DuplicatesSection server={server} />
        </>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="No schedules yet"
          message="The heatmap and duplicates appear once the server lists its jobs."
          action={{ label: 'Refresh', onPress: () => void refreshData() }}
        />
      )}
    </ScrollBody>
  );
}

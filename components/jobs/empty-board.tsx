import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { useConnection } from '@/store/connections-store';

interface EmptyBoardProps {
  serverId: string;
  hasJobs: boolean;
  onShowAll: () => void;
}

export function EmptyBoard({ serverId, hasJobs, onShowAll }: EmptyBoardProps) {
  const { lastSeenAt, problem } = useConnection(serverId);
  if (hasJobs) {
    return (
      <EmptyState
        icon="search"
        title="No jobs match"
        message="Search looks at names, commands and tags."
        action={{ label: 'Show all jobs', onPress: onShowAll }}
      />
    );
  }
  if (lastSeenAt !== null) {
    return (
      <EmptyState
        icon="list-outline"
        title="No jobs on this server"
        message="Jobs that you add to the scheduler’s configuration appear here."
      />
    );
  }
  if (problem === null) return <LoadingState label="Loading jobs…" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="No jobs loaded yet"
      message="They appear as soon as the server answers."
    />
  );
}

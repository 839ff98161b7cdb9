import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { useConnection } from '@/store/connections-store';
import { useWorkflowOverview } from '@/store/workflow-overviews-store';
import { getStartWorkflowRoute } from '@/utils/workflows/routes';

interface EmptyRunListProps {
  serverId: string;
  hasWorkflows: boolean;
  /** Null if there is no search text. */
  onClearSearch: (() => void) | null;
}

export function EmptyRunList({ serverId, hasWorkflows, onClearSearch }: EmptyRunListProps) {
  const { lastSeenAt, lastAttemptAt } = useConnection(serverId);
  const { isIncomplete } = useWorkflowOverview(serverId);

  if (onClearSearch) {
    const action = { label: 'Show all runs', onPress: onClearSearch };
    return <EmptyState icon="search" title="No runs match" action={action} />;
  }
  if (lastAttemptAt === null) return <LoadingState label="Loading workflows…" />;
  if (lastSeenAt === null || isIncomplete) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Could not load workflows"
        message="Pull down to try again."
      />
    );
  }
  if (!hasWorkflows) {
    return (
      <EmptyState
        icon="git-network-outline"
        title="No workflows on this server"
        message="A workflow chains tasks and can wait for your approval. Add one to the server’s configuration and its runs appear here."
      />
    );
  }
  return (
    <EmptyState
      icon="git-network-outline"
      title="No runs yet"
      message="Runs appear here when a schedule fires or you start one."
      action={{
        label: 'Choose a workflow',
        onPress: () => router.push(getStartWorkflowRoute(serverId)),
      }}
    />
  );
}

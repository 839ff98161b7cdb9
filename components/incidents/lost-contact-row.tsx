import { router } from 'expo-router';

import { ALERT_APPEARANCES } from '@/components/alerts/alert-appearances';
import { openAlert } from '@/components/alerts/open-alert';
import { RelativeTime } from '@/components/ui/relative-time';
import { Text } from '@/components/ui/text';
import { useConnection } from '@/store/connections-store';
import type { Alert } from '@/types/alert';
import type { ConnectionProblem } from '@/types/connection';
import type { Server } from '@/types/server';
import { needsRepairing } from '@/utils/health';
import { getServerRoute } from '@/utils/routes';

import { AttentionRow } from './attention-row';

function describeCause(problem: ConnectionProblem | null): string {
  if (problem?.kind === 'offline') return 'Your phone has no connection';
  return needsRepairing(problem) ? 'It must be paired again' : 'Its jobs cannot be checked';
}

interface LostContactRowProps {
  server: Server;
  /** The server's silence alert, once the outage has lasted long enough for one. */
  alert: Alert | undefined;
}

export function LostContactRow({ server, alert }: LostContactRowProps) {
  const { problem, lastSeenAt } = useConnection(server.id);
  return (
    <AttentionRow
      appearance={ALERT_APPEARANCES.server_silent}
      title={`${server.name} is out of contact`}
      onPress={() => (alert ? openAlert(alert) : router.push(getServerRoute(server.id)))}
    >
      <Text variant="detail" color="muted">
        {describeCause(problem)}
      </Text>
      {lastSeenAt !== null && (
        <RelativeTime variant="footnote" prefix="Last answer " timestamp={lastSeenAt} />
      )}
    </AttentionRow>
  );
}

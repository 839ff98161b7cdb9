import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SECOND_MS } from '@/constants/time';
import { useNow } from '@/hooks/use-now';
import {
  updateSuppression,
  useJobPagingStore,
  usePhonePagingStore,
  useServerPagingStore,
} from '@/store/paging-settings-store';
import { useServers } from '@/store/servers-store';
import type { Suppression, PagingScope } from '@/types/paging';
import { describeMute, describeQuietPeriod, NO_SUPPRESSION } from '@/utils/paging/suppression';

const CLOCK_RESOLUTION_MS = 10 * SECOND_MS;

interface ScopeSuppression {
  name: string;
  /** Null for the whole phone. */
  scope: PagingScope | null;
  suppression: Suppression;
}

function useScopeSuppressions(): ScopeSuppression[] {
  const quietHours = usePhonePagingStore((state) => state.quietHours);
  const serverPagings = useServerPagingStore();
  const jobPagings = useJobPagingStore();
  const servers = useServers();
  const serverSuppressions = servers.flatMap(({ id: serverId, name }) => [
    {
      name,
      scope: { serverId, jobName: null },
      suppression: serverPagings[serverId] ?? NO_SUPPRESSION,
    },
    ...[...(jobPagings[serverId] ?? [])]
      .filter(([, paging]) => !paging.isCritical)
      .map(([jobName, suppression]) => ({
        name: servers.length > 1 ? `${jobName} on ${name}` : jobName,
        scope: { serverId, jobName },
        suppression,
      })),
  ]);
  return [
    { name: 'This phone', scope: null, suppression: { ...NO_SUPPRESSION, quietHours } },
    ...serverSuppressions,
  ];
}

function renderSuppressionRow({ name, scope, suppression }: ScopeSuppression, now: number) {
  const key = JSON.stringify(scope);
  const mute = describeMute(suppression, now);
  if (scope === null || mute === null) {
    const quietPeriod = describeQuietPeriod(suppression, now);
    if (quietPeriod === null) return [];
    return <ListRow key={key} icon="moon" iconColor="link" title={name} subtitle={quietPeriod} />;
  }
  const unmuteButton = (
    <Button
      label="Unmute"
      accessibilityLabel={`Unmute ${name}`}
      variant="link"
      className="-my-1 -mr-3"
      onPress={() => updateSuppression(scope, { mutedUntil: null })}
    />
  );
  return (
    <ListRow
      key={key}
      icon="notifications-off"
      iconColor="warning"
      title={name}
      subtitle={mute}
      trailing={unmuteButton}
    />
  );
}

/** Every mute and quiet period that is active now, so that none is forgotten. */
export function MuteBanner() {
  const now = useNow(CLOCK_RESOLUTION_MS);
  const rows = useScopeSuppressions().flatMap((scopeSuppression) =>
    renderSuppressionRow(scopeSuppression, now),
  );
  if (rows.length === 0) return null;
  return (
    <View testID="mute-banner">
      <Section title="Not alerting you now">
        <RowGroup>
          <ExpandableList rows={rows} collapsedCount={2} subject="mutes" />
        </RowGroup>
      </Section>
    </View>
  );
}

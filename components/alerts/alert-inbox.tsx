import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ListActivity } from '@/components/ui/list-activity';
import { LIST_PROPS } from '@/components/ui/list-props';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SectionHeading } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import { useClockValue } from '@/hooks/use-now';
import { useAlertsStore } from '@/store/alerts-store';
import { pollAllServers } from '@/sync/polling/poll-server';
import {
  buildInboxItems,
  formatDayHeading,
  type InboxItem,
  NO_INBOX_FILTER,
} from '@/utils/incidents/inbox';

import { AlertRow } from './alert-row';
import { InboxConnectionBanner } from './inbox-connection-banner';
import { InboxFilterBar } from './inbox-filter-bar';

function DayHeading({ startsAt }: { startsAt: number }) {
  const title = useClockValue((now) => formatDayHeading(startsAt, now));
  return <SectionHeading title={title} className="pb-2 pt-3" />;
}

function renderInboxItem({ item }: { item: InboxItem }) {
  return item.type === 'day' ? <DayHeading startsAt={item.startsAt} /> : <AlertRow alert={item} />;
}

function EmptyInbox({ hasAlerts, onShowAll }: { hasAlerts: boolean; onShowAll: () => void }) {
  if (hasAlerts) {
    const action = { label: 'Show all alerts', onPress: onShowAll };
    return <EmptyState icon="funnel-outline" title="No alerts match" action={action} />;
  }
  return (
    <EmptyState
      icon="notifications-outline"
      title="No alerts yet"
      message="Failed runs, waiting gates and late jobs appear here."
      action={{ label: 'Will I be woken?', onPress: () => router.push('/settings/readiness') }}
    />
  );
}

export function AlertInbox() {
  const services = useServices();
  const listRef = useRef<FlashListRef<InboxItem>>(null);
  const [filter, setFilter] = useState(NO_INBOX_FILTER);
  const alertsByServer = useAlertsStore();
  const alerts = useMemo(
    () => Object.values(alertsByServer).flatMap((alertsById) => [...(alertsById?.values() ?? [])]),
    [alertsByServer],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <>
      {alerts.length > 0 && <InboxFilterBar filter={filter} onChange={setFilter} />}
      <ListActivity>
        <FlashList
          {...LIST_PROPS}
          ref={listRef}
          testID="alert-list"
          data={buildInboxItems(alerts, filter)}
          keyExtractor={(item) => item.id}
          getItemType={(item) => (item.type === 'day' ? 'day' : 'alert')}
          renderItem={renderInboxItem}
          ListHeaderComponent={<InboxConnectionBanner />}
          ListEmptyComponent={
            <EmptyInbox
              hasAlerts={alerts.length > 0}
              onShowAll={() => setFilter(NO_INBOX_FILTER)}
            />
          }
          refreshControl={<PullToRefresh onRefresh={() => pollAllServers(services)} />}
        />
      </ListActivity>
    </>
  );
}

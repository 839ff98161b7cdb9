import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { ListActivity } from '@/components/ui/list-activity';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { JOB_STATUS_APPEARANCES } from '@/components/ui/status-appearances';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useIsLayoutStacked } from '@/hooks/use-is-layout-stacked';
import { useUserTags } from '@/store/job-tags-store';
import { useJobs } from '@/store/jobs-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { Server } from '@/types/server';
import { formatCount } from '@/utils/format';
import {
  type BoardEntry,
  buildBoardEntries,
  filterEntries,
  type JobFilters,
  NO_FILTERS,
} from '@/utils/jobs/board';

import { EmptyBoard } from './empty-board';
import { JobFilterForm } from './job-filter-form';
import { JobRow } from './job-row';

/** Anchoring to the first visible row would hide a job that fails and moves above it. */
const NO_SCROLL_ANCHOR = { disabled: true };
/** About two rows. */
const DRAW_DISTANCE = 180;
/** Rows have similar heights, so one leaves the screen for each that enters it. */
const MAX_RECYCLED_ROW_COUNT = 1;

function listFilterLabels({ statuses, tags }: JobFilters): string[] {
  const statusLabels = statuses.map((status) => JOB_STATUS_APPEARANCES[status].label);
  return [...statusLabels, ...tags.map((tag) => `#${tag}`)];
}

export function JobsBoard({ server }: { server: Server }) {
  const services = useServices();
  const listRef = useRef<FlashListRef<BoardEntry>>(null);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isStacked = useIsLayoutStacked();

  const jobs = useJobs(server.id);
  const userTags = useUserTags(server.id);
  // Explicit, because the compiler would repeat the sort and the filter on every render.
  const entries = useMemo(() => buildBoardEntries(jobs, userTags), [jobs, userTags]);
  const matches = useMemo(() => filterEntries(entries, query, filters), [entries, query, filters]);
  const filterLabels = listFilterLabels(filters);
  const isNarrowed = filterLabels.length > 0 || matches.length < entries.length;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, filters]);

  function showAllJobs(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-2 pl-4 pr-3">
        <SearchField
          label="Search jobs"
          placeholder={`Search ${formatCount(entries.length, 'job')}`}
          className="flex-1"
          value={query}
          onChangeText={setQuery}
          onFocus={() => setIsSearchFocused(true)}
          onBlur={() => setIsSearchFocused(false)}
        />
        <IconOnlyButton
          icon="options-outline"
          label="Filter jobs"
          isActive={filterLabels.length > 0}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </View>
      <ListActivity>
        <FlashList
          ref={listRef}
          testID="jobs-list"
          data={matches}
          keyExtractor={({ job }) => job.name}
          renderItem={({ item }) => (
            <JobRow serverId={server.id} entry={item} isStacked={isStacked} />
          )}
          ListHeaderComponent={
            <View className="gap-2 px-4 py-1.5">
              <ConnectionBanner server={server} />
              {isNarrowed && (
                <Text aria-live="polite" variant="footnote" color="muted">
                  {[formatCount(matches.length, 'match', 'matches'), ...filterLabels].join(' · ')}
                </Text>
              )}
            </View>
          }
          ListEmptyComponent={
            <EmptyBoard serverId={server.id} hasJobs={entries.length > 0} onShowAll={showAllJobs} />
          }
          refreshControl={<PullToRefresh onRefresh={() => pollServer(services, server.id)} />}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          // A key renders every mounted row. A drag dismisses the keyboard and restores the distance.
          drawDistance={isSearchFocused ? 0 : DRAW_DISTANCE}
          maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
          indicatorStyle="white"
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      </ListActivity>
      <Sheet
        isOpen={isFilterSheetOpen}
        title="Filter jobs"
        onClose={() => setIsFilterSheetOpen(false)}
      >
        <JobFilterForm
          entries={entries}
          filters={filters}
          matchCount={matches.length}
          onChange={setFilters}
          onDone={() => setIsFilterSheetOpen(false)}
        />
      </Sheet>
    </View>
  );
}

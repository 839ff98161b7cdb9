import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { Text } from '@/components/ui/text';
import { MAX_LOG_LINES, REPLAY_LINE_COUNT } from '@/constants/log-limits';
import { useCopyText } from '@/hooks/use-copy-text';
import { type OlderLinesLoader, useLogView } from '@/hooks/use-log-view';
import type { LogWindow } from '@/types/log';
import { formatCount } from '@/utils/format';
import { formatLogText } from '@/utils/logs/log-line';

import { LogList } from './log-list';
import { LogSearchBar } from './log-search-bar';
import { LogStatusBar, type LogViewerStatus } from './log-status-bar';

const GROWING_STATUSES: LogViewerStatus[] = [
  'connecting',
  'live',
  'idle',
  'reconnecting',
  'stalled',
];

/** Explains why a log without paging may not start at its first line. */
function describeMissingStart(log: LogWindow, status: LogViewerStatus): string | null {
  if (status === 'pushed') return 'An alert carries only the last lines.';
  if (status === 'kept') return log.firstIndex > 0 ? 'Earlier lines were not kept.' : null;
  if (log.firstIndex > 0) return `Only the last ${formatCount(MAX_LOG_LINES, 'line')} are shown.`;
  if (log.lines.length < REPLAY_LINE_COUNT) return null;
  return `The server holds only ${formatCount(REPLAY_LINE_COUNT, 'line')}, so earlier ones may be missing.`;
}

interface LogViewerProps {
  log: LogWindow;
  status: LogViewerStatus;
  /** Makes "First error" the main action. */
  hasFailed: boolean;
  /** Given if the daemon serves this log in pages. */
  fetchOlderLines?: OlderLinesLoader;
}

export function LogViewer({ log, status, hasFailed, fetchOlderLines }: LogViewerProps) {
  const view = useLogView(log, fetchOlderLines);
  const copyText = useCopyText('Log copied');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isGrowing = GROWING_STATUSES.includes(status);
  const startNote = fetchOlderLines ? null : describeMissingStart(view.log, status);

  function toggleSearch(): void {
    view.searchLog('');
    setIsSearchOpen(!isSearchOpen);
  }

  const header = (
    <>
      {fetchOlderLines && view.log.firstIndex > 0 && (
        <Button
          label="Load older lines"
          variant="link"
          isLoading={view.loadOlderLines.isPending}
          onPress={view.loadOlderLines.run}
        />
      )}
      {startNote !== null && (
        <Text variant="footnote" color="muted" className="px-3 pb-2">
          {startNote}
        </Text>
      )}
    </>
  );

  return (
    <View className="flex-1 gap-2 px-2 pb-2">
      {isSearchOpen && (
        <LogSearchBar
          query={view.query}
          matchCount={view.matchCount}
          matchPosition={view.matchPosition}
          onSearch={view.searchLog}
          onStep={view.stepToMatch}
        />
      )}
      <View className="flex-1 overflow-hidden rounded-xl bg-card">
        <LogStatusBar status={status === 'live' && !view.isFollowing ? 'paused' : status} />
        <LogList
          log={view.log}
          tail={view.tail}
          isFollowing={view.isFollowing}
          focus={view.focus}
          searchPattern={view.searchPattern}
          header={header}
          onScrollAway={view.pauseLog}
        />
        {view.newLineCount > 0 && (
          <Button
            label={`Show ${formatCount(view.newLineCount, 'new line')}`}
            icon="arrow-down"
            variant="link"
            className="border-t border-line"
            onPress={view.followLog}
          />
        )}
      </View>
      <View className="flex-row items-center gap-1 pl-2">
        <Button
          isInBar
          label="First error"
          icon="locate"
          variant={hasFailed ? 'primary' : 'secondary'}
          className="mr-auto shrink"
          onPress={view.focusFirstError}
        />
        <IconOnlyButton
          icon="search"
          label={isSearchOpen ? 'Close search' : 'Search'}
          isActive={isSearchOpen}
          onPress={toggleSearch}
        />
        <IconOnlyButton
          icon="copy-outline"
          label="Copy log"
          onPress={() => copyText(formatLogText(view.log.lines))}
        />
        {isGrowing && view.isFollowing ? (
          <IconOnlyButton icon="pause" label="Pause log" onPress={view.pauseLog} />
        ) : (
          <IconOnlyButton
            icon={isGrowing ? 'play' : 'arrow-down'}
            label={isGrowing ? 'Follow log' : 'Go to the end'}
            isDisabled={view.isFollowing}
            onPress={view.followLog}
          />
        )}
      </View>
    </View>
  );
}

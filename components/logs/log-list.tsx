import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { ListActivity } from '@/components/ui/list-activity';
import type { LineFocus } from '@/hooks/use-log-view';
import type { LogLine, LogWindow } from '@/types/log';

import { LogLineRow } from './log-line-row';

/** Scrolling this far from the end pauses the log. */
const PAUSE_DISTANCE = 40;
/** A focused line is placed high enough to stay clear of the keyboard. */
const FOCUS_VIEW_POSITION = 0.2;
const CONTENT_STYLE = { paddingVertical: 8 };

interface LogListProps {
  log: LogWindow;
  /** The last lines of the log, which are the only rows while following. */
  tail: LogWindow;
  isFollowing: boolean;
  focus: LineFocus | null;
  searchPattern: RegExp | null;
  /** Shown above the first line of `log`. */
  header: ReactElement | null;
  onScrollAway: () => void;
}

export function LogList(props: LogListProps) {
  const { log, tail, isFollowing, focus, searchPattern, header, onScrollAway } = props;
  const listRef = useRef<FlashListRef<LogLine>>(null);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const { firstIndex, lines } = isFollowing ? tail : log;
  const keyOffset = firstIndex - tail.firstIndex;
  const focusedRow = focus && focus.index - firstIndex;

  function keepEndVisible(): void {
    if (isFollowing) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  /** Detects scrolling without a drag, such as by a screen reader or a tap on the status bar. */
  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const lastScroll = lastScrollRef.current;
    lastScrollRef.current = { offset, contentHeight };
    const hasMovedUp = offset < lastScroll.offset && contentHeight === lastScroll.contentHeight;
    const endDistance = contentHeight - offset - nativeEvent.layoutMeasurement.height;
    if (hasMovedUp && endDistance > PAUSE_DISTANCE) onScrollAway();
  }

  useEffect(() => {
    if (isFollowing) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [isFollowing]);

  useEffect(() => {
    if (focus === null) return;
    const index = focus.index - firstIndex;
    void listRef.current?.scrollToIndex({ index, viewPosition: FOCUS_VIEW_POSITION });
  }, [focus, firstIndex]);

  return (
    <ListActivity>
      <FlashList
        ref={listRef}
        testID="log-lines"
        tabIndex={0}
        data={lines}
        // Keys are positions in the tail. While following, rows update in place and nothing scrolls.
        // A pause prepends the earlier lines under new keys, so the visible rows stay where they are.
        keyExtractor={(_, row) => String(row + keyOffset)}
        renderItem={({ item, index }) => (
          <LogLineRow line={item} searchPattern={searchPattern} isFocused={index === focusedRow} />
        )}
        ListHeaderComponent={firstIndex === log.firstIndex ? header : null}
        drawDistance={isFollowing ? 20 : 400}
        contentContainerStyle={CONTENT_STYLE}
        indicatorStyle="white"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onContentSizeChange={keepEndVisible}
        onLayout={keepEndVisible}
        onScroll={handleScroll}
        onScrollBeginDrag={onScrollAway}
      />
    </ListActivity>
  );
}

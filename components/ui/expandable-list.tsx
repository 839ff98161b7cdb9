import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from './button';

/** Rows are added a page at a time, because the enclosing screen is not virtualized. */
const PAGE_SIZE = 20;

interface ExpandableListProps {
  /** Each row needs a key. */
  rows: ReactNode[];
  collapsedCount: number;
  /** Names the rows for screen readers, as in "Show 3 more jobs". */
  subject: string;
}

export function ExpandableList({ rows, collapsedCount, subject }: ExpandableListProps) {
  const [pageCount, setPageCount] = useState(0);
  const visibleCount = collapsedCount + pageCount * PAGE_SIZE;
  const hiddenCount = rows.length - visibleCount;
  const label =
    hiddenCount > PAGE_SIZE
      ? `Show ${PAGE_SIZE} of ${hiddenCount} more`
      : `Show ${hiddenCount} more`;

  return (
    <>
      {rows.slice(0, visibleCount)}
      {rows.length > collapsedCount && (
        <View className="flex-row flex-wrap border-t border-line">
          {hiddenCount > 0 && (
            <Button
              label={label}
              accessibilityLabel={`${label} ${subject}`}
              variant="link"
              className="grow"
              onPress={() => setPageCount(pageCount + 1)}
            />
          )}
          {pageCount > 0 && (
            <Button
              label="Show fewer"
              accessibilityLabel={`Show fewer ${subject}`}
              variant="link"
              className="grow"
              onPress={() => setPageCount(0)}
            />
          )}
        </View>
      )}
    </>
  );
}

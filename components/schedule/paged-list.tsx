import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';

interface PagedListProps<Item> {
  items: readonly Item[];
  pageSize: number;
  /** Must set a key. */
  renderItem: (item: Item) => ReactNode;
}

/** Bounds the rows of a list that sits inside a scroll view, where it cannot be virtualized. */
export function PagedList<Item>({ items, pageSize, renderItem }: PagedListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show more (${hiddenCount.toLocaleString('en-US')})`}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}

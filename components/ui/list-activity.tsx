import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

function FocusedActivity({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // Hiding runs the list's effect cleanups, which dispose it. A disposed list throws if its data
  // shrinks, so it keeps its props until its effects have run again.
  const [frozenChildren, setFrozenChildren] = useState<ReactNode>(null);
  if (!isFocused && frozenChildren === null) setFrozenChildren(children);
  useEffect(() => {
    if (isFocused) setFrozenChildren(null);
  }, [isFocused]);

  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{frozenChildren ?? children}</Activity>;
}

/**
 * Wraps a FlashList. On the web a covered screen has no layout, so every row measures zero and the
 * list mounts all of them. A hidden `Activity` stops the measuring and keeps the scroll position.
 */
export function ListActivity({ children }: { children: ReactNode }) {
  return Platform.OS === 'web' ? <FocusedActivity>{children}</FocusedActivity> : children;
}

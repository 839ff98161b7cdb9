import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

function FocusedActivity({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

/**
 * Wraps a FlashList. On the web a covered screen has no layout, so every row measures zero and the
 * list mounts all of them. A hidden `Activity` stops the measuring and keeps the scroll position.
 */
export function ListActivity({ children }: { children: ReactNode }) {
  return Platform.OS === 'web' ? <FocusedActivity>{children}</FocusedActivity> : children;
}

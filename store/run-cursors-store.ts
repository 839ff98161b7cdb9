import type { RunCursor } from '@/utils/alerts/run-cursor';

import { createServerCollectionStore } from './persistence/create-server-collection-store';

/** Cursors by job name. */
export const {
  getValue: getRunCursors,
  putItems: putRunCursors,
  deleteItems: deleteRunCursors,
} = createServerCollectionStore<RunCursor>('run-cursors');

import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { getServers } from '@/store/servers-store';
import { readWidgetContent, subscribeToWidgetSources } from '@/sync/widgets/widget-sources';
import type { WidgetSnapshot } from '@/types/widget';
import { selectSnapshot } from '@/utils/widgets/widget-content';

import { useNow } from './use-now';

/** What the widgets show now. Unlike them, the preview includes the demo's servers. */
export function useWidgetPreview(): WidgetSnapshot {
  const [content, setContent] = useState(() => readWidgetContent(getServers()));
  useEffect(() => subscribeToWidgetSources(() => setContent(readWidgetContent(getServers()))), []);
  return selectSnapshot(content, useNow(MINUTE_MS));
}

import { countBy, sortBy, uniqBy } from 'es-toolkit';
import type { Href } from 'expo-router';

import type { StatusTone } from '@/constants/theme';
import type { WidgetCount, WidgetRow, WidgetSnapshot } from '@/types/widget';

import {
  getItemRoute,
  ITEM_KINDS,
  type ItemKind,
  listWidgetItems,
  type WidgetItem,
  type WidgetSource,
} from './widget-items';

const MAX_ROW_COUNT = 3;
const MAX_EXACT_COUNT = 99;

/** The scheme is the one in app.config.js. */
const LINK_PREFIX = 'nightjar://';

/** The items of one group count once for each name. */
const KIND_PROPERTIES: Record<ItemKind, { label: string; tone: StatusTone; group: ItemKind }> = {
  no_contact: { label: 'No contact', tone: 'danger', group: 'no_contact' },
  no_quorum: { label: 'No quorum', tone: 'danger', group: 'no_quorum' },
  failed: { label: 'Failed', tone: 'danger', group: 'failed' },
  workflow_failed: { label: 'Workflow failed', tone: 'danger', group: 'workflow_failed' },
  gate: { label: 'Needs approval', tone: 'warning', group: 'gate' },
  node_lost: { label: 'Node lost', tone: 'warning', group: 'node_lost' },
  stale: { label: 'Stale', tone: 'warning', group: 'late' },
  late: { label: 'Late', tone: 'warning', group: 'late' },
  long: { label: 'Running long', tone: 'warning', group: 'late' },
  running: { label: 'Running', tone: 'info', group: 'running' },
};

const SERVER_KINDS: ItemKind[] = ['no_contact', 'no_quorum', 'node_lost'];

interface SourcedItem {
  item: WidgetItem;
  source: WidgetSource;
}

export function createLink(route: Href): string {
  return `${LINK_PREFIX}${route}`;
}

function getItemKey({ item, source }: SourcedItem): string {
  return `${source.clusterKey}/${KIND_PROPERTIES[item.kind].group}/${item.instanceKey}/${item.name}`;
}

/** Sorts only the kinds that it needs, because thousands of jobs can be running. */
function selectWorstItems(items: SourcedItem[]): SourcedItem[] {
  let worstItems: SourcedItem[] = [];
  for (const kind of ITEM_KINDS) {
    if (kind === 'running' || worstItems.length >= MAX_ROW_COUNT) break;
    const itemsOfKind = items.filter(({ item }) => item.kind === kind);
    worstItems = uniqBy(
      worstItems.concat(sortBy(itemsOfKind, [({ item }) => item.name])),
      getItemKey,
    );
  }
  return worstItems.slice(0, MAX_ROW_COUNT);
}

function createRow({ item, source: { server } }: SourcedItem, hasManyServers: boolean): WidgetRow {
  const { label, tone } = KIND_PROPERTIES[item.kind];
  const url = createLink(getItemRoute(item, server.id));
  if (SERVER_KINDS.includes(item.kind)) return { name: label, detail: server.name, tone, url };
  const detail = hasManyServers ? `${label} · ${server.name}` : label;
  return { name: item.name, detail, tone, url };
}

function createCount(label: string, tone: StatusTone, count = 0): WidgetCount {
  const value = count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
  return { value, label, tone: count > 0 ? tone : 'muted' };
}

/** A job or gate that two saved nodes of one cluster both report counts once. */
export function buildWidgetFigures(
  sources: WidgetSource[],
): Pick<WidgetSnapshot, 'countLines' | 'rows'> {
  const items = sources.flatMap((source) =>
    listWidgetItems(source).map((item) => ({ item, source })),
  );
  const counts = countBy(uniqBy(items, getItemKey), ({ item }) => KIND_PROPERTIES[item.kind].group);
  const isRunningCountCached = items.some(
    ({ item, source }) => item.kind === 'running' && source.state.connection.failureCount > 0,
  );
  return {
    countLines: [
      [createCount('failed', 'danger', counts.failed), createCount('late', 'warning', counts.late)],
      [
        createCount('running', isRunningCountCached ? 'muted' : 'info', counts.running),
        createCount(counts.gate === 1 ? 'gate' : 'gates', 'warning', counts.gate),
      ],
    ],
    rows: selectWorstItems(items).map((item) => createRow(item, sources.length > 1)),
  };
}

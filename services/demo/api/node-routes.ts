import { range, round } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { type DaemonRequest, defineGetRoute, type Reply } from './router';
import { convertToSeconds } from './wire';
import { getNoise, getSmoothNoise, hashText } from '../model/noise';

const SAMPLE_INTERVAL_MS = 10 * SECOND_MS;
const TOTAL_MEMORY_BYTES = 16 * 2 ** 30;
const DAEMON_MEMORY_BYTES = 62 * 2 ** 20;

function sampleLoad(nodeName: string, time: number) {
  const seed = hashText(nodeName);
  const sampleIndex = Math.floor(time / SAMPLE_INTERVAL_MS);
  const sampledAt = sampleIndex * SAMPLE_INTERVAL_MS;
  const drift = getSmoothNoise(seed, sampledAt / (6 * MINUTE_MS));
  return {
    sampledAt,
    cpuPercent: round(8 + 45 * drift + 8 * getNoise(seed, sampleIndex), 1),
    memoryPercent: round(30 + 30 * getNoise(seed, 0) + 8 * drift, 1),
  };
}

export function serializeNodeStats(nodeName: string, now: number) {
  const { cpuPercent, memoryPercent } = sampleLoad(nodeName, now);
  return {
    cpu_percent: cpuPercent,
    cpu_count: 8,
    mem_percent: memoryPercent,
    mem_used_bytes: Math.round((TOTAL_MEMORY_BYTES * memoryPercent) / 100),
    mem_total_bytes: TOTAL_MEMORY_BYTES,
    proc_rss_bytes: DAEMON_MEMORY_BYTES,
    proc_cpu_percent: 0.6,
  };
}

function getNode({ daemon: { nodeName }, now }: DaemonRequest): Reply {
  return { body: { node_name: nodeName, resources: serializeNodeStats(nodeName, now) } };
}

function getNodeHistory({ daemon: { nodeName }, now }: DaemonRequest): Reply {
  const points = range(0, HOUR_MS, SAMPLE_INTERVAL_MS)
    .reverse()
    .map((ageMs) => sampleLoad(nodeName, now - ageMs))
    .map((load) => [convertToSeconds(load.sampledAt), load.cpuPercent, load.memoryPercent]);
  const interval = convertToSeconds(SAMPLE_INTERVAL_MS);
  return { body: { node_name: nodeName, enabled: true, interval, points } };
}

export const NODE_ROUTES = [
  defineGetRoute('/node', getNode),
  defineGetRoute('/node/history', getNodeHistory),
];

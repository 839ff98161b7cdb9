import { orderBy } from 'es-toolkit';

import type { Job, JobStatus } from '@/types/job';

import { mergeTags } from './tags';
import { JOB_STATUS_ORDER } from '../job-status';

/** A job with the values that sorting and searching need, computed once for each poll. */
export interface BoardEntry {
  job: Job;
  tags: string[];
  statusRank: number;
  sortKey: string;
  searchText: string;
}

/** An empty list accepts every job. Otherwise a job must have one of the listed values. */
export interface JobFilters {
  statuses: JobStatus[];
  tags: string[];
}

export const NO_FILTERS: JobFilters = { statuses: [], tags: [] };

const NUMBER_SORT_WIDTH = 12;

const cachedEntries = new WeakMap<Job, { entry: BoardEntry; userTags?: string[] }>();

function getEntry(job: Job, userTags: string[] | undefined): BoardEntry {
  const cached = cachedEntries.get(job);
  if (cached && cached.userTags === userTags) return cached.entry;

  const tags = mergeTags(job.tags, userTags);
  const entry = {
    job,
    tags,
    statusRank: JOB_STATUS_ORDER.indexOf(job.status),
    // Padding sorts `shard-2` before `shard-10` without the cost of `Intl.Collator`.
    sortKey: job.name
      .toLowerCase()
      .replace(/\d+/g, (digits) => digits.padStart(NUMBER_SORT_WIDTH, '0')),
    searchText: [job.name, job.command, ...tags.map((tag) => `#${tag}`)].join('\n').toLowerCase(),
  };
  cachedEntries.set(job, { entry, userTags });
  return entry;
}

function compareEntries(first: BoardEntry, second: BoardEntry): number {
  if (first.statusRank !== second.statusRank) return first.statusRank - second.statusRank;
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
  return first.job.name < second.job.name ? -1 : 1;
}

/** Worst status first, then by name. An entry keeps its identity while its job and tags do. */
export function buildBoardEntries(
  jobs: ReadonlyMap<string, Job>,
  userTags: ReadonlyMap<string, string[]>,
): BoardEntry[] {
  return Array.from(jobs.values(), (job) => getEntry(job, userTags.get(job.name))).sort(
    compareEntries,
  );
}

/** A failed job can also be running, paused or in breach, and those filters must find it. */
export function hasStatus(job: Job, status: JobStatus): boolean {
  if (status === 'running') return job.isRunning;
  if (status === 'paused') return job.pause !== null;
  if (status === 'disabled') return !job.isEnabled;
  return job.status === status || job.slaBreaches.some((breach) => breach.check === status);
}

/** Every word of `query` must occur in the job's name, command or tags. */
export function filterEntries(
  entries: BoardEntry[],
  query: string,
  { statuses, tags }: JobFilters,
): BoardEntry[] {
  let matches = entries;
  for (const word of query.toLowerCase().match(/\S+/g) ?? []) {
    matches = matches.filter(({ searchText }) => searchText.includes(word));
  }
  if (statuses.length > 0) {
    matches = matches.filter(({ job }) => statuses.some((status) => hasStatus(job, status)));
  }
  if (tags.length > 0) {
    matches = matches.filter((entry) => tags.some((tag) => entry.tags.includes(tag)));
  }
  return matches;
}

export interface FilterOption<Value> {
  value: Value;
  jobCount: number;
}

/** Lists the statuses in use, and the selected ones so that they can be cleared. */
export function listStatusOptions(
  entries: BoardEntry[],
  selected: JobStatus[],
): FilterOption<JobStatus>[] {
  return JOB_STATUS_ORDER.map((value) => ({
    value,
    jobCount: entries.filter(({ job }) => hasStatus(job, value)).length,
  })).filter(({ value, jobCount }) => jobCount > 0 || selected.includes(value));
}

/** Most used first. Selected tags are always listed. */
export function listTagOptions(entries: BoardEntry[], selected: string[]): FilterOption<string>[] {
  const counts = new Map(selected.map((tag) => [tag, 0]));
  for (const tag of entries.flatMap((entry) => entry.tags))
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  const options = Array.from(counts, ([value, jobCount]) => ({ value, jobCount }));
  return orderBy(options, ['jobCount', 'value'], ['desc', 'asc']);
}

import { groupBy, upperFirst } from 'es-toolkit';

import type { WorkflowRunSummary, WorkflowSnapshot } from '@/types/workflow';

import { formatCount, formatDuration } from '../format';
import { formatNameList, matchesSearch } from './names';
import { findCurrentFailure, isRunFinished } from './runs';

const SECTION_TITLES = ['Awaiting approval', 'Needs attention', 'In progress', 'Earlier'] as const;

type SectionTitle = (typeof SECTION_TITLES)[number];

export type RunListItem = SectionTitle | WorkflowRunSummary;

function getSectionTitle(run: WorkflowRunSummary, isCurrentFailure: boolean): SectionTitle {
  if (run.pendingGates.length > 0) return 'Awaiting approval';
  if (isCurrentFailure || run.state === 'unknown') return 'Needs attention';
  return isRunFinished(run) ? 'Earlier' : 'In progress';
}

/** Returns each non-empty section's title, followed by its runs, newest first. */
export function createRunListItems(
  snapshots: readonly WorkflowSnapshot[],
  searchText: string,
): RunListItem[] {
  const matches = snapshots.filter(({ workflow }) => matchesSearch(workflow.name, searchText));
  const currentFailures = new Set(matches.map(({ runs }) => findCurrentFailure(runs)));
  const runs = matches
    .flatMap((snapshot) => snapshot.runs)
    .sort((first, second) => second.startedAt - first.startedAt);
  const sections = groupBy(runs, (run) => getSectionTitle(run, currentFailures.has(run)));
  return SECTION_TITLES.flatMap((title) => (title in sections ? [title, ...sections[title]] : []));
}

export function describeRunKind({ kind }: WorkflowRunSummary): string {
  return upperFirst(`${kind === 'catchup' ? 'catch-up' : kind} run`.trim());
}

export function describeRunProgress(run: WorkflowRunSummary): string {
  if (run.pendingGates.length > 0) {
    return `Waiting at ${formatNameList(run.pendingGates.map((gate) => gate.taskKey))}`;
  }
  const tasks = formatCount(run.taskCount, 'task');
  const duration = formatDuration(run.updatedAt - run.startedAt);
  if (run.state === 'failed') return `Failed after ${duration}`;
  if (run.state === 'succeeded') return `${tasks} in ${duration}`;
  return `${run.finishedTaskCount} of ${tasks} finished`;
}

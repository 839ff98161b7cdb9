import { streamLogEvents } from '@/services/daemon/log-events';
import { buildPath } from '@/services/daemon/paths';
import { getDaemonTime } from '@/store/connections-store';
import { getTaskSubject, keepLog } from '@/store/kept-logs-store';
import type { LogLine } from '@/types/log';
import type { GateReference } from '@/types/workflow';
import { createLogBuffer } from '@/utils/logs/log-buffer';
import { createReplayFilter } from '@/utils/logs/replay';

import type { LogSession } from './log-session';

const NEXT_ATTEMPT_DELAY_MS = 2000;
const NEXT_ATTEMPT_NOTICE: LogLine = { stream: 'notice', text: 'Next attempt' };

/** The subject of the logs that were streamed from this task instance. */
export function getStreamedTaskSubject({ workflowName, runKey, taskKey }: GateReference): string {
  return getTaskSubject(`${workflowName}.${taskKey}`, runKey);
}

function buildTaskPath({ workflowName, runKey, taskKey }: GateReference, resource: string): string {
  return buildPath('dags', workflowName, 'runs', runKey, 'tasks', taskKey, resource);
}

/** Appends the task's current attempt to the session, and returns the lines of that attempt. */
async function readAttempt(session: LogSession, path: string) {
  const attemptBuffer = createLogBuffer();
  let separator = session.buffer.getWindow().lines.length > 0 ? [NEXT_ATTEMPT_NOTICE] : [];

  await session.runWithRetry(({ client, buffer, ...options }) => {
    const removeReplay = createReplayFilter(attemptBuffer.getWindow().lines);
    return streamLogEvents(client, path, {
      ...options,
      onLines(batch) {
        const lines = removeReplay(batch);
        attemptBuffer.appendLines(lines);
        buffer.appendLines([...separator, ...lines]);
        separator = [];
      },
    });
  });
  return attemptBuffer.getWindow();
}

export async function readArchivedTaskLog(session: LogSession, task: GateReference): Promise<void> {
  await readAttempt(session, buildTaskPath(task, 'archived-log'));
  session.publish({ status: 'complete' });
}

/** The daemon streams only a running attempt, so each retry or sensor poke needs a new request. */
export async function followTaskLog(
  session: LogSession,
  serverId: string,
  task: GateReference,
  isTaskRunning: () => boolean,
): Promise<void> {
  const path = buildTaskPath(task, 'logs');
  const subject = getStreamedTaskSubject(task);
  while (true) {
    if (isTaskRunning()) {
      const occurredAt = getDaemonTime(serverId);
      const log = await readAttempt(session, path);
      if (log.lines.length > 0) {
        keepLog(serverId, { ...log, subject, run: null, occurredAt, source: 'daemon' });
      }
      session.publish({ status: 'idle' });
    }
    await session.sleep(NEXT_ATTEMPT_DELAY_MS);
  }
}

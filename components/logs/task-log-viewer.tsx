import { useEffect, useRef } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useLogSession } from '@/hooks/use-log-session';
import { getTaskSubject, selectSubjectLogs, useKeptLogs } from '@/store/kept-logs-store';
import {
  followTaskLog,
  getStreamedTaskSubject,
  readArchivedTaskLog,
} from '@/sync/logs/follow-task-log';
import type { Server } from '@/types/server';
import type { GateReference } from '@/types/workflow';
import { joinTaskAttempts } from '@/utils/logs/task-attempts';

import { LogViewer } from './log-viewer';
import { explainConnection, type MissingLogExplanation } from './missing-log';

const NO_OUTPUT_YET: MissingLogExplanation = {
  icon: 'document-text-outline',
  title: 'No output yet',
  message: 'New lines appear here as the task writes them.',
};

const NO_LOG: MissingLogExplanation = {
  icon: 'document-text-outline',
  title: 'No log for this task',
  message:
    'The scheduler has a task’s log only while the task is running, and this phone has no copy.',
};

interface TaskLogViewerProps {
  server: Server;
  task: GateReference;
  isRunning: boolean;
  /** The workflow run's ID, which pushed log tails carry. */
  runId?: string | null;
  /** A push does not name the instance of a mapped task, so its lines are shown only on failed ones. */
  hasFailed?: boolean;
  /** True if the finished task's log is still served, which only the demo does. */
  hasArchivedLog: boolean;
}

function TaskLog({
  server,
  task,
  isRunning,
  runId,
  hasFailed = false,
  hasArchivedLog,
}: TaskLogViewerProps) {
  const isRunningRef = useRef(isRunning);
  useEffect(() => {
    isRunningRef.current = isRunning;
  }, [isRunning]);
  const snapshot = useLogSession(server, (session) =>
    hasArchivedLog
      ? readArchivedTaskLog(session, task)
      : followTaskLog(session, server.id, task, () => isRunningRef.current),
  );
  const keptLogs = useKeptLogs(server.id);

  const [taskName, instanceIndex] = task.taskKey.split('#');
  const isMapped = instanceIndex !== undefined;
  const pushedLogs =
    runId && (hasFailed || !isMapped)
      ? selectSubjectLogs(keptLogs, getTaskSubject(`${task.workflowName}.${taskName}`, runId))
      : [];
  const streamedLogs = selectSubjectLogs(keptLogs, getStreamedTaskSubject(task));

  const isServed = isRunning || hasArchivedLog;

  if (snapshot.log.lines.length > 0) {
    return (
      <LogViewer
        key="streamed"
        hasFailed={hasFailed}
        log={snapshot.log}
        status={isServed ? snapshot.status : 'complete'}
      />
    );
  }
  if (pushedLogs.length + streamedLogs.length > 0) {
    const log = joinTaskAttempts([...pushedLogs, ...streamedLogs], isMapped);
    return (
      <LogViewer
        key="kept"
        hasFailed={hasFailed}
        log={log}
        status={streamedLogs.length > 0 ? 'kept' : 'pushed'}
      />
    );
  }
  if (isServed && snapshot.status === 'connecting')
    return <LoadingState label="Loading the log…" />;
  const connectionExplanation = isServed ? explainConnection(snapshot) : null;
  return (
    <ScrollBody>
      <EmptyState {...(connectionExplanation ?? (isRunning ? NO_OUTPUT_YET : NO_LOG))} />
    </ScrollBody>
  );
}

/** Fills its parent, which must not scroll. */
export function TaskLogViewer(props: TaskLogViewerProps) {
  return (
    <TaskLog key={`${getStreamedTaskSubject(props.task)}/${props.hasArchivedLog}`} {...props} />
  );
}

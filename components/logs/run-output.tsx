import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useServices } from '@/contexts/services-context';
import { fetchOlderLines } from '@/services/daemon/log-socket';
import { useJob } from '@/store/jobs-store';
import { getDaemonClient } from '@/sync/daemon-clients';
import type { LogSnapshot } from '@/sync/logs/log-session';
import type { KeptLog } from '@/types/log';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import { isFailedState } from '@/utils/runs/run-state';

import { LogViewer } from './log-viewer';
import { explainMissingLog } from './missing-log';

interface RunOutputProps {
  server: Server;
  jobName: string;
  run: Run | null;
  snapshot: LogSnapshot;
  keptLog: KeptLog | undefined;
}

/** Shows the daemon's log, or else the kept copy, or else why there is neither. */
export function RunOutput({ server, jobName, run, snapshot, keptLog }: RunOutputProps) {
  const services = useServices();
  const job = useJob(server.id, jobName);
  const socketPath = run?.logSocketPath;
  const hasFailed = isFailedState(run?.state);
  const fetchPage = socketPath
    ? (beforeIndex: number) =>
        fetchOlderLines(getDaemonClient(services, server), socketPath, beforeIndex)
    : undefined;

  const isReplaying = snapshot.status === 'live' && run?.state !== 'running';
  const streamStatus = isReplaying ? 'connecting' : snapshot.status;

  if (snapshot.log.lines.length > 0) {
    return (
      <LogViewer
        key="streamed"
        hasFailed={hasFailed}
        fetchOlderLines={fetchPage}
        log={snapshot.log}
        status={streamStatus}
      />
    );
  }
  if (keptLog && keptLog.lines.length > 0) {
    const status = keptLog.source === 'push' ? 'pushed' : 'kept';
    return <LogViewer key={status} hasFailed={hasFailed} log={keptLog} status={status} />;
  }
  if (streamStatus === 'connecting') return <LoadingState label="Loading the log…" />;
  return (
    <ScrollBody>
      <EmptyState {...explainMissingLog(job, run, snapshot)} />
    </ScrollBody>
  );
}

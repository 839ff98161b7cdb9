import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { getDaemonClient } from '@/sync/daemon-clients';
import { INITIAL_LOG_SNAPSHOT, LogSession, type LogSnapshot } from '@/sync/logs/log-session';
import { pollServer } from '@/sync/polling/poll-server';
import type { Server } from '@/types/server';

function getProblemKind({ status, problem }: LogSnapshot) {
  return status === 'stalled' ? 'timeout' : problem?.kind;
}

/** Runs the first render's `followLog` until unmount. Key the component by the log's identity. */
export function useLogSession(
  server: Server,
  followLog: (session: LogSession) => Promise<void>,
): LogSnapshot {
  const services = useServices();
  const [snapshot, setSnapshot] = useState(INITIAL_LOG_SNAPSHOT);
  const [initialFollowLog] = useState(() => followLog);

  useEffect(() => {
    let previousSnapshot = INITIAL_LOG_SNAPSHOT;
    const session = new LogSession(getDaemonClient(services, server), (nextSnapshot) => {
      // A stream can notice that the server was lost, or is back, minutes before the next poll.
      const hasConnectionChanged =
        getProblemKind(nextSnapshot) !== getProblemKind(previousSnapshot);
      if (hasConnectionChanged && services.lifecycle.isForeground()) {
        void pollServer(services, server.id);
      }
      previousSnapshot = nextSnapshot;
      setSnapshot(nextSnapshot);
    });
    void session.start(initialFollowLog);
    // Android's keep-alive service would otherwise let a log stream for hours in the background.
    const removeListener = services.lifecycle.addForegroundListener((isForeground) =>
      isForeground ? session.resume() : session.suspend(),
    );
    return () => {
      removeListener();
      session.close();
    };
  }, [services, server, initialFollowLog]);

  return snapshot;
}

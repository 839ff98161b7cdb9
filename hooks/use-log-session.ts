import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { getDaemonClient } from '@/sync/daemon-clients';
import { INITIAL_LOG_SNAPSHOT, LogSession, type LogSnapshot } from '@/sync/logs/log-session';
import type { Server } from '@/types/server';

/** Runs the first render's `followLog` until unmount. Key the component by the log's identity. */
export function useLogSession(
  server: Server,
  followLog: (session: LogSession) => Promise<void>,
): LogSnapshot {
  const services = useServices();
  const [snapshot, setSnapshot] = useState(INITIAL_LOG_SNAPSHOT);
  const [initialFollowLog] = useState(() => followLog);

  useEffect(() => {
    const session = new LogSession(getDaemonClient(services, server), setSnapshot);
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

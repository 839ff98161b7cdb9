import { attemptAsync } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useServices } from '@/contexts/services-context';
import { useLogSession } from '@/hooks/use-log-session';
import { useShareRun } from '@/hooks/use-share-run';
import { findRunLog, findSuccessLog, useKeptLogs } from '@/store/kept-logs-store';
import { captureBaselineLog } from '@/sync/kept-logs/capture-baseline';
import { followRunLog } from '@/sync/logs/follow-run-log';
import { pollServer } from '@/sync/polling/poll-server';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import { getJobRoute } from '@/utils/routes';
import { isFailedState } from '@/utils/runs/run-state';

import { LogChanges } from './log-changes';
import { RunDetails } from './run-details';
import { RunHeadline } from './run-headline';
import { RunOutput } from './run-output';

const RUN_TABS = [
  { value: 'log', label: 'Log' },
  { value: 'changes', label: 'Changes' },
  { value: 'details', label: 'Details' },
] as const;
const TABS_WITHOUT_CHANGES = RUN_TABS.filter(({ value }) => value !== 'changes');

interface RunLogProps {
  server: Server;
  jobName: string;
  /** Null attaches to the latest run, and stays with that run after it ends. */
  finishedRun: Run | null;
}

export function RunLog({ server, jobName, finishedRun }: RunLogProps) {
  const services = useServices();
  const [tab, setTab] = useState<(typeof RUN_TABS)[number]['value']>('log');
  // On a small phone, the keyboard and the headline together would leave no room for the log.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const shareRun = useShareRun(server.name, jobName);
  const snapshot = useLogSession(server, async (session) => {
    await followRunLog(session, server.id, jobName, finishedRun);
    if (finishedRun === null) return pollServer(services, server.id);
    // Without a baseline only the Changes tab is missing, so its failure is not the log's.
    await attemptAsync(() => captureBaselineLog(services, server, jobName, finishedRun));
  });

  const run = finishedRun ?? snapshot.run;
  const keptLogs = useKeptLogs(server.id);
  const keptLog = findRunLog(keptLogs, jobName, run);
  const isComparable = run && isFailedState(run.state) && Boolean(keptLog?.lines.length);
  const successLog = isComparable ? findSuccessLog(keptLogs, jobName, run) : undefined;
  const { lines } = snapshot.log.lines.length === 0 && keptLog ? keptLog : snapshot.log;

  return (
    <Screen
      title={jobName || 'Run'}
      subtitle={server.name}
      parentRoute={getJobRoute(server.id, jobName)}
      actions={
        run && (
          <IconOnlyButton
            icon="share-outline"
            label="Share summary"
            onPress={() => shareRun(run, lines)}
          />
        )
      }
    >
      {!isKeyboardVisible && (
        <View className="gap-2 px-4 pb-2">
          <ConnectionBanner isCompact server={server} />
          {run && (
            <>
              <RunHeadline serverId={server.id} run={run} />
              <SegmentedControl
                label="Run sections"
                options={successLog ? RUN_TABS : TABS_WITHOUT_CHANGES}
                value={tab}
                onChange={setTab}
              />
            </>
          )}
        </View>
      )}
      {tab === 'log' || run === null ? (
        <RunOutput
          server={server}
          jobName={jobName}
          run={run}
          snapshot={snapshot}
          keptLog={keptLog}
        />
      ) : (
        <ScrollBody key={tab}>
          {tab === 'changes' && keptLog && successLog && (
            <LogChanges log={keptLog} successLog={successLog} />
          )}
          {tab === 'details' && <RunDetails server={server} jobName={jobName} run={run} />}
        </ScrollBody>
      )}
    </Screen>
  );
}

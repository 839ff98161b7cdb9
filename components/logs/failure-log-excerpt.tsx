import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useDaemonQuery } from '@/hooks/use-daemon-query';
import { useNodeServer } from '@/hooks/use-node-server';
import { useShareRun } from '@/hooks/use-share-run';
import { getConnectionProblem } from '@/services/transport/request-error';
import { useJob } from '@/store/jobs-store';
import { findRunLog, useKeptLogs } from '@/store/kept-logs-store';
import { captureRunLog } from '@/sync/kept-logs/capture-logs';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import { selectExcerpt } from '@/utils/logs/error-lines';
import { getRunRoute } from '@/utils/runs/run-route';

import { LogLineRow } from './log-line-row';
import { explainMissingLog } from './missing-log';
import { PeerLogNotice } from './peer-log-notice';

interface FailureLogExcerptProps {
  server: Server;
  jobName: string;
  run: Run;
}

/** Requests a log that automatic capture did not keep, and explains its absence. */
function MissingExcerpt({ server, jobName, run }: FailureLogExcerptProps) {
  const services = useServices();
  const job = useJob(server.id, jobName);
  const capture = useDaemonQuery(server, {
    key: ['log-capture', jobName, run.startedAt, run.endedAt],
    fetchData: () => captureRunLog(services, { serverId: server.id, jobName, run }),
    refetchIntervalMs: false,
    isPersisted: false,
  });
  const { title, message } = explainMissingLog(job, run, {
    status: capture.data ?? 'failed',
    problem: capture.error && getConnectionProblem(capture.error),
  });
  return (
    <Text variant="detail" color="muted" className="px-3">
      {capture.isPending ? 'Loading the log…' : `${title}. ${message}`}
    </Text>
  );
}

function KeptExcerpt({ server, jobName, run }: FailureLogExcerptProps) {
  const lines = findRunLog(useKeptLogs(server.id), jobName, run)?.lines ?? [];
  const excerptLines = selectExcerpt(lines);
  const shareRun = useShareRun(server.name, jobName);

  return (
    <View testID="failure-log-excerpt" className="overflow-hidden rounded-xl bg-card">
      <View className="flex-row items-center pl-4 pr-1">
        <Text role="heading" variant="detailStrong" color="muted" className="flex-1">
          Last log lines
        </Text>
        <IconOnlyButton
          icon="share-outline"
          label="Share summary"
          onPress={() => shareRun(run, lines)}
        />
      </View>
      <View className="px-1 pb-3">
        {excerptLines.map((line, index) => (
          <LogLineRow
            key={index}
            line={line}
            numberOfLines={index === excerptLines.length - 1 ? 8 : 3}
          />
        ))}
        {excerptLines.length === 0 && (
          <MissingExcerpt server={server} jobName={jobName} run={run} />
        )}
      </View>
      <View className="border-t border-line">
        <Button
          label="Open full log"
          variant="link"
          onPress={() => router.push(getRunRoute(server.id, jobName, run))}
        />
      </View>
    </View>
  );
}

/** The last kept lines of a failed run, from the saved server that executed it. */
export function FailureLogExcerpt({ server, jobName, run }: FailureLogExcerptProps) {
  const nodeServer = useNodeServer(server, run.peerName);
  if (nodeServer) {
    return <KeptExcerpt server={nodeServer} jobName={jobName} run={{ ...run, peerName: null }} />;
  }
  if (run.peerName === null) return null;
  return <PeerLogNotice server={server} jobName={jobName} peerName={run.peerName} run={run} />;
}

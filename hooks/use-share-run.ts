import { Share } from 'react-native';

import type { LogLine } from '@/types/log';
import type { Run } from '@/types/run';
import { formatRunSummary } from '@/utils/logs/run-summary';

import { useAsyncAction } from './use-async-action';

/** Returns a function that opens the system share sheet with a run's plain-text summary. */
export function useShareRun(serverName: string, jobName: string) {
  const share = useAsyncAction(
    (message: string) => Share.share({ message }),
    'Could not open the share sheet.',
  );
  return (run: Run, lines: LogLine[]) =>
    share.run(formatRunSummary({ serverName, jobName, run, lines }));
}

import { Text as NativeText, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import type { KeptLog } from '@/types/log';
import { formatCount, formatExactTime } from '@/utils/format';
import { diffLogs, type DiffRow } from '@/utils/logs/log-diff';

import { LOG_TEXT_CLASS } from './log-line-row';

const ROW_STYLES: Record<DiffRow['kind'], { marker: string; className: string }> = {
  added: { marker: '+', className: 'bg-danger/10 text-danger' },
  removed: { marker: '−', className: 'bg-info/10 text-info' },
  unchanged: { marker: ' ', className: 'text-muted' },
  collapsed: { marker: '…', className: 'bg-bar py-1 text-muted' },
};

function isPartialLog({ source, firstIndex, lines }: KeptLog): boolean {
  return source === 'push' || firstIndex > 0 || lines.some((line) => line.stream === 'notice');
}

interface LogChangesProps {
  log: KeptLog;
  successLog: KeptLog;
}

export function LogChanges({ log, successLog }: LogChangesProps) {
  const rows = diffLogs(successLog.lines, log.lines);
  const addedCount = rows.filter((row) => row.kind === 'added').length;
  const removedCount = rows.filter((row) => row.kind === 'removed').length;
  const isPartial = isPartialLog(log) || isPartialLog(successLog);
  const basis = `Compared with the successful run of ${formatExactTime(successLog.occurredAt)}, ignoring timestamps.`;
  const description = isPartial ? `${basis} Only the kept lines are compared.` : basis;

  if (addedCount + removedCount === 0) {
    return (
      <EmptyState icon="git-compare-outline" title="The output is the same" message={description} />
    );
  }
  return (
    <>
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-x-4">
          <Text
            variant="bodyStrong"
            color="danger"
          >{`+ ${formatCount(addedCount, 'new line')}`}</Text>
          <Text
            variant="bodyStrong"
            color="info"
          >{`− ${formatCount(removedCount, 'missing line')}`}</Text>
        </View>
        <Text variant="detail" color="muted">
          {description}
        </Text>
      </View>
      <View className="overflow-hidden rounded-xl bg-card py-2">
        {rows.map(({ kind, text }, index) => (
          <NativeText
            key={index}
            testID={`diff-${kind}`}
            selectable
            maxFontSizeMultiplier={2}
            className={`${LOG_TEXT_CLASS} ${ROW_STYLES[kind].className}`}
          >
            {`${ROW_STYLES[kind].marker} ${text}`}
          </NativeText>
        ))}
      </View>
    </>
  );
}

import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { DAY_MS, HOUR_MS } from '@/constants/time';
import { useClockValue } from '@/hooks/use-now';
import { updateSuppression, useJobPaging, useServerPaging } from '@/store/paging-settings-store';
import type { PagingScope } from '@/types/paging';
import { describeMute, INDEFINITE_MUTE } from '@/utils/paging/suppression';

const MUTE_OPTIONS = [
  { label: 'For 1 hour', durationMs: HOUR_MS },
  { label: 'For 8 hours', durationMs: 8 * HOUR_MS },
  { label: 'For 24 hours', durationMs: DAY_MS },
  { label: 'For 7 days', durationMs: 7 * DAY_MS },
  { label: 'Until I turn it off', durationMs: Infinity },
];

function getMuteEnd(durationMs: number): number {
  return Math.min(Date.now() + durationMs, INDEFINITE_MUTE);
}

export function MuteRow({ scope }: { scope: PagingScope }) {
  const serverPaging = useServerPaging(scope.serverId);
  const jobPaging = useJobPaging(scope);
  const serverMute = useClockValue((now) => describeMute(serverPaging, now));
  const jobMute = useClockValue((now) => describeMute(jobPaging, now));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const title = scope.jobName === null ? 'Mute this server' : 'Mute this job';
  const ownMute = scope.jobName === null ? serverMute : jobMute;
  const status = ownMute ?? (serverMute === null ? 'Off' : `${serverMute}, with its server`);

  function setMutedUntil(mutedUntil: number | null): void {
    setIsSheetOpen(false);
    updateSuppression(scope, { mutedUntil });
  }

  return (
    <>
      <ListRow
        icon="notifications-off-outline"
        iconColor={ownMute === null ? 'muted' : 'warning'}
        title={title}
        subtitle={jobPaging.isCritical ? 'A critical job is never muted' : status}
        isDisabled={jobPaging.isCritical}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <RowGroup>
          {MUTE_OPTIONS.map(({ label, durationMs }) => (
            <ListRow
              key={label}
              title={label}
              trailing={false}
              onPress={() => setMutedUntil(getMuteEnd(durationMs))}
            />
          ))}
        </RowGroup>
        <Text variant="footnote" color="muted">
          Alerts still reach the inbox, and gates and critical jobs break through. What is still
          open when the mute ends alerts you then.
        </Text>
        {ownMute !== null && <Button label="Unmute" onPress={() => setMutedUntil(null)} />}
      </Sheet>
    </>
  );
}

import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DenialNote } from '@/components/ui/denial-note';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { useNow } from '@/hooks/use-now';
import type { PauseRequest } from '@/services/daemon/job-controls';
import { formatShortTime } from '@/utils/jobs/job-texts';

/** The daemon accepts at most 30 days and a note of 500 characters. */
const MAX_NOTE_LENGTH = 500;
const DURATION_OPTIONS = [
  { label: '15 minutes', durationMs: 15 * MINUTE_MS },
  { label: '1 hour', durationMs: HOUR_MS },
  { label: '4 hours', durationMs: 4 * HOUR_MS },
  { label: '8 hours', durationMs: 8 * HOUR_MS },
  { label: '24 hours', durationMs: DAY_MS },
  { label: '7 days', durationMs: 7 * DAY_MS },
  { label: '30 days', durationMs: 30 * DAY_MS },
];

interface PauseSheetProps {
  isOpen: boolean;
  serverId: string;
  /** Why the job cannot be paused, or null if it can. */
  denial: string | null;
  onPause: (request: PauseRequest) => void;
  onClose: () => void;
}

export function PauseSheet({ isOpen, serverId, denial, onPause, onClose }: PauseSheetProps) {
  const now = useNow(MINUTE_MS, serverId);
  const [note, setNote] = useState('');

  function submitPause(durationMs: number): void {
    Keyboard.dismiss();
    onClose();
    onPause({ durationSeconds: durationMs / SECOND_MS, note: note.trim() });
    setNote('');
  }

  return (
    <Sheet isOpen={isOpen} title="Pause for how long?" onClose={onClose}>
      <Text color="muted">Scheduled runs are skipped, then the job resumes by itself.</Text>
      {/* The sheet's portal updates one render late, which would move a controlled input's caret. */}
      <TextField
        isInSheet
        label="Note (optional)"
        placeholder="Why it is paused"
        autoCapitalize="sentences"
        returnKeyType="done"
        maxLength={MAX_NOTE_LENGTH}
        defaultValue={note}
        onChangeText={setNote}
      />
      <DenialNote denial={denial} />
      <RowGroup>
        {DURATION_OPTIONS.map(({ label, durationMs }) => (
          <ListRow
            key={label}
            title={label}
            value={`until ${formatShortTime(now + durationMs, now)}`}
            trailing={false}
            isDisabled={denial !== null}
            onPress={() => submitPause(durationMs)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

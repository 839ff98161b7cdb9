import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormField } from '@/components/forms/form-field';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SECOND_MS } from '@/constants/time';
import { maxRuntimesStore } from '@/store/sla-store';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { formatDuration } from '@/utils/format';
import { maxRuntimeFormSchema, RUNTIME_UNITS } from '@/utils/schedule/form-schemas';
import { getLongestRunMs } from '@/utils/sla/longest-run';

const DEFAULT_UNIT_SECONDS = 60;

interface MaxRuntimeFormProps {
  job: Job;
  savedSeconds: number | undefined;
  onSave: (seconds: number | null) => void;
}

function getDefaultValues(savedSeconds: number | undefined) {
  if (savedSeconds === undefined) return { amount: '', unitSeconds: DEFAULT_UNIT_SECONDS };
  const unitSeconds = RUNTIME_UNITS.findLast(({ value }) => savedSeconds % value === 0)?.value ?? 1;
  return { amount: String(savedSeconds / unitSeconds), unitSeconds };
}

function MaxRuntimeForm({ job, savedSeconds, onSave }: MaxRuntimeFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(maxRuntimeFormSchema),
    defaultValues: getDefaultValues(savedSeconds),
  });
  const submitForm = handleSubmit(({ seconds }) => onSave(seconds));
  const longestMs = getLongestRunMs(job, 'succeeded');
  const historyHint = longestMs > 0 ? `\nLongest recent success: ${formatDuration(longestMs)}` : '';

  return (
    <>
      <FormField
        control={control}
        name="amount"
        isInSheet
        label="Alert me when a run takes more than"
        hint={`The run is not stopped.${historyHint}`}
        keyboardType="decimal-pad"
        onSubmitEditing={() => void submitForm()}
      />
      <Controller
        control={control}
        name="unitSeconds"
        render={({ field }) => (
          <SegmentedControl
            label="Unit"
            options={RUNTIME_UNITS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button label="Save" onPress={() => void submitForm()} />
      {savedSeconds !== undefined && (
        <Button variant="secondary" label="Remove the limit" onPress={() => onSave(null)} />
      )}
    </>
  );
}

export function MaxRuntimeRow({ server, job }: { server: Server; job: Job }) {
  const [isOpen, setIsOpen] = useState(false);
  const savedSeconds = maxRuntimesStore.useItem(server.id, job.name);
  const seconds = job.slaThresholds.long ?? savedSeconds;
  const isSetOnServer = job.slaThresholds.long !== undefined;

  function saveLimit(newSeconds: number | null): void {
    if (newSeconds === null) maxRuntimesStore.deleteItems(server.id, [job.name]);
    else maxRuntimesStore.putItems(server.id, [[job.name, newSeconds]]);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="hourglass-outline"
        title="Maximum runtime"
        subtitle={isSetOnServer ? 'Set on the server' : undefined}
        value={seconds === undefined ? 'None' : formatDuration(seconds * SECOND_MS)}
        onPress={isSetOnServer ? undefined : () => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Maximum runtime" onClose={() => setIsOpen(false)}>
        <MaxRuntimeForm job={job} savedSeconds={savedSeconds} onSave={saveLimit} />
      </Sheet>
    </>
  );
}

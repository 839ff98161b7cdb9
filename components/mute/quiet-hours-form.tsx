import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { DiscardGuard } from '@/components/forms/discard-guard';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/list-row';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import type { ParentQuietHours } from '@/hooks/use-quiet-hours';
import { postToast } from '@/store/toast-store';
import type { QuietHours } from '@/types/paging';
import { DEFAULT_QUIET_HOURS, describeQuietHours } from '@/utils/paging/quiet-hours';
import {
  parseFormValues,
  quietHoursFormSchema,
  type QuietHoursFormValues,
  createFormValues,
} from '@/utils/paging/quiet-hours-form';

import { QuietPeriodFields } from './quiet-period-fields';

interface QuietHoursFormProps {
  ownHours: QuietHours | null;
  /** Null for the phone's quiet hours, which inherit nothing. */
  parent: ParentQuietHours | null;
  onSave: (quietHours: QuietHours | null) => void;
}

export function QuietHoursForm({ ownHours, parent, onSave }: QuietHoursFormProps) {
  const inheritedHours = parent?.quietHours ?? DEFAULT_QUIET_HOURS;
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(quietHoursFormSchema),
    defaultValues: createFormValues(ownHours, inheritedHours),
  });
  const { field: mode } = useController({ control, name: 'mode' });

  function saveValues(values: QuietHoursFormValues): void {
    onSave(parseFormValues(values, ownHours ?? inheritedHours));
    reset(values);
    postToast('Quiet hours saved');
  }

  function getModeProps(value: QuietHoursFormValues['mode']) {
    return {
      role: 'radio',
      isSelected: mode.value === value,
      onPress: () => mode.onChange(value),
    } as const;
  }

  return (
    <ScrollBody>
      <Text color="muted">
        During quiet hours, alerts go to the inbox only. Gates and critical jobs break through. What
        is still open at the end alerts you then.
      </Text>
      <RowGroup>
        {parent && (
          <ChoiceRow
            title={parent.label}
            subtitle={describeQuietHours(parent.quietHours)}
            {...getModeProps('inherited')}
          />
        )}
        <ChoiceRow title="Never quiet" {...getModeProps('off')} />
        <ChoiceRow title="Quiet at set times" {...getModeProps('on')} />
      </RowGroup>
      {mode.value === 'on' && <QuietPeriodFields control={control} />}
      <Button label="Save" isDisabled={!formState.isDirty} onPress={handleSubmit(saveValues)} />
      <DiscardGuard hasChanges={formState.isDirty} />
    </ScrollBody>
  );
}

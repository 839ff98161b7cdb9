import { xor } from 'es-toolkit';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { FilterChip } from '@/components/ui/filter-chip';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { formatMinuteOfDay, WEEKDAYS } from '@/utils/paging/quiet-hours';
import { parseTimeOfDay, type QuietHoursFormValues } from '@/utils/paging/quiet-hours-form';

const WORKDAY_COUNT = 5;

interface FieldProps {
  control: Control<QuietHoursFormValues>;
}

function TimeOfDayField({
  control,
  name,
  label,
}: FieldProps & { name: 'start' | 'end'; label: string }) {
  const { field, fieldState } = useController({ control, name });

  function normalizeText(): void {
    const minuteOfDay = parseTimeOfDay(field.value);
    if (minuteOfDay !== null) field.onChange(formatMinuteOfDay(minuteOfDay));
  }

  return (
    <TextField
      label={label}
      className="flex-1"
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      selectTextOnFocus
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={normalizeText}
    />
  );
}

function WeekdayField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <View role="group" aria-label="Starting on">
      <Text variant="bodyStrong">Starting on</Text>
      {[WEEKDAYS.slice(0, WORKDAY_COUNT), WEEKDAYS.slice(WORKDAY_COUNT)].map((days, index) => (
        <View key={index} className="flex-row flex-wrap gap-x-2">
          {days.map(({ label, value }) => (
            <FilterChip
              key={value}
              label={label}
              isSelected={field.value.includes(value)}
              onPress={() => field.onChange(xor(field.value, [value]))}
            />
          ))}
        </View>
      ))}
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

export function QuietPeriodFields({ control }: FieldProps) {
  return (
    <>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <TimeOfDayField control={control} name="start" label="From" />
          <TimeOfDayField control={control} name="end" label="Until" />
        </View>
        <Text variant="detail" color="muted">
          In this phone’s time zone. Equal times mean 24 hours.
        </Text>
      </View>
      <WeekdayField control={control} />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { DAY_MS } from '@/constants/time';
import { formatWallClock, formatWallDate } from '@/utils/cron/wall-time';
import { wallTimeFormSchema } from '@/utils/schedule/form-schemas';

interface WallTimeFormProps {
  /** A whole minute. */
  wallTime: number;
  timeLabel: string;
  onSubmit: (wallTime: number) => void;
}

export function WallTimeForm({ wallTime, timeLabel, onSubmit }: WallTimeFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(wallTimeFormSchema),
    values: { day: wallTime - (wallTime % DAY_MS), time: formatWallClock(wallTime) },
  });
  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    onSubmit(values.wallTime);
  });

  return (
    <View className="gap-3">
      <Controller
        control={control}
        name="day"
        render={({ field }) => (
          <Stepper
            unit="day"
            value={formatWallDate(field.value)}
            onStep={(direction) => {
              field.onChange(field.value + direction * DAY_MS);
              void submitForm();
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="time"
        render={({ field, fieldState }) => (
          <TextField
            isInSheet
            isMonospace
            label={timeLabel}
            keyboardType="numbers-and-punctuation"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
            trailing={<Button variant="link" label="Check" onPress={() => void submitForm()} />}
          />
        )}
      />
    </View>
  );
}

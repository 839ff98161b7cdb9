import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Masks the text, with a button that reveals it. */
  isSecret?: boolean;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  isSecret = false,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      autoComplete="off"
      secureTextEntry={isSecret && !isRevealed}
      onChangeText={(text) => {
        onChangeText?.(text);
        field.onChange(text);
      }}
      onBlur={(event) => {
        onBlur?.(event);
        field.onBlur();
      }}
      trailing={
        isSecret && (
          <IconOnlyButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide text' : 'Show text'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
    />
  );
}

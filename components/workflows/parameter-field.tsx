import { compact } from 'es-toolkit';
import { type KeyboardTypeOptions, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/choice-row';
import { FieldMessage } from '@/components/ui/field-message';
import { RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { ParameterValue, WorkflowParameter } from '@/types/workflow';
import { listChoices } from '@/utils/workflows/parameters';

interface ParameterFieldProps {
  parameter: WorkflowParameter;
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** The numeric pads have no minus key. */
function getKeyboardType({ type, minimum }: WorkflowParameter): KeyboardTypeOptions {
  if (type === 'string') return 'default';
  if (minimum === null || minimum < 0) return 'numbers-and-punctuation';
  return type === 'integer' ? 'number-pad' : 'decimal-pad';
}

function formatChoice(choice: ParameterValue): string {
  if (typeof choice !== 'boolean') return String(choice);
  return choice ? 'Yes' : 'No';
}

export function ParameterField({ parameter, text, error, onChangeText }: ParameterFieldProps) {
  const { name, description, pattern, defaultValue } = parameter;
  const choices = listChoices(parameter);
  const label = defaultValue === null ? `${name} (required)` : name;

  if (!choices) {
    return (
      <TextField
        isInSheet
        label={label}
        value={text}
        error={error}
        hint={compact([description, pattern && `Format: ${pattern}`]).join('\n') || undefined}
        keyboardType={getKeyboardType(parameter)}
        onChangeText={onChangeText}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      <Text variant="bodyStrong">{label}</Text>
      <RowGroup>
        {choices.map((choice) => (
          <ChoiceRow
            key={String(choice)}
            role="radio"
            title={formatChoice(choice)}
            isSelected={String(choice) === text}
            onPress={() => onChangeText(String(choice))}
          />
        ))}
      </RowGroup>
      <FieldMessage error={error} hint={description} />
    </View>
  );
}

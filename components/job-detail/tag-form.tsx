import { zodResolver } from '@hookform/resolvers/zod';
import { difference, uniq } from 'es-toolkit';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FilterChip } from '@/components/ui/filter-chip';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { parseTags, tagFormSchema } from '@/utils/jobs/tags';

const MAX_SUGGESTIONS = 8;

interface TagFormProps {
  initialText: string;
  serverTags: string[];
  /** The user's tags on all jobs, offered as suggestions. */
  usedTags: string[];
  onChangeText: (text: string) => void;
  onSave: (tags: string[]) => void;
}

export function TagForm({ initialText, serverTags, usedTags, onChangeText, onSave }: TagFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tagFormSchema),
    defaultValues: { text: initialText },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const tags = parseTags(field.value);
  const suggestions = difference(uniq(usedTags), tags).slice(0, MAX_SUGGESTIONS);

  const submitTags = handleSubmit(({ text }) => {
    Keyboard.dismiss();
    onSave(parseTags(text));
  });

  function changeText(text: string): void {
    field.onChange(text);
    onChangeText(text);
  }

  return (
    <>
      <TextField
        isInSheet
        label="Your tags"
        placeholder="database, nightly"
        hint="Separate tags with commas. They stay on this phone."
        returnKeyType="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={changeText}
        onSubmitEditing={() => void submitTags()}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((tag) => (
            <FilterChip
              key={tag}
              label={`Add #${tag}`}
              onPress={() => changeText([...tags, tag].join(', '))}
            />
          ))}
        </View>
      )}
      {serverTags.length > 0 && (
        <Text
          variant="detail"
          color="muted"
        >{`Also tagged on the server: ${serverTags.join(', ')}`}</Text>
      )}
      <Button label="Save tags" onPress={() => void submitTags()} />
    </>
  );
}

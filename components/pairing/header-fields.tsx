import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FormField } from '@/components/forms/form-field';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import type { AddressFormInput } from '@/utils/pairing-forms';

export function HeaderFields({ canAddHeader }: { canAddHeader: boolean }) {
  const { control } = useFormContext<AddressFormInput>();
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3 rounded-xl border border-line px-3 pt-3">
          <FormField
            control={control}
            name={`headers.${index}.name`}
            label={`Header ${index + 1} name`}
            placeholder="CF-Access-Client-Id"
            isMonospace
          />
          <FormField
            control={control}
            name={`headers.${index}.value`}
            label={`Header ${index + 1} value`}
            isSecret
            isMonospace
          />
          <Button
            label="Remove"
            accessibilityLabel={`Remove header ${index + 1}`}
            variant="link"
            className="-mr-3 -mt-2 self-end"
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <RowGroup>
        <ListRow
          icon="key-outline"
          title="Add a header"
          subtitle="For a proxy or access gateway"
          trailing={<Icon name="add" color={canAddHeader ? 'link' : 'muted'} />}
          isDisabled={!canAddHeader}
          onPress={() => append({ name: '', value: '' }, { shouldFocus: false })}
        />
      </RowGroup>
    </>
  );
}

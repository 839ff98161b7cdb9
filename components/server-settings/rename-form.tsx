import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { DiscardGuard } from '@/components/forms/discard-guard';
import { FormField } from '@/components/forms/form-field';
import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { updateServer } from '@/store/servers-store';
import { postToast } from '@/store/toast-store';
import type { Server } from '@/types/server';
import { nameFormSchema } from '@/utils/pairing-forms';

export function RenameForm({ server }: { server: Server }) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: server.name },
  });
  const { isDirty } = useFormState({ control });
  const rename = useAsyncAction(async (name: string) => {
    await updateServer(server.id, { name });
    reset({ name });
    postToast('Server renamed');
  }, 'The name was not saved. Try again.');
  const submitForm = handleSubmit(({ name }) => rename.run(name));

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => isDirty && void submitForm()}
      />
      {isDirty && (
        <Button label="Save name" isLoading={rename.isPending} onPress={() => void submitForm()} />
      )}
      <DiscardGuard hasChanges={isDirty} />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { DiscardGuard } from '@/components/forms/discard-guard';
import { FormLoader } from '@/components/forms/form-loader';
import { AddressFields } from '@/components/pairing/address-fields';
import { SaveBar } from '@/components/pairing/save-bar';
import { Button } from '@/components/ui/button';
import { ConfirmationModal } from '@/components/ui/confirmation-modal';
import { navigateBack, Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useDemoDenial } from '@/hooks/use-action-denial';
import { loadAddressForm } from '@/sync/pairing/address-forms';
import { removeSecondaryAddress, saveServerAddress } from '@/sync/pairing/edit-server';
import type { Server } from '@/types/server';
import { type AddressSlot, getSlotAddress } from '@/utils/network/address-slot';
import {
  type AddressFormInput,
  addressFormSchema,
  type AddressFormValues,
} from '@/utils/pairing-forms';
import { getServerSettingsRoute } from '@/utils/routes';

interface AddressEditorProps {
  server: Server;
  slot: AddressSlot;
}

function AddressForm({
  server,
  slot,
  initialValues,
}: AddressEditorProps & { initialValues: AddressFormInput }) {
  const services = useServices();
  const denial = useDemoDenial();
  const form = useForm({ resolver: zodResolver(addressFormSchema), defaultValues: initialValues });
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: (change: AddressFormValues | 'remove') =>
      change === 'remove'
        ? removeSecondaryAddress(services, server.id)
        : saveServerAddress(services, server, slot, change),
  });

  // In an effect, so that the discard guard is already off.
  useEffect(() => {
    if (isSuccess) navigateBack(getServerSettingsRoute(server.id));
  }, [isSuccess, server.id]);

  return (
    <FormProvider {...form}>
      <ScrollBody>
        <Text color="muted">
          {slot === 'secondary' &&
            'Nightjar switches to it when the first address stops answering. '}
          Saving sends this server’s access token to the address.
        </Text>
        <AddressFields payloadFingerprint={null} isReadOnly={denial !== null} />
        {slot === 'secondary' && initialValues.address !== '' && (
          <Button
            label="Remove second address"
            variant="destructive"
            isDisabled={isPending}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </ScrollBody>
      <SaveBar
        error={error}
        denial={denial}
        isSaving={isPending || isSuccess}
        onSave={form.handleSubmit((values) => mutate(values))}
      />
      <ConfirmationModal
        isOpen={isConfirmingRemoval}
        title="Remove the second address?"
        message="Its headers are deleted, and Nightjar uses only the first address."
        actionLabel="Remove"
        isDestructive
        onAccept={() => mutate('remove')}
        onDismiss={() => setIsConfirmingRemoval(false)}
      />
      <DiscardGuard hasChanges={isDirty && !isSuccess} />
    </FormProvider>
  );
}

export function AddressEditor({ server, slot }: AddressEditorProps) {
  const services = useServices();
  return (
    <Screen
      title={slot === 'primary' ? 'First address' : 'Second address'}
      subtitle={server.name}
      parentRoute={getServerSettingsRoute(server.id)}
    >
      <FormLoader loadValues={() => loadAddressForm(services, getSlotAddress(server, slot))}>
        {(values) => <AddressForm server={server} slot={slot} initialValues={values} />}
      </FormLoader>
    </Screen>
  );
}

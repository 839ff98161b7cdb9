import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { DiscardGuard } from '@/components/forms/discard-guard';
import { FormField } from '@/components/forms/form-field';
import { Button } from '@/components/ui/button';
import { openPairConfirm } from '@/hooks/use-pairing';
import type { Server } from '@/types/server';
import type { NearbyServer } from '@/utils/network/nearby-servers';
import { manualEntrySchema } from '@/utils/pairing-forms';

import { NearbyServers } from './nearby-servers';
import { PasteLinkButton } from './paste-link-button';

export function ManualEntryForm({ repairedServer }: { repairedServer: Server | undefined }) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(manualEntrySchema),
    defaultValues: { address: repairedServer?.baseUrl ?? '', credential: '' },
  });
  const { isDirty } = useFormState({ control });
  const [nearbyServer, setNearbyServer] = useState<NearbyServer | null>(null);

  const submitForm = handleSubmit((payload) => {
    Keyboard.dismiss();
    const name = nearbyServer?.url === payload.url ? nearbyServer.name : payload.name;
    openPairConfirm({ ...payload, name }, repairedServer);
  });

  function selectNearbyServer(server: NearbyServer): void {
    setNearbyServer(server);
    setValue('address', server.url, { shouldValidate: true });
  }

  return (
    <>
      <FormField
        control={control}
        name="address"
        label="Server address"
        placeholder="nas.local:8080"
        hint="Include the port and any sub-path."
        inputMode="url"
      />
      <FormField
        control={control}
        name="credential"
        label="Pairing code or access token"
        hint="Leave it empty if the server asks for neither."
        isSecret
        isMonospace
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <View className="gap-1">
        <Button label="Continue" onPress={() => void submitForm()} />
        <PasteLinkButton repairedServer={repairedServer} />
      </View>
      <NearbyServers onSelect={selectNearbyServer} />
      <DiscardGuard hasChanges={isDirty} />
    </>
  );
}

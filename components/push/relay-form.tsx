import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { DiscardGuard } from '@/components/forms/discard-guard';
import { FormField } from '@/components/forms/form-field';
import { Button } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsDemo } from '@/store/servers-store';
import { postToast } from '@/store/toast-store';
import { probeRelay, setRelayUrl } from '@/sync/push/relay-address';
import { DEMO_DENIAL } from '@/utils/actions/action-policy';
import { relayFormSchema } from '@/utils/push/relay-form';
import { describeRelayProblem } from '@/utils/push/relay-problem';

export function RelayForm({ relayUrl }: { relayUrl: string | null }) {
  const services = useServices();
  const { configuredRelayUrl } = services;
  const isDemo = useIsDemo();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(relayFormSchema),
    defaultValues: { address: relayUrl ?? '' },
  });
  const { isDirty } = useFormState({ control });

  async function saveAddress(address: string): Promise<void> {
    if (await setRelayUrl(services, address)) {
      reset({ address });
      postToast('Relay saved');
    } else {
      setError('address', {
        message: 'The address could not be saved. Free some space and try again.',
      });
    }
  }

  const saveTypedAddress = useAsyncAction(async ({ address }: { address: string }) => {
    const problem = await probeRelay(services, address);
    if (problem) setError('address', { message: describeRelayProblem(problem) });
    else await saveAddress(address);
  });
  const submitForm = () => void handleSubmit(saveTypedAddress.run)();

  return (
    <View className="gap-3">
      <FormField
        control={control}
        name="address"
        label="Relay address"
        placeholder="https://relay.example.com"
        hint={isDemo ? DEMO_DENIAL : undefined}
        inputMode="url"
        returnKeyType="done"
        readOnly={isDemo}
        onSubmitEditing={isDemo ? undefined : submitForm}
      />
      <Button
        label="Save"
        isDisabled={isDemo}
        isLoading={saveTypedAddress.isPending}
        onPress={submitForm}
      />
      {!isDemo && configuredRelayUrl !== null && relayUrl !== configuredRelayUrl && (
        <Button
          variant="secondary"
          label="Use the default relay"
          onPress={() => void saveAddress(configuredRelayUrl)}
        />
      )}
      <DiscardGuard hasChanges={isDirty} />
    </View>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useController, useForm, useFormState } from 'react-hook-form';

import { DiscardGuard } from '@/components/forms/discard-guard';
import { FormField } from '@/components/forms/form-field';
import { FormLoader } from '@/components/forms/form-loader';
import { PushSwitchRow } from '@/components/push/push-switch-row';
import { RowGroup } from '@/components/ui/list-row';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useServices } from '@/contexts/services-context';
import { useSavePairing } from '@/hooks/use-pairing';
import { type PairingDraft, startPairingDraft } from '@/store/pairing-store';
import { findServerByAddress, loadPairingForm } from '@/sync/pairing/address-forms';
import { hasPairingReason } from '@/sync/pairing/pairing-error';
import {
  type PairingFormInput,
  pairingFormSchema,
  type PairingFormValues,
} from '@/utils/pairing-forms';

import { AddressFields } from './address-fields';
import { SaveBar } from './save-bar';

function getRepairAction(draft: PairingDraft, { address }: PairingFormValues) {
  const server = findServerByAddress(address.baseUrl);
  const payload = { ...draft, url: address.baseUrl, transport: address.transport };
  return (
    server && {
      label: `Re-pair ${server.name}`,
      onPress: () => startPairingDraft(payload, server.id),
    }
  );
}

function LoadedForm({
  draft,
  initialValues,
}: {
  draft: PairingDraft;
  initialValues: PairingFormInput;
}) {
  const form = useForm({ resolver: zodResolver(pairingFormSchema), defaultValues: initialValues });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const { field: pushField } = useController({ control, name: 'pushEnabled' });
  const { mutate, error, variables, isPending, isSuccess } = useSavePairing(draft);
  const isDuplicate = hasPairingReason(error, 'duplicate_address');

  return (
    <FormProvider {...form}>
      <ScrollBody>
        <FormField control={control} name="name" label="Name" autoCapitalize="sentences" />
        <AddressFields payloadFingerprint={draft.fingerprint} />
        <RowGroup>
          <PushSwitchRow isOn={pushField.value} onChange={pushField.onChange} />
        </RowGroup>
      </ScrollBody>
      <SaveBar
        error={error}
        errorAction={isDuplicate && variables ? getRepairAction(draft, variables) : undefined}
        isSaving={isPending || isSuccess}
        onSave={handleSubmit((values) => mutate(values))}
      />
      <DiscardGuard hasChanges={isDirty && !isSuccess} />
    </FormProvider>
  );
}

export function PairConfirmForm({ draft }: { draft: PairingDraft }) {
  const services = useServices();
  return (
    <FormLoader loadValues={() => loadPairingForm(services, draft)}>
      {(initialValues) => <LoadedForm draft={draft} initialValues={initialValues} />}
    </FormLoader>
  );
}

import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { FormField } from '@/components/forms/form-field';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import type { AddressFormInput } from '@/utils/pairing-forms';
import { hasSameOrigin, readServerAddress } from '@/utils/server-address';

import { CertificateRows, FingerprintRow } from './certificate-rows';
import { HeaderFields } from './header-fields';
import { TRANSPORT_APPEARANCES } from './transport-appearances';

interface AddressFieldsProps {
  payloadFingerprint: string | null;
  /** A read-only address is not contacted, so its certificate is not shown. */
  isReadOnly?: boolean;
}

/** The address, its transport, its certificate and its extra headers. Needs a `FormProvider`. */
export function AddressFields({ payloadFingerprint, isReadOnly = false }: AddressFieldsProps) {
  const { control } = useFormContext<AddressFormInput>();
  const addressText = useWatch({ control, name: 'address' });
  const { field: pinField } = useController({ control, name: 'certFingerprint' });
  // A half-typed address is another host, so the rows keep the previous one until the edit ends.
  const [textBeforeEdit, setTextBeforeEdit] = useState<string | null>(null);
  const address = readServerAddress(textBeforeEdit ?? addressText);

  function clearStalePin(nextText: string): void {
    if (payloadFingerprint === null && !hasSameOrigin(addressText, nextText)) {
      pinField.onChange(null);
    }
  }

  return (
    <>
      <FormField
        control={control}
        name="address"
        label="Address"
        placeholder="https://cron.example.com"
        hint="Behind a proxy, include its sub-path."
        inputMode="url"
        readOnly={isReadOnly}
        onChangeText={clearStalePin}
        onFocus={() => setTextBeforeEdit(addressText)}
        onBlur={() => setTextBeforeEdit(null)}
      />
      {address.ok && (
        <RowGroup>
          <ListRow {...TRANSPORT_APPEARANCES[address.transport]} />
          {address.transport === 'https' && payloadFingerprint !== null && (
            <FingerprintRow fingerprint={payloadFingerprint} trustState="payload" />
          )}
          {address.transport === 'https' && payloadFingerprint === null && !isReadOnly && (
            <CertificateRows
              baseUrl={address.url}
              pinnedFingerprint={pinField.value}
              onPinChange={pinField.onChange}
            />
          )}
        </RowGroup>
      )}
      <HeaderFields canAddHeader={!isReadOnly} />
    </>
  );
}

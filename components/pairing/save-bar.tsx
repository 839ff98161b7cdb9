import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, ScrollView } from 'react-native';

import { ProblemFingerprints } from '@/components/connection/fingerprint-text';
import { Banner } from '@/components/ui/banner';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { DenialNote } from '@/components/ui/denial-note';
import { Text } from '@/components/ui/text';
import { getConnectionProblem } from '@/services/transport/request-error';
import { describePairingError } from '@/sync/pairing/pairing-error';

interface SaveBarProps {
  /** Shown until the form is edited. */
  error: Error | null;
  errorAction?: { label: string; onPress: () => void };
  /** Why Save is disabled. */
  denial?: string | null;
  isSaving: boolean;
  onSave: () => void;
}

/** Keeps Save, and the reason it failed, in view below a scrolling form. Needs a `FormProvider`. */
export function SaveBar({ error, errorAction, denial = null, isSaving, onSave }: SaveBarProps) {
  const { errors: fieldErrors } = useFormState();
  const serializedValues = JSON.stringify(useWatch());
  const [submittedValues, setSubmittedValues] = useState(serializedValues);
  const { title, nextStep } = describePairingError(error);
  const problem = getConnectionProblem(error);

  return (
    <BottomBar>
      {Object.keys(fieldErrors).length > 0 ? (
        <Text variant="detail" color="danger" className="text-center">
          Correct the marked fields first.
        </Text>
      ) : (
        error &&
        serializedValues === submittedValues && (
          <ScrollView tabIndex={0} role="alert" indicatorStyle="white" className="grow-0">
            <Banner tone="danger" title={title} message={nextStep} action={errorAction}>
              {problem.kind === 'certificate_changed' && <ProblemFingerprints problem={problem} />}
            </Banner>
          </ScrollView>
        )
      )}
      <Button
        label="Save"
        isDisabled={denial !== null}
        isLoading={isSaving}
        onPress={() => {
          Keyboard.dismiss();
          setSubmittedValues(serializedValues);
          onSave();
        }}
      />
      <DenialNote denial={denial} />
    </BottomBar>
  );
}

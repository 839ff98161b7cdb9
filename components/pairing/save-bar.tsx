import { Keyboard, ScrollView, View } from 'react-native';

import { ProblemFingerprints } from '@/components/connection/fingerprint-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { getConnectionProblem } from '@/services/transport/request-error';
import { describePairingError } from '@/sync/pairing/pairing-error';

interface SaveBarProps {
  error: Error | null;
  errorAction?: { label: string; onPress: () => void };
  isSaving: boolean;
  onSave: () => void;
}

/** Stays below a scrolling form, so that Save and the reason it failed are always in view. */
export function SaveBar({ error, errorAction, isSaving, onSave }: SaveBarProps) {
  const { title, nextStep } = describePairingError(error);
  const problem = getConnectionProblem(error);
  return (
    <View className="max-h-[60%] gap-3 border-t border-line px-4 py-3">
      {error && (
        <ScrollView tabIndex={0} role="alert" indicatorStyle="white" className="grow-0">
          <Banner tone="danger" title={title} message={nextStep} action={errorAction}>
            {problem.kind === 'certificate_changed' && <ProblemFingerprints problem={problem} />}
          </Banner>
        </ScrollView>
      )}
      <Button
        label="Save"
        isLoading={isSaving}
        onPress={() => {
          Keyboard.dismiss();
          onSave();
        }}
      />
    </View>
  );
}

import { router } from 'expo-router';

import { PairConfirmForm } from '@/components/pairing/pair-confirm-form';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { usePairingStore } from '@/store/pairing-store';

export default function PairConfirmRoute() {
  const { draftId, draft, linkError } = usePairingStore();
  const title = draft?.repairedServerId ? 'Confirm re-pairing' : 'Confirm pairing';
  return (
    <Screen title={title} parentRoute="/">
      {draft && linkError === null ? (
        <PairConfirmForm key={draftId} draft={draft} />
      ) : (
        <EmptyState
          icon="qr-code-outline"
          title={linkError === null ? 'Nothing to confirm' : 'This link cannot be used'}
          message={linkError ?? undefined}
          action={{ label: 'Scan a code', onPress: () => router.replace('/pair/scan') }}
        />
      )}
    </Screen>
  );
}

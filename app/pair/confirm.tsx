import { router } from 'expo-router';

import { PairConfirmForm } from '@/components/pairing/pair-confirm-form';
import { ServerLimitGate } from '@/components/pairing/server-limit-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { usePairingStore } from '@/store/pairing-store';

export default function PairConfirmRoute() {
  const { draftId, draft, linkError } = usePairingStore();
  const title = draft?.repairedServerId ? 'Confirm re-pairing' : 'Confirm pairing';
  if (draft && linkError === null) {
    return (
      <ServerLimitGate key={draftId} draft={draft}>
        <Screen title={title} parentRoute="/">
          <PairConfirmForm draft={draft} />
        </Screen>
      </ServerLimitGate>
    );
  }
  return (
    <Screen title={title} parentRoute="/">
      <EmptyState
        icon="qr-code-outline"
        title={linkError === null ? 'Nothing to confirm' : 'This link cannot be used'}
        message={linkError ?? undefined}
        action={{ label: 'Scan a code', onPress: () => router.replace('/pair/scan') }}
      />
    </Screen>
  );
}

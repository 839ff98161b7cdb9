import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { Entitlements } from '@/services/entitlements';
import { useEntitlementStore } from '@/store/entitlement-store';
import { postToast, type ToastMessage } from '@/store/toast-store';
import { purchasePro, restorePro } from '@/sync/entitlement';

import { STORE_OUTCOME_MESSAGES } from './store-outcomes';

export function PurchaseActions({ onUnlock }: { onUnlock: () => void }) {
  const { entitlements } = useServices();
  const hasPro = useEntitlementStore((state) => state.pro);
  const [message, setMessage] = useState<ToastMessage | null>(null);

  function showOutcome(outcome: keyof typeof STORE_OUTCOME_MESSAGES): void {
    const outcomeMessage = STORE_OUTCOME_MESSAGES[outcome];
    if (outcomeMessage.tone !== 'success') {
      setMessage(outcomeMessage);
      return;
    }
    postToast(outcomeMessage.text);
    onUnlock();
  }

  const purchase = useAsyncAction((store: Entitlements) => purchasePro(store).then(showOutcome));
  const restore = useAsyncAction((store: Entitlements) => restorePro(store).then(showOutcome));

  if (entitlements === null) {
    return (
      <Banner
        tone="muted"
        title="This build has no store purchases"
        message="It runs on the base plan, with every monitoring feature."
      />
    );
  }
  return (
    <View className="gap-3">
      {message && !hasPro && <Banner tone={message.tone} title={message.text} />}
      {hasPro ? (
        <Button label="Continue with Pro" onPress={onUnlock} />
      ) : (
        <Button
          label="Buy Pro"
          isLoading={purchase.isPending}
          isDisabled={restore.isPending}
          onPress={() => purchase.run(entitlements)}
        />
      )}
      <Button
        label="Restore purchase"
        variant="link"
        className="-my-2"
        isLoading={restore.isPending}
        isDisabled={purchase.isPending}
        onPress={() => restore.run(entitlements)}
      />
    </View>
  );
}

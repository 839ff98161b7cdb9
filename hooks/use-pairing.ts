import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { useEntitlementStore } from '@/store/entitlement-store';
import { clearPairingDraft, type PairingDraft, startPairingDraft } from '@/store/pairing-store';
import { useServer } from '@/store/servers-store';
import { hasPairingReason } from '@/sync/pairing/pairing-error';
import { savePairing } from '@/sync/pairing/save-pairing';
import type { Server } from '@/types/server';
import type { PairingFormValues } from '@/utils/pairing-forms';
import type { PairingPayload } from '@/utils/pairing-text';

export function useRepairedServer(serverId: string | undefined): Server | undefined {
  const server = useServer(serverId ?? '');
  return server?.isDemo ? undefined : server;
}

export function openPairConfirm(payload: PairingPayload, repairedServer: Server | undefined): void {
  startPairingDraft(payload, repairedServer?.id ?? null);
  router.navigate('/pair/confirm');
}

/** Saves the draft and opens Fleet. At the server limit it opens the Paywall, and resumes with Pro. */
export function useSavePairing(draft: PairingDraft) {
  const services = useServices();
  const isFocused = useIsFocused();
  const hasPro = useEntitlementStore((state) => state.pro);
  const mutation = useMutation({
    mutationFn: (values: PairingFormValues) => savePairing(services, draft, values),
    onError(error) {
      if (hasPairingReason(error, 'server_limit')) router.push('/paywall?reason=server-limit');
    },
  });

  const { mutate, variables, error, isSuccess } = mutation;
  const shouldResume = hasPairingReason(error, 'server_limit') && hasPro && isFocused;
  useEffect(() => {
    if (shouldResume && variables) mutate(variables);
  }, [shouldResume, mutate, variables]);

  useEffect(() => {
    if (!isSuccess) return;
    router.dismissTo('/');
    // Clearing on unmount keeps the form visible during the transition.
    return clearPairingDraft;
  }, [isSuccess]);

  return mutation;
}

import Constants from 'expo-constants';

import { relayFormSchema } from '@/utils/push/relay-form';

/** Applies the rules for a typed address to `NIGHTJAR_RELAY_URL`. Null if it is unset or invalid. */
export function readConfiguredRelayUrl(): string | null {
  const result = relayFormSchema.safeParse({ address: Constants.expoConfig?.extra?.relayUrl });
  return result.data?.address ?? null;
}

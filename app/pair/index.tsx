import { Redirect, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';

import { startPairingFromLink } from '@/store/pairing-store';

/** Handles a pairing link that reached the router without passing through `+native-intent`. */
export default function PairingLinkRoute() {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  useLayoutEffect(() => {
    if (fragment) startPairingFromLink(`nightjar://pair#${fragment}`);
  }, [fragment]);
  return <Redirect href={fragment ? '/pair/confirm' : '/pair/scan'} />;
}

import { useLocalSearchParams } from 'expo-router';

import { Paywall } from '@/components/pro/paywall';
import { navigateBack } from '@/components/ui/screen';

export default function PaywallRoute() {
  const { reason } = useLocalSearchParams<{ reason?: 'server-limit' }>();
  return <Paywall isPairing={reason === 'server-limit'} onUnlock={() => navigateBack('/')} />;
}

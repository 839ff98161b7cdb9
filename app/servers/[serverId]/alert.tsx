import { useLocalSearchParams } from 'expo-router';

import { AlertScreen } from '@/components/alerts/alert-screen';
import { ServerGuard } from '@/components/server/server-guard';

export default function AlertRoute() {
  const { alertId = '' } = useLocalSearchParams<{ alertId?: string }>();
  return <ServerGuard>{(server) => <AlertScreen server={server} alertId={alertId} />}</ServerGuard>;
}

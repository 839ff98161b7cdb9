import { useLocalSearchParams } from 'expo-router';

import { ServerGuard } from '@/components/server/server-guard';
import { AddressEditor } from '@/components/server-settings/address-editor';

export default function ServerAddressRoute() {
  const params = useLocalSearchParams<{ slot?: string }>();
  const slot = params.slot === 'secondary' ? 'secondary' : 'primary';
  return <ServerGuard>{(server) => <AddressEditor server={server} slot={slot} />}</ServerGuard>;
}

import type { Href } from 'expo-router';

import type { Server, ServerAddress } from '@/types/server';

export type AddressSlot = 'primary' | 'secondary';

export function getSlotAddress(server: Server, slot: AddressSlot): ServerAddress | null {
  return slot === 'primary' ? server : server.secondaryAddress;
}

export function getAddressRoute(serverId: string, slot: AddressSlot): Href {
  return `/servers/${serverId}/address?slot=${slot}`;
}

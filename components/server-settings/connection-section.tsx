import { compact } from 'es-toolkit';
import { router } from 'expo-router';

import { TRANSPORT_APPEARANCES } from '@/components/pairing/transport-appearances';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { Server, ServerAddress } from '@/types/server';
import { type AddressSlot, getAddressRoute } from '@/utils/network/address-slot';
import { getRepairingRoute } from '@/utils/routes';

function getAddressRowProps({ baseUrl, transport, certFingerprint, headersRef }: ServerAddress) {
  const { title, icon, iconColor } = TRANSPORT_APPEARANCES[transport];
  const labels = compact([title, certFingerprint && 'pinned', headersRef && 'extra headers']);
  return { icon, iconColor, subtitle: `${baseUrl}\n${labels.join(' · ')}` };
}

export function ConnectionSection({ server }: { server: Server }) {
  const openAddress = (slot: AddressSlot) => router.push(getAddressRoute(server.id, slot));

  return (
    <Section title="Connection">
      <RowGroup>
        <ListRow
          title="First address"
          {...getAddressRowProps(server)}
          onPress={() => openAddress('primary')}
        />
        {server.secondaryAddress ? (
          <ListRow
            title="Second address"
            {...getAddressRowProps(server.secondaryAddress)}
            onPress={() => openAddress('secondary')}
          />
        ) : (
          <ListRow
            icon="add"
            iconColor="link"
            title="Add a second address"
            subtitle="One for home and one for away"
            onPress={() => openAddress('secondary')}
          />
        )}
        <ListRow
          icon="qr-code"
          title="Re-pair this server"
          subtitle="For a new token or certificate. History and tags stay."
          isDisabled={server.isDemo}
          onPress={() => router.push(getRepairingRoute(server.id))}
        />
      </RowGroup>
    </Section>
  );
}

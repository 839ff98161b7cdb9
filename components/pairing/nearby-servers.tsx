import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import {
  listNearbyServers,
  type NearbyServer,
  type ServiceAdvertisement,
} from '@/utils/network/nearby-servers';

/** Renders nothing until a daemon is found. */
export function NearbyServers({ onSelect }: { onSelect: (server: NearbyServer) => void }) {
  const { discovery } = useServices();
  const [advertisements, setAdvertisements] = useState<ServiceAdvertisement[]>([]);
  useFocusEffect(
    useCallback(() => {
      setAdvertisements([]);
      return discovery.startBrowsing(setAdvertisements);
    }, [discovery]),
  );

  const servers = listNearbyServers(advertisements);
  if (servers.length === 0) return null;
  return (
    <Section
      title="Nearby servers"
      footer="Any device on this network can appear here. Choose only one that you know."
    >
      <RowGroup>
        {servers.map((server) => (
          <ListRow
            key={server.url}
            icon="wifi"
            title={server.name}
            subtitle={server.url}
            onPress={() => onSelect(server)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

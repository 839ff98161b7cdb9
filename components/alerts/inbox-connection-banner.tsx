import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/banner';
import { useConnectionsStore } from '@/store/connections-store';
import { useServers } from '@/store/servers-store';
import { formatShortList } from '@/utils/incidents/incident-text';

/** An inbox without new rows must not look like good news while a server cannot be polled. */
export function InboxConnectionBanner() {
  const servers = useServers();
  const serverNames = useConnectionsStore(
    useShallow((connections) =>
      servers.filter(({ id }) => connections[id]?.problem).map(({ name }) => name),
    ),
  );
  if (serverNames.length === 0) return null;

  return (
    <View className="pt-2">
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="New alerts may be missing"
        message={`Nightjar cannot check ${formatShortList(serverNames)}. Pull down to try again.`}
      />
    </View>
  );
}

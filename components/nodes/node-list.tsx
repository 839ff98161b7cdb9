import { uniq } from 'es-toolkit';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { CachedDataProvider } from '@/components/server/cached-data-provider';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useClustersStore } from '@/store/clusters-store';
import { useServers } from '@/store/servers-store';
import { pollAllServers } from '@/sync/polling/poll-server';
import type { Server } from '@/types/server';
import { groupServersByCluster } from '@/utils/nodes/cluster-groups';

import { ClusterSection } from './cluster-section';

/** The nodes of `server`'s cluster, followed by those of the other saved servers for comparison. */
export function NodeList({ server }: { server: Server }) {
  const services = useServices();
  const servers = useServers();
  const clusters = useClustersStore();
  const [ownGroup, ...otherGroups] = groupServersByCluster(uniq([server, ...servers]), clusters);

  return (
    <ScrollBody onRefresh={() => pollAllServers(services)}>
      <ConnectionBanner server={server} />
      {ownGroup && <ClusterSection servers={ownGroup} />}
      {otherGroups.length > 0 && (
        <Text role="heading" variant="heading" className="mt-2">
          Your other servers
        </Text>
      )}
      {otherGroups.map((group) => (
        <CachedDataProvider key={group[0].id} server={group[0]}>
          <ClusterSection servers={group} />
        </CachedDataProvider>
      ))}
    </ScrollBody>
  );
}

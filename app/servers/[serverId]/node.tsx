import { useLocalSearchParams } from 'expo-router';

import { NodeScreen } from '@/components/nodes/node-screen';
import { ServerGuard } from '@/components/server/server-guard';
import { decodeNameParam } from '@/utils/routes';

export default function NodeRoute() {
  const nodeKey = decodeNameParam(useLocalSearchParams<{ node?: string }>().node);
  return <ServerGuard>{(server) => <NodeScreen server={server} nodeKey={nodeKey} />}</ServerGuard>;
}

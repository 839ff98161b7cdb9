import { useClustersStore } from '@/store/clusters-store';
import { findNodeServerId } from '@/store/run-location';
import { useServer } from '@/store/servers-store';
import type { Server } from '@/types/server';

/** The saved server for a node of `server`'s cluster. A null `nodeName` means `server` itself. */
export function useNodeServer(server: Server, nodeName: string | null): Server | undefined {
  const nodeServerId = useClustersStore(() =>
    nodeName === null ? server.id : findNodeServerId(server.id, nodeName),
  );
  return useServer(nodeServerId ?? '');
}

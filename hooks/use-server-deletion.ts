import { useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { postToast } from '@/store/toast-store';
import { deleteServer } from '@/sync/pairing/edit-server';
import type { Server } from '@/types/server';

import { useAsyncAction } from './use-async-action';

export type ServerDeletion = ReturnType<typeof useServerDeletion>;

export function useServerDeletion(server: Server, onDeleted?: () => void) {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isPending } = useAsyncAction(async () => {
    await deleteServer(services, server);
    postToast('Server deleted');
    onDeleted?.();
  }, 'The server was not deleted. Try again.');

  return {
    serverName: server.name,
    isConfirming,
    isPending,
    openDialog: () => setIsConfirming(true),
    closeDialog: () => setIsConfirming(false),
    confirmDeletion: () => run(),
  };
}

import { create } from 'zustand';

import type { SocketState } from '@/types/push';

interface PushConnection {
  socketState: SocketState;
  isKeptAlive: boolean;
}

export const usePushConnectionStore = create<PushConnection>(() => ({
  socketState: 'closed',
  isKeptAlive: false,
}));

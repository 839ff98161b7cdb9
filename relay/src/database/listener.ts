import { noop } from 'es-toolkit';
import { Client } from 'pg';

import { createClientConfig } from './pool';
import type { RelayContext } from '../context';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;

interface ListenerCallbacks {
  /** Another instance changed a device whose socket is on this one. */
  onDeviceChange(deviceId: number): void;
  /** Notifications that were sent while the connection was down are lost. */
  onReconnect(): void;
}

/** Keeps one connection listening on this instance's channel. */
export async function startListener(context: RelayContext, callbacks: ListenerCallbacks) {
  const { settings, logger, instanceId } = context;
  let activeClient: Client | null = null;
  let isStopped = false;

  async function openConnection(): Promise<void> {
    const client = new Client(createClientConfig(settings.databaseUrl));
    client.on('notification', ({ payload }) => callbacks.onDeviceChange(Number(payload)));
    client.on('error', (error) => handleFailure(client, error));
    try {
      await client.connect();
      await client.query(`LISTEN ${client.escapeIdentifier(instanceId)}`);
      activeClient = client;
    } catch (error) {
      client.end().catch(noop);
      throw error;
    }
  }

  function reopenConnection(): void {
    if (isStopped) return;
    openConnection().then(
      () => {
        logger.info('Database listener reconnected');
        callbacks.onReconnect();
      },
      () => setTimeout(reopenConnection, RECONNECT_DELAY_MS),
    );
  }

  function handleFailure(client: Client, error: unknown): void {
    if (client !== activeClient) return;
    logger.warn({ err: error }, 'Database listener disconnected');
    activeClient = null;
    client.end().catch(noop);
    reopenConnection();
  }

  await openConnection();

  // A connection that only listens cannot notice that its peer is gone.
  const probeTimer = setInterval(() => {
    const client = activeClient;
    client?.query('SELECT 1').catch((error) => handleFailure(client, error));
  }, PROBE_INTERVAL_MS);

  return {
    isConnected: () => activeClient !== null,
    async stop(): Promise<void> {
      isStopped = true;
      clearInterval(probeTimer);
      await activeClient?.end();
    },
  };
}

export type Listener = Awaited<ReturnType<typeof startListener>>;

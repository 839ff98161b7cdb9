import { randomBytes } from 'node:crypto';

import type { RelayContext } from './context';
import { startListener } from './database/listener';
import { runMigrations } from './database/migrate';
import { createPool } from './database/pool';
import { createSessionRegistry } from './delivery/session-registry';
import { closeServer, createServer } from './http/server';
import { createAlertIntake } from './intake/alert-intake';
import { startMaintenance } from './maintenance';
import { createMetrics } from './metrics';

const BATCH_POOL_SIZE = 2;

export async function startRelay(options: Pick<RelayContext, 'settings' | 'logger' | 'getTime'>) {
  const { settings, logger } = options;
  await runMigrations(settings.databaseUrl, logger);

  const context: RelayContext = {
    ...options,
    metrics: createMetrics(),
    instanceId: `relay_${randomBytes(8).toString('hex')}`,
    pool: createPool(settings.databaseUrl, settings.databasePoolSize, logger),
    batchPool: createPool(settings.databaseUrl, BATCH_POOL_SIZE, logger),
  };
  const sessions = createSessionRegistry(context);
  const intake = createAlertIntake(context, sessions.publishCommit);
  const listener = await startListener(context, {
    onDeviceChange: sessions.refreshDevice,
    onReconnect: sessions.refreshAll,
  });
  const maintenance = startMaintenance(context, sessions.listDeviceIds);
  const server = await createServer({ ...context, sessions, intake, listener });
  const url = await server.listen({ host: settings.host, port: settings.port });

  async function close(): Promise<void> {
    sessions.closeSockets();
    await closeServer(server, intake);
    await Promise.all([sessions.waitForAcks(), maintenance.stop()]);
    await Promise.all([listener.stop(), context.pool.end(), context.batchPool.end()]);
  }

  return { url, close };
}

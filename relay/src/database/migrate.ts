import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { createClientConfig } from './pool';

/** Instances that start together take turns, through an advisory lock. */
export async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl: { ...createClientConfig(databaseUrl), query_timeout: undefined },
    dir: path.join(import.meta.dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
}

import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Metrics } from './metrics';
import type { Settings } from './settings';

export interface RelayContext {
  settings: Settings;
  logger: Logger;
  metrics: Metrics;
  /** Returns epoch milliseconds. */
  getTime: () => number;
  /** Identifies this process among those that share the database, and names its LISTEN channel. */
  instanceId: string;
  pool: Pool;
  /** Reserved for batched writes, so that many reconnecting devices cannot delay a commit. */
  batchPool: Pool;
}

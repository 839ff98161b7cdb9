import closeWithGrace from 'close-with-grace';

import { createLogger } from './logger';
import { parseSettings, SettingsError } from './settings';
import { startRelay } from './start-relay';

const SHUTDOWN_TIMEOUT_MS = 35_000;

interface RunOptions {
  environment: NodeJS.ProcessEnv;
  getTime: () => number;
}

/** Runs the relay as this process, until a signal or an uncaught error ends it. */
export async function runRelay({ environment, getTime }: RunOptions): Promise<void> {
  const logger = createLogger();
  try {
    const settings = parseSettings(environment);
    logger.level = settings.logLevel;
    const relay = await startRelay({ settings, logger, getTime });
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
      if (err) logger.fatal({ err }, 'Uncaught error');
      await relay.close();
      logger.info({ signal }, 'Relay stopped');
    });
    logger.info({ url: relay.url }, 'Relay listening');
  } catch (error) {
    if (error instanceof SettingsError) console.error(error.message);
    else logger.fatal({ err: error }, 'Relay failed to start');
    process.exit(1);
  }
}

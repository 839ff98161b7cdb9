import { once, withTimeout } from 'es-toolkit';
import type { Logger } from 'pino';

import { createLogger } from './logger';
import { parseSettings, SettingsError } from './settings';
import { startRelay } from './start-relay';

/** Longer than the largest COMMIT_TIMEOUT_SECONDS, so that no post in flight is abandoned. */
const SHUTDOWN_TIMEOUT_MS = 35_000;

interface RunOptions {
  environment: NodeJS.ProcessEnv;
  getTime: () => number;
}

function exitWithError(logger: Logger, error: unknown, message: string): never {
  if (error instanceof SettingsError) console.error(error.message);
  else logger.fatal({ err: error }, message);
  process.exit(1);
}

function closeOnSignal(logger: Logger, closeRelay: () => Promise<void>): void {
  // A repeated signal is ignored: on Ctrl+C, the terminal sends one and npm forwards another.
  const handleSignal = once(async (signal: NodeJS.Signals) => {
    try {
      await withTimeout(closeRelay, SHUTDOWN_TIMEOUT_MS);
      logger.info({ signal }, 'Relay stopped');
      process.exit(0);
    } catch (error) {
      exitWithError(logger, error, 'Relay failed to stop');
    }
  });
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}

/** Runs the relay as this process, until a signal or an uncaught error ends it. */
export async function runRelay({ environment, getTime }: RunOptions): Promise<void> {
  const logger = createLogger();
  process.on('uncaughtException', (error) => exitWithError(logger, error, 'Uncaught error'));
  try {
    const settings = parseSettings(environment);
    logger.level = settings.logLevel;
    const relay = await startRelay({ settings, logger, getTime });
    closeOnSignal(logger, relay.close);
    logger.info({ url: relay.url }, 'Relay listening');
  } catch (error) {
    exitWithError(logger, error, 'Relay failed to start');
  }
}

import { setTimeout as sleep } from 'node:timers/promises';

import rateLimitPlugin from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { registerAlertRoute } from './alert-route';
import { registerDeviceRoutes } from './device-routes';
import { registerErrorHandlers } from './errors';
import { registerOperatorRoutes } from './operator-routes';
import { registerPairPage } from './pair-page';
import type { RouteContext } from './route-context';
import type { AlertIntake } from '../intake/alert-intake';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
const CLOSE_GRACE_MS = 5000;
const CLOSE_POLL_INTERVAL_MS = 100;

export async function createServer(context: RouteContext): Promise<FastifyInstance> {
  const { trustedProxies } = context.settings;
  const server = Fastify({
    // Fastify's own log lines carry client addresses, which would reveal the daemons'.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // A post that arrives during shutdown is still committed, because a daemon never retries.
    return503OnClosing: false,
  });
  await server.register(rateLimitPlugin, { global: false });

  registerErrorHandlers(server, context);
  registerAlertRoute(server, context);
  registerDeviceRoutes(server, context);
  registerOperatorRoutes(server, context);
  registerPairPage(server);
  return server;
}

/** Answers the requests in flight. A connection that is idle or stalled does not delay it for long. */
export async function closeServer(server: FastifyInstance, intake: AlertIntake): Promise<void> {
  const closed = server.close();
  // Node closes only the connections that are idle now, not those that become idle later.
  const timer = setInterval(() => server.server.closeIdleConnections(), CLOSE_POLL_INTERVAL_MS);
  await Promise.race([closed, sleep(CLOSE_GRACE_MS)]);
  await intake.waitUntilEmpty();
  await Promise.race([closed, sleep(CLOSE_POLL_INTERVAL_MS)]);
  server.server.closeAllConnections();
  await closed;
  clearInterval(timer);
}

import rateLimitPlugin from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { registerAlertRoute } from './alert-route';
import { registerDeviceRoutes } from './device-routes';
import { registerErrorHandlers } from './errors';
import { registerOperatorRoutes } from './operator-routes';
import { registerPairPage } from './pair-page';
import type { RouteContext } from './route-context';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;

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

import type { FastifyInstance } from 'fastify';

import { getBearerToken } from './authentication';
import { HttpError } from './errors';
import { createRateLimitCheck } from './rate-limit';
import type { RouteContext } from './route-context';
import { digestSecret } from '../secrets';
import { MINUTE_MS } from '../time';

const REQUESTS_PER_MINUTE = 6000;

export function registerOperatorRoutes(server: FastifyInstance, context: RouteContext): void {
  const { pool, listener, metrics, settings } = context;
  const routeOptions = {
    onRequest: createRateLimitCheck(server, { max: REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS }),
  };

  server.get('/healthz', routeOptions, async () => {
    if (!listener.isConnected()) {
      throw new HttpError(503, 'unavailable', 'The database listener is disconnected.');
    }
    await pool.query('SELECT 1');
    return { status: 'ok', service: 'nightjar-relay' };
  });

  server.get('/metrics', routeOptions, async (request, reply) => {
    const { metricsToken } = settings;
    // Comparing digests leaks nothing about the token through timing.
    if (metricsToken && digestSecret(getBearerToken(request)) !== digestSecret(metricsToken)) {
      throw new HttpError(401, 'unauthorized', 'The bearer token is not METRICS_TOKEN.');
    }
    reply.type(metrics.registry.contentType);
    return metrics.registry.metrics();
  });
}

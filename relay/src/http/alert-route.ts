import type { FastifyInstance } from 'fastify';

import { HttpError } from './errors';
import { createRateLimitCheck } from './rate-limit';
import type { RouteContext } from './route-context';
import { MAX_ENVELOPE_BYTES, RELAY_PATHS } from '../../../protocol/constants';
import { type Envelope, envelopeSchema } from '../../../protocol/envelope';
import { MINUTE_MS } from '../time';

export function registerAlertRoute(server: FastifyInstance, context: RouteContext): void {
  const { settings, intake, metrics } = context;

  // Keyed by handle, not by address: one daemon posts for many devices and never retries.
  const checkRateLimit = createRateLimitCheck(server, {
    max: settings.alertsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => (request.body as Envelope).device,
  });

  server.post(RELAY_PATHS.alerts, { bodyLimit: MAX_ENVELOPE_BYTES }, async (request, reply) => {
    const envelope = envelopeSchema.parse(request.body);
    await checkRateLimit(request);

    const outcome = await intake.submitAlert(envelope);
    if (outcome === 'unknown-handle') {
      throw new HttpError(404, outcome, 'The handle in "device" is revoked or not registered.');
    }
    if (outcome === 'quota-exhausted') {
      throw new HttpError(429, outcome, 'The device has reached its limit for this UTC month.');
    }
    metrics.acceptedAlerts.inc({ outcome });
    reply.code(202);
    return { v: 1, outcome };
  });
}

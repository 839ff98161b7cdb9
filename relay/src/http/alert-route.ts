import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { HttpError } from './errors';
import { createRateLimitCheck } from './rate-limit';
import type { RouteContext } from './route-context';
import { MAX_ENVELOPE_BYTES, RELAY_PATHS } from '../../../protocol/constants';
import { type Envelope, envelopeSchema } from '../../../protocol/envelope';
import { MINUTE_MS } from '../time';

const compiledEnvelopeSchema = z.compile(envelopeSchema);

/**
 * The limit is per handle, not per address: one daemon posts for many devices and never retries.
 * Events have their own, so that a storm of job alerts cannot get a gate refused.
 */
function getRateLimitKey({ device, event }: Envelope): string {
  return event ? `event:${device}` : device;
}

export function registerAlertRoute(server: FastifyInstance, context: RouteContext): void {
  const { settings, intake, metrics } = context;

  const checkRateLimit = createRateLimitCheck(server, {
    max: settings.alertsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => getRateLimitKey(request.body as Envelope),
  });

  async function handlePost(request: FastifyRequest, reply: FastifyReply) {
    const envelope = compiledEnvelopeSchema.parse(request.body);
    await checkRateLimit(request);

    const outcome = await intake.submitAlert(envelope);
    if (outcome === 'unknown-handle') {
      throw new HttpError(404, outcome, 'The handle in "device" is revoked or not registered.');
    }
    if (outcome === 'quota-exhausted') {
      throw new HttpError(429, outcome, 'The device has reached its limit for this UTC month.');
    }
    if (outcome === 'unavailable') {
      throw new HttpError(503, outcome, 'The relay could not commit the alert.');
    }
    metrics.acceptedAlerts.inc({ outcome });
    reply.code(202);
    return { v: 1, outcome };
  }

  // The daemon's documentation gives a relay's URL without a path, so the root works too.
  for (const path of [RELAY_PATHS.alerts, '/']) {
    server.post(path, { bodyLimit: MAX_ENVELOPE_BYTES }, handlePost);
  }
}

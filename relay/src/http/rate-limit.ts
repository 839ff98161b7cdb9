import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { HttpError } from './errors';

/** Returns a check that throws 429 past the limit. The default key is the client's address. */
export function createRateLimitCheck(server: FastifyInstance, options: CreateRateLimitOptions) {
  const countRequest = server.createRateLimit(options);

  return async (request: FastifyRequest): Promise<void> => {
    const result = await countRequest(request);
    if (result.isAllowed || !result.isExceeded) return;
    throw new HttpError(429, 'rate-limited', `Retry in ${result.ttlInSeconds} seconds.`, {
      'retry-after': result.ttlInSeconds,
    });
  };
}

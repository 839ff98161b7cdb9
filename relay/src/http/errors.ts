import type { FastifyError, FastifyInstance } from 'fastify';
import { ZodError } from 'zod';

import type { RelayContext } from '../context';

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

function toHttpError(error: FastifyError | ZodError): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    const field = issue?.path.join('.') || 'body';
    return new HttpError(400, 'invalid-request', `${field}: ${issue?.message}`);
  }
  const { statusCode = 500, message } = error;
  return statusCode < 500 ? new HttpError(statusCode, 'invalid-request', message) : null;
}

export function registerErrorHandlers(server: FastifyInstance, context: RelayContext): void {
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'not-found', 'No such route. A daemon posts to /v1/alerts.');
  });

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    let httpError = toHttpError(error);
    if (httpError === null) {
      context.logger.error({ err: error, route: request.routeOptions.url }, 'Request failed');
      httpError = new HttpError(503, 'unavailable', 'The relay could not complete the request.');
    }
    const { statusCode, code, message, headers } = httpError;
    context.metrics.refusedRequests.inc({ error: code });
    return reply.code(statusCode).headers(headers).send({ v: 1, error: code, message });
  });
}

import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';

const REQUEST_ID = 'X-Request-Id';

/** The log line and the headers that every request gets. */
export function commonMiddleware(logger: Logger): RequestHandler[] {
  const logRequest: RequestHandler = (request, response, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID, requestId);
    response.setHeader('Cache-Control', 'no-store');
    response.on('close', () => {
      // Never the query, headers or body: they hold places, tokens and names.
      const line = {
        requestId,
        method: request.method,
        path: request.path,
        status: response.writableEnded ? response.statusCode : null,
        ms: Math.round(performance.now() - startedAt),
        err: response.locals.failure as unknown,
      };
      logger[line.err ? 'error' : 'info'](line, 'Request');
    });
    next();
  };
  // The API serves no documents, so it denies everything in a shorter header than the default.
  const contentSecurityPolicy = {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  };
  return [logRequest, helmet({ contentSecurityPolicy })];
}

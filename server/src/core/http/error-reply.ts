import type { ErrorBody } from '@landau/contract';
import type { ErrorRequestHandler } from 'express';
import { brokenUniqueKey, isDatabaseOutage } from '../database/failures';
import { ApiError, TooOften } from './api-error';

/** What Express and its body parser add to the errors that a request causes. */
interface RequestFault extends Error {
  status?: number;
  limit?: number;
}

function explain(error: RequestFault): ApiError {
  if (error instanceof ApiError) return error;
  if (error.limit !== undefined) {
    const kilobytes = Math.floor(error.limit / 1024);
    return new ApiError('too_large', `The body is larger than ${kilobytes} KB`);
  }
  if (error.status !== undefined && error.status < 500) {
    const isJsonFault = error.name === 'SyntaxError';
    return new ApiError(
      'invalid',
      isJsonFault
        ? 'The body is not a JSON object'
        : `Unreadable request: ${error.message}`,
    );
  }
  if (brokenUniqueKey(error))
    return new ApiError('conflict', 'That id is already in use');
  if (isDatabaseOutage(error)) {
    return new ApiError(
      'unavailable',
      'The service is unavailable. Try again shortly',
    );
  }
  return new ApiError(
    'internal',
    'Something went wrong on our side. Try again',
  );
}

export const replyWithError: ErrorRequestHandler = (
  error: RequestFault,
  _request,
  response,
  _next,
) => {
  const refusal = explain(error);
  if (refusal !== error && refusal.status >= 500)
    response.locals.failure = error;
  if (refusal instanceof TooOften) {
    response.setHeader('Retry-After', Math.ceil(refusal.waitMs / 1000));
  }
  const { status, code, message, fields } = refusal;
  response.status(status).json({ code, message, fields } satisfies ErrorBody);
};

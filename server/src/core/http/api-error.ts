import { ERROR_STATUS, type ErrorCode } from '@landau/contract';

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
  }
}

export class TooOften extends ApiError {
  constructor(readonly waitMs: number) {
    const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
    super('too_often', `Too many attempts. Try again in ${minutes} min`);
  }
}

export const invalidField = (field: string, problem: string): ApiError =>
  new ApiError('invalid', `${field}: ${problem}`, { [field]: problem });

export const notFound = (what: string): ApiError =>
  new ApiError('not_found', `${what} not found`);

export const badCursor = (): ApiError =>
  invalidField('cursor', 'Must be a nextCursor from an earlier reply');

import type { ErrorBody, ErrorCode } from '@landau/contract';

/** Our server said no, in words fit to show. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code as ErrorCode;
    this.fields = body.fields ?? {};
  }
}

/** Nothing of ours came back, so the call may or may not have taken effect. */
export class NoAnswer extends Error {
  constructor() {
    super('No connection. Check your signal and try again');
  }
}

export const isRefusal = (
  error: unknown,
  ...codes: ErrorCode[]
): error is Refusal => error instanceof Refusal && codes.includes(error.code);

export const endsSignIn = (error: unknown): error is Refusal =>
  isRefusal(error, 'not_signed_in', 'account_disabled');

/** The same request would be refused again, however long we waited. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  error.status < 500 &&
  error.status !== 429 &&
  !endsSignIn(error);

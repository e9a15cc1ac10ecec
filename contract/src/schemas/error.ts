import * as z from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  wrong_credentials: 401,
  not_signed_in: 401,
  account_disabled: 403,
  not_allowed: 403,
  not_found: 404,
  flight_not_found: 404,
  flight_out_of_range: 404,
  conflict: 409,
  trip_reassigned: 409,
  trip_finished: 409,
  stage_out_of_order: 409,
  extras_locked: 409,
  total_below_paid: 409,
  not_chargeable: 409,
  no_card: 409,
  over_balance: 409,
  key_reused: 409,
  too_large: 413,
  too_often: 429,
  internal: 500,
  unavailable: 503,
  flights_not_set_up: 503,
  flight_provider_down: 503,
  flight_provider_slow: 503,
  flight_provider_busy: 503,
  payments_not_set_up: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBody = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

export type ErrorBody = z.infer<typeof errorBody>;

export const ACCOUNT_DISABLED = 'Account disabled, contact your dispatcher';
export const TRIP_REASSIGNED = 'Trip was reassigned';

const MAX_NAMED_FIELDS = 20;

/** Names each invalid field once, by its dotted path. */
export function describeInvalid(error: z.ZodError): Required<ErrorBody> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues.slice(0, MAX_NAMED_FIELDS)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join('; ');
  return { code: 'invalid', message, fields };
}

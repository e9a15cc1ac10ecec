interface DriverFailure {
  code?: unknown;
  constraint?: string;
  message?: string;
}

const OUTAGE_CODE =
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOENT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// The driver gives these no code.
const OUTAGE_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|runner already released/i;

export function isDatabaseOutage(error: unknown): boolean {
  const { code, message = '' } = error as DriverFailure;
  return OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(message);
}

/** The name of the unique constraint that the error broke, if it broke one. */
export function brokenUniqueKey(error: unknown): string | undefined {
  const { code, constraint } = error as DriverFailure;
  return code === '23505' ? constraint : undefined;
}

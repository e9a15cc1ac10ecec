import type { Caller, FeedVersions } from '../accounts/gate';

export const writeCursor = (caller: Caller): string =>
  [
    caller.id,
    caller.feedVersion,
    caller.profileVersion,
    caller.companyVersion,
  ].join('_');

/** Null for a cursor that cannot be followed: garbled, another user's, or from before a restore. */
export function readCursor(
  cursor: string | undefined,
  caller: Caller,
): FeedVersions | null {
  const [, userId, ...numbers] =
    /^(.+)_(\d{1,15})_(\d{1,15})_(\d{1,15})$/.exec(cursor ?? '') ?? [];
  const [feedVersion = 0, profileVersion = 0, companyVersion = 0] =
    numbers.map(Number);
  return userId === caller.id && feedVersion <= caller.feedVersion
    ? { feedVersion, profileVersion, companyVersion }
    : null;
}

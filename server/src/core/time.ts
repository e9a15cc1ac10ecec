export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const fromNow = (ms: number): Date => new Date(Date.now() + ms);

export const ago = (ms: number): Date => fromNow(-ms);

/** Now, but always past the last stamp: phones keep whichever copy is stamped later. */
export const stampAfter = (last: Date): Date =>
  new Date(Math.max(Date.now(), last.getTime() + 1));

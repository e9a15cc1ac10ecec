import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Enough for random secrets, which cannot be guessed from a list. */
export const hashSecret = (secret: string): string =>
  createHash('sha256').update(secret).digest('hex');

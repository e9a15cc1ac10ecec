import { NoAnswer, Refusal } from '../../core/api/api-failure';
import { StorageFailure } from '../../core/storage-failure';

/** Only messages that were written for drivers reach the screen. */
export const failureText = (error: unknown): string =>
  error instanceof Refusal ||
  error instanceof NoAnswer ||
  error instanceof StorageFailure
    ? error.message
    : 'Something went wrong. Try again';

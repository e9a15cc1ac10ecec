import { waitUntil } from './wait-until';

/** @deprecated Import `waitUntil` instead. */
export const eventually = waitUntil;

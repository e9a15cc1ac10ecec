import type { Endpoint } from './http/endpoint';
import type { JobHandler } from './jobs';

/** What a module adds to the running server. */
export interface ServerModule {
  endpoints: Endpoint[];
  jobs?: JobHandler[];
  /** Deletes what has outlived its keeping time. Called once a day. */
  prune?(): Promise<unknown>;
}

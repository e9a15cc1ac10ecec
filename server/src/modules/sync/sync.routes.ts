import { routes } from '@landau/contract';
import type { Wakeups } from '../../core/database/wakeups';
import type { ServerModule } from '../../core/server-module';
import type { TripParts } from '../trips/trips.routes';
import { SyncService } from './sync.service';

export function syncModule(
  parts: TripParts & { wakeups: Wakeups },
): ServerModule {
  const service = new SyncService(parts);
  return {
    endpoints: [
      parts.gate.driver(routes.sync, ({ query }, caller) =>
        service.sync(caller, query),
      ),
    ],
  };
}

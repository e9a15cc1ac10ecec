import { platformRoutes } from '@landau/contract/platform';
import type { DataSource } from 'typeorm';
import type { Wakeups } from '../../core/database/wakeups';
import type { ServerModule } from '../../core/server-module';
import type { Gate } from '../accounts/gate';
import { listEvents, pruneEvents } from './events.service';

export const eventsModule = (parts: {
  db: DataSource;
  gate: Gate;
  wakeups: Wakeups;
}): ServerModule => ({
  endpoints: [
    parts.gate.platform(platformRoutes.listEvents, ({ query }, companyId) =>
      listEvents(parts, companyId, query),
    ),
  ],
  prune: () => pruneEvents(parts.db),
});

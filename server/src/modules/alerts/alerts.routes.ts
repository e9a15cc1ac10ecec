import { routes } from '@landau/contract';
import type { DataSource } from 'typeorm';
import { whenDone } from '../../core/http/endpoint';
import type { ServerModule } from '../../core/server-module';
import type { Gate } from '../accounts/gate';
import { confirmAlerts, pruneAlerts } from './alerts.service';
import { mailUnseenAlerts, unseenAlertJob } from './unseen-alerts';

export const alertsModule = ({
  db,
  gate,
}: {
  db: DataSource;
  gate: Gate;
}): ServerModule => ({
  endpoints: [
    gate.driver(routes.confirmAlerts, ({ body }, caller) =>
      whenDone(confirmAlerts(db, caller, body)),
    ),
  ],
  jobs: [unseenAlertJob.handledBy(overdue => mailUnseenAlerts(db, overdue))],
  prune: () => pruneAlerts(db),
});

import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import type { ServerModule } from '../../core/server-module';
import { receiveUpload } from '../trips/trip-uploads';
import type { TripParts } from '../trips/trips.routes';
import { logMessage } from './message-log.service';
import { listTemplates, replaceTemplates } from './templates.service';

export function messagesModule(parts: TripParts): ServerModule {
  const { db, gate } = parts;
  return {
    endpoints: [
      gate.driver(routes.logMessage, ({ params, body }, caller) =>
        receiveUpload(parts, caller, params.id, upload =>
          logMessage(upload, body),
        ),
      ),
      gate.driver(routes.listTemplates, async (_, caller) => ({
        items: await listTemplates(db.manager, caller.companyId),
        nextCursor: null,
      })),
      gate.platform(
        platformRoutes.putTemplates,
        async ({ body }, companyId) => {
          const bodies = body.templates.map(template => template.body);
          return {
            items: await replaceTemplates(db, companyId, bodies),
            nextCursor: null,
          };
        },
      ),
    ],
  };
}

import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import type { ServerModule } from '../../core/server-module';
import type { TripParts } from '../trips/trips.routes';
import { positionWriter } from './position-writer';
import { pruneTracks, readTrack } from './track.service';

export function positionsModule({ db, gate }: TripParts): ServerModule {
  const write = positionWriter(db);
  return {
    endpoints: [
      gate.driver(routes.postPositions, ({ body }, caller) =>
        write({ driverId: caller.id, positions: body.positions }),
      ),
      gate.platform(
        platformRoutes.listPositions,
        ({ params, query }, companyId) =>
          readTrack(db, companyId, params.id, query.cursor),
      ),
    ],
    prune: () => pruneTracks(db),
  };
}

import { routes } from '@landau/contract';
import type { ServerModule } from '../../core/server-module';
import { findOwnTrip } from '../trips/trip-access';
import type { TripParts } from '../trips/trips.routes';
import type { DirectionsService } from './directions.service';

export const directionsModule = ({
  db,
  gate,
  directions,
}: TripParts & { directions: DirectionsService }): ServerModule => ({
  endpoints: [
    gate.driver(routes.previewRoute, async ({ params, query }, caller) =>
      directions.preview(
        await findOwnTrip(db.manager, caller, params.id),
        query,
      ),
    ),
  ],
});

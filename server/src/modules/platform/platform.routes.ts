import { platformRoutes } from '@landau/contract/platform';
import type { ServerModule } from '../../core/server-module';
import { updateCompany } from '../accounts/company.service';
import { putUser } from '../accounts/user.service';
import type { DirectionsService } from '../directions/directions.service';
import type { TripObserver } from '../trips/trip-change';
import type { TripParts } from '../trips/trips.routes';
import { DispatchService } from './dispatch.service';
import { tripRecordReader } from './trip-record';

export function platformModule({
  db,
  gate,
  directions,
  observeTrip,
}: TripParts & {
  directions: DirectionsService;
  observeTrip: TripObserver;
}): ServerModule {
  const dispatch = new DispatchService(db, directions, observeTrip);
  const readRecord = tripRecordReader(db);
  return {
    endpoints: [
      gate.platform(platformRoutes.putCompany, ({ body }, companyId) =>
        updateCompany(db, companyId, body),
      ),
      gate.platform(platformRoutes.putUser, ({ params, body }, companyId) =>
        putUser(db, { id: params.id, companyId }, body),
      ),
      gate.platform(platformRoutes.getTripRecord, ({ params }, companyId) =>
        readRecord(companyId, params.id),
      ),
      gate.platform(
        platformRoutes.putTrip,
        async ({ params, body }, companyId) => {
          await dispatch.put(companyId, params.id, body);
          return readRecord(companyId, params.id);
        },
      ),
      gate.platform(
        platformRoutes.offerTrip,
        async ({ params, body }, companyId) => {
          await dispatch.offer(companyId, params.id, body.driverId);
          return readRecord(companyId, params.id);
        },
      ),
      gate.platform(
        platformRoutes.cancelTrip,
        async ({ params }, companyId) => {
          await dispatch.cancel(companyId, params.id);
          return readRecord(companyId, params.id);
        },
      ),
    ],
  };
}

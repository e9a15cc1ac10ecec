import type { UploadReceipt } from '@landau/contract';
import type { EventType } from '@landau/contract/platform';
import type {
  DataSource,
  EntityManager,
  EntityTarget,
  FindOptionsWhere,
} from 'typeorm';
import { ApiError } from '../../core/http/api-error';
import { Kept } from '../../core/http/endpoint';
import type { Caller } from '../accounts/gate';
import { recordEvent } from '../events/events.service';
import { lockHeldTrip } from './trip-access';
import { changeTrip } from './trip-change';
import type { TripReader } from './trip-reader';
import type { TripEntity } from './trip.entity';

/** A queued write on its way into a locked trip. */
export interface Upload {
  manager: EntityManager;
  caller: Caller;
  trip: TripEntity;
  /** Behind the trip's own once the trip has been taken from the caller. */
  acceptedAssignment: number;
}

interface UploadedRow {
  id: string;
  tripId: string;
  driverId: string;
}

export type UploadOutcome = 'applied' | 'evidence';

/** Takes a write from anyone who once accepted the trip: it may have waited offline. */
export async function receiveUpload(
  { db, tripReader }: { db: DataSource; tripReader: TripReader },
  caller: Caller,
  tripId: string,
  store: (upload: Upload) => Promise<UploadOutcome>,
): Promise<UploadReceipt | Kept<UploadReceipt>> {
  const outcome = await db.transaction(async manager => {
    const { trip, holder } = await lockHeldTrip(manager, caller, tripId);
    const { acceptedAssignment } = holder;
    if (acceptedAssignment === null)
      throw new ApiError('conflict', 'Accept the trip first');
    return store({ manager, caller, trip, acceptedAssignment });
  });
  const receipt = {
    evidenceOnly: outcome === 'evidence',
    trip: await tripReader.find(caller.id, tripId),
  };
  return receipt.evidenceOnly ? new Kept(receipt) : receipt;
}

/** The row that an earlier try of this same upload stored, if one got through. */
export async function findEarlierTry<Row extends UploadedRow>(
  { manager, caller, trip }: Upload,
  entity: EntityTarget<Row>,
  id: string,
): Promise<Row | null> {
  const key = { id, tripId: trip.id, driverId: caller.id };
  return manager.findOneBy(entity, key as FindOptionsWhere<Row>);
}

/** Stores, once, something that the driver tells dispatch and that moves no status. */
export async function storeReport<Row extends UploadedRow>(
  upload: Upload,
  entity: new () => Row,
  type: EventType,
  report: Omit<Row, 'tripId' | 'driverId'> & { id: string },
): Promise<UploadOutcome> {
  const { manager, caller, trip } = upload;
  if (!(await findEarlierTry(upload, entity, report.id))) {
    await manager.insert<UploadedRow>(entity, {
      ...report,
      tripId: trip.id,
      driverId: caller.id,
    });
    await changeTrip(manager, trip);
    await recordEvent(manager, caller, { type, tripId: trip.id, data: report });
  }
  return 'applied';
}

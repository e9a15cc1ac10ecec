import { isFinished, waypointsOf } from '@landau/contract';
import type { TripInput } from '@landau/contract/platform';
import type { DataSource, EntityManager } from 'typeorm';
import { FOR_CHANGE, lockId } from '../../core/database/locks';
import { isSame, wouldChange } from '../../core/equality';
import { ApiError, invalidField, notFound } from '../../core/http/api-error';
import { UserEntity } from '../accounts/user.entity';
import type { AlertDraft } from '../alerts/alerts.service';
import { saveFare } from '../charges/bill.service';
import type { DirectionsService } from '../directions/directions.service';
import { currentDriverOf, lockTrip } from '../trips/trip-access';
import { headline } from '../trips/trip-alerts';
import {
  announceTrip,
  changeTrip,
  type TripObserver,
} from '../trips/trip-change';
import { TripEntity } from '../trips/trip.entity';
import { readBooking } from './booking-details';

type Offer = Pick<
  TripEntity,
  | 'driverId'
  | 'status'
  | 'assignment'
  | 'declineReason'
  | 'declinedAt'
  | 'acceptedAt'
>;

/** The changes that start a trip over as an offer to this driver, or to nobody. */
async function offerTo(
  manager: EntityManager,
  {
    companyId,
    status,
    assignment,
  }: Pick<TripEntity, 'companyId' | 'status' | 'assignment'>,
  driverId: string | null,
): Promise<Offer> {
  if (isFinished(status))
    throw new ApiError('trip_finished', `A ${status} trip takes no new driver`);
  if (driverId) {
    const driver = await manager.findOneBy(UserEntity, {
      id: driverId,
      companyId,
    });
    if (!driver)
      throw invalidField('driverId', 'No user of this company has that id');
    if (!driver.active)
      throw invalidField('driverId', "That user's account is disabled");
  }
  return {
    driverId,
    status: 'offered',
    assignment: assignment + 1,
    declineReason: null,
    declinedAt: null,
    acceptedAt: null,
  };
}

async function managerAlerts(
  manager: EntityManager,
  trip: TripEntity,
): Promise<AlertDraft[]> {
  if (trip.bookedBy !== 'client') return [];
  const managers = await manager.findBy(UserEntity, {
    companyId: trip.companyId,
    role: 'manager',
    active: true,
    notifyNewReservations: true,
  });
  return managers.map(({ id }) => ({
    ...headline('new_reservation', trip),
    userId: id,
    tripId: trip.id,
  }));
}

/** What the platform does to trips. Every call can be repeated without effect. */
export class DispatchService {
  constructor(
    private readonly db: DataSource,
    private readonly directions: DirectionsService,
    private readonly observeTrip: TripObserver,
  ) {}

  async put(companyId: string, id: string, input: TripInput): Promise<void> {
    const { details, fare } = readBooking(id, input);
    // Measured first, so that no lock is held while the router thinks.
    const { distanceM, durationS } = await this.directions.measure(
      waypointsOf(details),
    );

    await this.db.transaction(async manager => {
      await lockId(manager, id);
      const before = await manager.findOne(TripEntity, {
        where: { id },
        lock: FOR_CHANGE,
      });
      if (before && before.companyId !== companyId) throw notFound('Trip');
      const fareChanged = await saveFare(manager, fare);

      if (!before) {
        const offer = await offerTo(
          manager,
          { companyId, status: 'offered', assignment: 0 },
          input.driverId,
        );
        const trip = {
          id,
          companyId,
          ...details,
          ...offer,
          distanceM,
          durationS,
          finishedAt: null,
          updatedAt: new Date(),
        };
        await manager.insert(TripEntity, trip);
        await announceTrip(
          manager,
          null,
          trip,
          await managerAlerts(manager, trip),
        );
        return;
      }
      const rerouted = !isSame(waypointsOf(before), waypointsOf(details));
      const changes = {
        ...details,
        ...(rerouted && { distanceM, durationS }),
        ...(input.driverId !== before.driverId &&
          (await offerTo(manager, before, input.driverId))),
      };
      if (fareChanged || wouldChange(before, changes)) {
        await this.observeTrip(
          manager,
          await changeTrip(manager, before, changes),
        );
      }
    });
  }

  offer(companyId: string, id: string, driverId: string): Promise<void> {
    return this.db.transaction(async manager => {
      const trip = await lockTrip(manager, companyId, id);
      if (currentDriverOf(trip) === driverId && !isFinished(trip.status))
        return;
      await changeTrip(manager, trip, await offerTo(manager, trip, driverId));
    });
  }

  cancel(companyId: string, id: string): Promise<void> {
    return this.db.transaction(async manager => {
      const trip = await lockTrip(manager, companyId, id);
      if (trip.status === 'completed') {
        throw new ApiError(
          'trip_finished',
          'A completed trip cannot be cancelled',
        );
      }
      if (trip.status !== 'cancelled')
        await changeTrip(manager, trip, { status: 'cancelled' });
    });
  }
}

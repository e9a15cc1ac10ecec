import { platformRoutes, type TripRecord } from '@landau/contract/platform';
import type { ReactNode } from 'react';
import type { ApiCaller } from '../../api-caller';
import { PLACES } from '../../sample/places';
import { useDeskAction } from '../desk-api';
import { DriverSelect } from '../parts/driver-select.component';
import { Failure } from '../parts/failure.component';

export function TripEditor({
  trip,
  platform,
}: {
  trip: TripRecord;
  platform: ApiCaller;
}): ReactNode {
  const { run, busy, failure } = useDeskAction();
  const params = { id: trip.id };
  const { driverId } = trip;
  const change = (changes: Partial<TripRecord>): void =>
    run(() =>
      platform(platformRoutes.putTrip, {
        params,
        body: { ...trip, ...changes },
      }),
    );
  const move = (minutes: number): void =>
    change({
      pickupAt: new Date(
        Date.parse(trip.pickupAt) + minutes * 60_000,
      ).toISOString(),
    });

  function pickUpAt(address: string): void {
    const place = Object.values(PLACES).find(
      known => known.address === address,
    );
    if (place)
      change({
        pickupAddress: address,
        pickupCity: place.city,
        pickupLat: place.lat,
        pickupLng: place.lng,
      });
  }

  return (
    <fieldset disabled={busy} className="stack">
      <div className="fields">
        <DriverSelect
          value={driverId ?? ''}
          onChange={event => change({ driverId: event.target.value || null })}
        >
          <option value="">Nobody</option>
        </DriverSelect>
        <label>
          Pickup
          <select
            value={trip.pickupAddress}
            onChange={event => pickUpAt(event.target.value)}
          >
            {[
              ...new Set([
                trip.pickupAddress,
                ...Object.values(PLACES).map(place => place.address),
              ]),
            ].map(address => (
              <option key={address}>{address}</option>
            ))}
          </select>
        </label>
      </div>
      <form
        className="fields"
        action={form => change({ notes: String(form.get('notes')) })}
      >
        <label className="wide">
          Notes
          <input
            key={trip.notes}
            name="notes"
            defaultValue={trip.notes ?? ''}
          />
        </label>
        <button>Save notes</button>
      </form>
      <div className="buttons">
        <button onClick={() => move(-30)}>30 min earlier</button>
        <button onClick={() => move(30)}>30 min later</button>
        {trip.status === 'declined' && driverId && (
          <button
            onClick={() =>
              run(() =>
                platform(platformRoutes.offerTrip, {
                  params,
                  body: { driverId },
                }),
              )
            }
          >
            Offer again
          </button>
        )}
        <button
          className="danger"
          onClick={() =>
            run(() => platform(platformRoutes.cancelTrip, { params }))
          }
        >
          Cancel trip
        </button>
      </div>
      <Failure text={failure} />
    </fieldset>
  );
}

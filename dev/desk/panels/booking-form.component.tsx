import { platformRoutes } from '@landau/contract/platform';
import { useState, type ReactNode } from 'react';
import type { ApiCaller } from '../../api-caller';
import { BOOKINGS, inMinutes, timed } from '../../sample/bookings';
import { PEOPLE } from '../../sample/people';
import { useDeskAction } from '../desk-api';
import { DriverSelect } from '../parts/driver-select.component';
import { Failure } from '../parts/failure.component';

interface Props {
  platform: ApiCaller;
  reference: string;
  onBooked(tripId: string): void;
}

export function BookingForm({
  platform,
  reference,
  onBooked,
}: Props): ReactNode {
  const { run, busy, failure } = useDeskAction();
  const [ride, setRide] = useState<keyof typeof BOOKINGS>('osei');
  const [driverId, setDriverId] = useState(PEOPLE.driver.id);
  const [minutes, setMinutes] = useState('90');

  async function book(
    by: { driverId: string } | { bookedBy: 'client' },
  ): Promise<void> {
    const booking = timed(
      BOOKINGS[ride],
      inMinutes(Number(minutes)),
      location.origin,
    );
    const { id } = await platform(platformRoutes.putTrip, {
      params: { id: crypto.randomUUID() },
      body: { ...booking, ...by, reference },
    });
    onBooked(id);
  }

  return (
    <section className="card" aria-label="New trip">
      <div className="fields">
        <label className="wide">
          Ride
          <select
            value={ride}
            onChange={event => setRide(event.target.value as typeof ride)}
          >
            {Object.entries(BOOKINGS).map(
              ([name, { passengerName, pickupAddress }]) => (
                <option key={name} value={name}>
                  {passengerName}, from {pickupAddress}
                </option>
              ),
            )}
          </select>
        </label>
        <label>
          Minutes from now
          <input
            type="number"
            step={5}
            value={minutes}
            onChange={event => setMinutes(event.target.value)}
          />
        </label>
        <DriverSelect
          value={driverId}
          onChange={event => setDriverId(event.target.value)}
        />
        <button
          className="primary"
          disabled={busy}
          onClick={() => run(() => book({ driverId }))}
        >
          Offer trip
        </button>
        <button
          disabled={busy}
          onClick={() => run(() => book({ bookedBy: 'client' }))}
        >
          Book as a client
        </button>
      </div>
      <Failure text={failure} />
    </section>
  );
}

import { useState, type ReactNode } from 'react';
import { apiCaller } from '../../api-caller';
import type { DeskState } from '../desk-state';
import { driverName, inWords, when } from '../desk-text';
import { BookingForm } from './booking-form.component';
import { TripRecordCard } from './trip-record.component';

export function TripsPanel({ apiKey, trips }: DeskState): ReactNode {
  const platform = apiCaller('/api', apiKey);
  const [chosenId, setChosenId] = useState(trips[0]?.id);
  const chosen = trips.find(({ id }) => id === chosenId);
  const nextReference = String(
    Math.max(0, ...trips.map(trip => Number(trip.reference) || 0)) + 1,
  );
  return (
    <>
      <BookingForm
        platform={platform}
        reference={nextReference}
        onBooked={setChosenId}
      />
      <div className="columns">
        <section className="card trips" aria-label="Trips">
          {trips.map(({ id, passengerName, pickupAt, driverId, status }) => (
            <button
              key={id}
              aria-pressed={id === chosenId}
              onClick={() => setChosenId(id)}
            >
              <span>
                <strong>{passengerName}</strong>
                {when(pickupAt)} · {driverName(driverId)}
              </span>
              <span className="status" data-status={status}>
                {!driverId && status === 'offered'
                  ? 'Unassigned'
                  : inWords(status)}
              </span>
            </button>
          ))}
        </section>
        {chosen && <TripRecordCard listed={chosen} platform={platform} />}
      </div>
    </>
  );
}

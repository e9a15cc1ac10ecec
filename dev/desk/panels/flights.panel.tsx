import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type {
  FlightsState,
  ListedFlight,
} from '../../services/flight-desk.routes';
import type { FlightAction } from '../../services/flight-plan';
import { askDesk, useDeskAction } from '../desk-api';
import { inWords, when } from '../desk-text';
import { Choices } from '../parts/choices.component';
import { Failure } from '../parts/failure.component';

const ACTIONS: [FlightAction, label: string, look?: 'danger'][] = [
  ['delay', 'Delay 15 min'],
  ['delayLong', 'Delay 1 h'],
  ['changeGate', 'New gate'],
  ['changeTerminal', 'New terminal'],
  ['land', 'Land now'],
  ['restore', 'Back to timetable'],
  ['divert', 'Divert', 'danger'],
  ['cancel', 'Cancel', 'danger'],
];

function FlightCard({ flight }: { flight: ListedFlight }): ReactNode {
  const { run, busy, failure } = useDeskAction();
  const { tripId, code, passengerName, origin, destination } = flight;
  return (
    <section className="card" aria-label={`${code}, ${passengerName}`}>
      <header>
        <div>
          <h2>
            {code} · {origin} to {destination}
          </h2>
          <p className="hint">
            {passengerName} · due {when(flight.dueAt)} · terminal{' '}
            {flight.terminal}, gate {flight.gate}
          </p>
        </div>
        <span
          className="status"
          data-status={flight.fate === 'flies' ? 'accepted' : 'cancelled'}
        >
          {inWords(flight.phase)}
        </span>
      </header>
      <div className="buttons">
        {ACTIONS.map(([action, label, look]) => (
          <button
            key={action}
            className={look}
            disabled={busy}
            onClick={() =>
              run(() => askDesk('flights/change', { tripId, action }))
            }
          >
            {label}
          </button>
        ))}
      </div>
      <Failure text={failure} />
    </section>
  );
}

export function FlightsPanel(): ReactNode {
  const { run, failure } = useDeskAction();
  const { data: state } = useQuery({
    queryKey: ['flights'],
    queryFn: () => askDesk<FlightsState>('flights'),
    refetchInterval: 1000,
  });
  if (!state) return null;
  return (
    <>
      <section className="card">
        <h2>Flight data service</h2>
        <Choices
          label="The provider is"
          value={state.mode}
          options={[
            ['up', 'Up'],
            ['down', 'Down'],
            ['slow', 'Slow'],
            ['busy', 'Rate-limiting'],
          ]}
          onChoose={mode => run(() => askDesk('flights/provider', { mode }))}
        />
        <p className="hint">
          Each trip with a flight number gets an invented flight, which flies by
          itself. Its driver is alerted from accepting the trip until the
          passenger boards.
        </p>
        <Failure text={failure} />
      </section>
      {state.flights.map(flight => (
        <FlightCard key={flight.tripId} flight={flight} />
      ))}
    </>
  );
}

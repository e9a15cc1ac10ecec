import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { COMPANY } from '../sample/people';
import { askDesk, useDeskAction } from './desk-api';
import type { DeskState } from './desk-state';
import './desk.css';
import { EventsPanel } from './panels/events.panel';
import { FlightsPanel } from './panels/flights.panel';
import { LoginsPanel } from './panels/logins.panel';
import { MailPanel } from './panels/mail.panel';
import { PaymentsPanel } from './panels/payments.panel';
import { PhonePanel } from './panels/phone.panel';
import { TripsPanel } from './panels/trips.panel';
import { Failure } from './parts/failure.component';

const TABS = [
  'Trips',
  'Phone',
  'Flights',
  'Payments',
  'Mail',
  'Events',
] as const;

/** The stand-in for the platform's web side, with the phone beside it. */
export function Desk(): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Trips');
  const [remote, setRemote] = useState<Window['landau']>();
  const [launches, setLaunches] = useState(0);
  const reset = useDeskAction();
  const { data: state, error } = useQuery({
    queryKey: ['desk'],
    queryFn: () => askDesk<DeskState>('state'),
    refetchInterval: 1000,
    retry: false,
  });

  const panels = state && {
    Trips: <TripsPanel key={state.apiKey} {...state} />,
    Phone: remote && (
      <PhonePanel {...remote} relaunch={() => setLaunches(launches + 1)} />
    ),
    Flights: <FlightsPanel />,
    Payments: <PaymentsPanel {...state} />,
    Mail: <MailPanel {...state} />,
    Events: <EventsPanel {...state} />,
  };

  return (
    <>
      <aside>
        <iframe
          key={launches}
          title="Phone"
          src="/phone"
          onLoad={event => setRemote(event.currentTarget.contentWindow?.landau)}
        />
      </aside>
      <main className="stack">
        <header>
          <div>
            <h1>{COMPANY.name} desk</h1>
            <p className="hint">
              Stands in for the reservation platform. Times are Chicago's.
            </p>
          </div>
          <button
            disabled={reset.busy}
            onClick={() => reset.run(() => askDesk('reset', {}))}
          >
            Reset sample data
          </button>
        </header>
        <Failure
          text={
            error
              ? 'The dev server is not answering. Start it with npm run dev.'
              : reset.failure
          }
        />
        {remote && <LoginsPanel {...remote} />}
        <div role="tablist">
          {TABS.map(name => (
            <button
              key={name}
              role="tab"
              aria-selected={name === tab}
              onClick={() => setTab(name)}
            >
              {name}
            </button>
          ))}
        </div>
        {panels?.[tab]}
      </main>
    </>
  );
}

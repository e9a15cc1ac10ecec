import { platformRoutes, type PlatformEvent } from '@landau/contract/platform';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { apiCaller } from '../../api-caller';
import type { DeskState } from '../desk-state';
import { driverName, inWords, when } from '../desk-text';

const SHOWN_EVENTS = 100;

const gist = ({ data }: PlatformEvent): string =>
  inWords(
    String(data.stage ?? data.reason ?? data.kind ?? data.alertType ?? ''),
  );

export function EventsPanel({ apiKey, trips }: DeskState): ReactNode {
  const { data: events = [] } = useQuery({
    queryKey: ['events', apiKey],
    refetchInterval: 1000,
    async queryFn({ client, queryKey }): Promise<PlatformEvent[]> {
      const known = client.getQueryData<PlatformEvent[]>(queryKey) ?? [];
      const { items } = await apiCaller('/api', apiKey)(
        platformRoutes.listEvents,
        {
          query: { cursor: known.at(-1)?.id },
        },
      );
      return [...known, ...items].slice(-SHOWN_EVENTS);
    },
  });
  return (
    <section className="card">
      <h2>The platform's event feed</h2>
      <p className="hint">
        This run's API key: <code>{apiKey}</code>
      </p>
      <table>
        <tbody>
          {events.toReversed().map(event => (
            <tr key={event.id}>
              <td>{when(event.createdAt)}</td>
              <th>{inWords(event.type)}</th>
              <td>{gist(event)}</td>
              <td>
                {trips.find(({ id }) => id === event.tripId)?.passengerName}
              </td>
              <td>{driverName(event.driverId)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}

import type * as z from 'zod';
import { legsOf } from './aeroapi-legs';
import { flightsPage, operatorReply, type AeroRecord } from './aeroapi-replies';
import {
  PROVIDER_TIMEOUT_MS,
  ProviderFailure,
  type FailureCode,
  type FlightProvider,
} from './flight-provider.interface';

export const AEROAPI_ADDRESS = 'https://aeroapi.flightaware.com/aeroapi';

const MAX_PAGES = 5;

const REFUSALS: Record<number, FailureCode> = {
  401: 'flights_not_set_up',
  403: 'flights_not_set_up',
  429: 'flight_provider_busy',
};

const inWholeSeconds = (atMs: number): string =>
  `${new Date(atMs).toISOString().slice(0, 19)}Z`;

export function aeroApi(baseUrl: string, key: string): FlightProvider {
  /** Null when there is no such thing. */
  async function get<Schema extends z.ZodType>(
    path: string,
    schema: Schema,
    signal: AbortSignal,
  ): Promise<z.output<Schema> | null> {
    let response: Response;
    try {
      response = await fetch(`${baseUrl}${path}`, {
        headers: { 'x-apikey': key, Accept: 'application/json' },
        // A redirect would take the key along.
        redirect: 'error',
        signal,
      });
      if (response.ok) return schema.parse(await response.json());
      await response.body?.cancel();
    } catch (error) {
      throw new ProviderFailure(
        signal.aborted ? 'flight_provider_slow' : 'flight_provider_down',
        String(error),
      );
    }
    if (response.status === 404) return null;
    throw new ProviderFailure(
      REFUSALS[response.status] ?? 'flight_provider_down',
      `AeroAPI answered ${response.status}`,
    );
  }

  return {
    async airlines(carrier) {
      const found = await get(
        `/operators/${carrier}`,
        operatorReply,
        AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
      );
      return (found ? [found, ...found.alternatives] : []).map(
        ({ icao, iata, name, shortname }) => ({
          icao,
          iata,
          name: shortname ?? name,
        }),
      );
    },

    async legs({ carrier, number }, { fromMs, untilMs }) {
      const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
      const query = new URLSearchParams({
        ident_type: 'designator',
        start: inWholeSeconds(fromMs),
        end: inWholeSeconds(untilMs),
      });
      const records: AeroRecord[] = [];
      for (let pages = 0; pages < MAX_PAGES; pages++) {
        const page = await get(
          `/flights/${carrier}${number}?${query}`,
          flightsPage,
          signal,
        );
        records.push(...(page?.flights ?? []));
        // Only the link's cursor is used, so the key goes to no other address.
        const next = page?.links?.next?.split('?')[1];
        const cursor = new URLSearchParams(next).get('cursor');
        if (!cursor) break;
        query.set('cursor', cursor);
      }
      return legsOf(records);
    },
  };
}

import {
  arrivalOf,
  flightCodeText,
  minutesLate,
  readFlightCode,
  type Flight,
  type FlightCode,
  type FlightLeg,
  type FlightQuery,
} from '@landau/contract';
import { ApiError, invalidField } from '../../core/http/api-error';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time';
import {
  SEES_AHEAD_MS,
  SEES_BACK_MS,
  type Airline,
  type FlightProvider,
  type ProvidedLeg,
} from './flight-provider.interface';
import { chooseLeg, fitsPickup, type Pickup } from './leg-choice';
import { providerError, type ProviderCache } from './provider-cache';

const AIRLINE_FRESH_MS = 14 * DAY_MS;
const MISS_FRESH_MS = 10 * MINUTE_MS;

// From the date's midnight in UTC: a 20-hour flight into UTC+14, and a departure from UTC-12.
const EARLIEST_DEPARTURE_MS = -34 * HOUR_MS;
const LATEST_DEPARTURE_MS = 36 * HOUR_MS;

const MAX_PICKUP_TO_DEPARTURE_MS = 5 * HOUR_MS;

const CODE_ADVICE = {
  carrier: 'Must be an airline code like BA or BAW',
  number: 'Must be a flight number like 117 or BA 117',
};

export interface FlightSearch extends Omit<FlightQuery, 'tripId'> {
  pickup: Pickup | null;
  freshForMs(leg: FlightLeg, fetchedAtMs: number): number;
  pay?(): Promise<void>;
}

export interface Finding {
  flight: Flight;
  legId: string;
}

const tooFarAhead = (): ApiError =>
  new ApiError(
    'flight_out_of_range',
    'Live status starts two days before the flight leaves',
  );

const tooLongAgo = (): ApiError =>
  new ApiError(
    'flight_out_of_range',
    'Live status ends ten days after the flight',
  );

function present(
  { id: _id, diversionEndsAt: _endsAt, operator, idents, ...leg }: ProvidedLeg,
  { carrier, number }: FlightCode,
  airlines: Airline[],
): Omit<Flight, 'fetchedAt' | 'stale'> {
  const airline = airlines.find(
    ({ icao }) => airlines.length === 1 || idents.includes(`${icao}${number}`),
  );
  const fliesIt = [operator?.icao, operator?.iata].includes(carrier);
  const flownBy = operator?.iata ?? operator?.icao;
  return {
    carrier: airline?.iata ?? (fliesIt && flownBy ? flownBy : carrier),
    number,
    ...leg,
    carrierName: airline?.name ?? null,
    operatedAs:
      operator && flownBy && !fliesIt
        ? flightCodeText({ carrier: flownBy, number: operator.number })
        : null,
    delayMin: minutesLate(arrivalOf(leg)),
  };
}

/** Finds one leg of a flight, or rejects with the `ApiError` that says why not. */
export class FlightFinder {
  constructor(
    private readonly provider: FlightProvider | null,
    private readonly cache: ProviderCache,
  ) {}

  async find(search: FlightSearch): Promise<Finding> {
    const { provider } = this;
    const { date, pickup, pay } = search;
    const code = readFlightCode(search.carrier, search.number);
    if ('unreadable' in code)
      throw invalidField(code.unreadable, CODE_ADVICE[code.unreadable]);
    if (!provider) throw providerError('flights_not_set_up');

    const dateMs = Date.parse(date);
    const horizonMs = Date.now() + SEES_AHEAD_MS;
    const departing = {
      fromMs: Math.max(
        dateMs + EARLIEST_DEPARTURE_MS,
        Date.now() - SEES_BACK_MS,
      ),
      untilMs: Math.min(dateMs + LATEST_DEPARTURE_MS, horizonMs),
    };
    if (departing.untilMs - departing.fromMs < MINUTE_MS)
      throw dateMs > Date.now() ? tooFarAhead() : tooLongAgo();

    const airlines = await this.airlines(provider, code.carrier, pay);
    // An ICAO code is safer, but of airlines that share an IATA code we cannot tell which is meant.
    const carrier =
      (airlines.length === 1 && airlines[0]?.icao) || code.carrier;
    const { result, fetchedAt, failure } = await this.cache.answer({
      key: `flight ${carrier} ${code.number} ${date}`,
      ask: () => provider.legs({ ...code, carrier }, departing),
      pay,
      freshForMs(legs, fetchedAtMs) {
        const known = chooseLeg(legs, date, pickup);
        return known ? search.freshForMs(known, fetchedAtMs) : MISS_FRESH_MS;
      },
    });

    const leg = chooseLeg(result, date, pickup);
    // The trip's leg may depart after `horizonMs`, in which case `leg` is an earlier day's.
    const mayBeOutOfRange =
      pickup !== null &&
      Date.parse(pickup.pickupAt) + MAX_PICKUP_TO_DEPARTURE_MS > horizonMs;
    if (leg) {
      if (mayBeOutOfRange && !fitsPickup(leg, pickup)) throw tooFarAhead();
      const flight = {
        ...present(leg, code, airlines),
        fetchedAt: fetchedAt.toISOString(),
        stale: failure !== null,
      };
      return { flight, legId: leg.id };
    }
    if (failure) throw failure;
    // A number that flies on other days gets the benefit of the doubt for longer.
    const mustSeeMs = result.length > 0 ? LATEST_DEPARTURE_MS : 23 * HOUR_MS;
    if (dateMs + mustSeeMs > horizonMs || mayBeOutOfRange) throw tooFarAhead();
    if (dateMs < departing.fromMs) throw tooLongAgo();
    throw new ApiError(
      'flight_not_found',
      `${flightCodeText(code)} is not listed for that date. Check the flight with dispatch`,
    );
  }

  /** The flight can be found without them, so a failure gives none. */
  private async airlines(
    provider: FlightProvider,
    carrier: string,
    pay: FlightSearch['pay'],
  ): Promise<Airline[]> {
    try {
      const { result } = await this.cache.answer({
        key: `airline ${carrier}`,
        ask: () => provider.airlines(carrier),
        freshForMs: () => AIRLINE_FRESH_MS,
        pay,
      });
      return result;
    } catch (error) {
      if (error instanceof ApiError) return [];
      throw error;
    }
  }
}

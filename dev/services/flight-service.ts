import { readFlightCode } from '@landau/contract';
import express, { type Response } from 'express';
import { randomUUID } from 'node:crypto';
import type { DataSource } from 'typeorm';
import { recordsOf } from './flight-records';
import { FlightTimetable } from './flight-timetable';
import { findAirline } from './flight-world';
import { serveOnLoopback, type LocalService } from './loopback';

export type ProviderMode = 'up' | 'down' | 'slow' | 'busy';

export interface FlightService extends LocalService {
  key: string;
  timetable: FlightTimetable;
  /** A flight number's own mode leaves other flights undisturbed. */
  control: { mode: ProviderMode; byNumber: Record<string, ProviderMode> };
  /** The path of every call that would have been billed. */
  calls: string[];
}

const DAY_MS = 86_400_000;
const PAGE_SIZE = 15;

function refuse(response: Response, status: number, detail: string): void {
  response
    .status(status)
    .json({ title: detail, reason: 'REFUSED', detail, status });
}

const TROUBLES = {
  down: (response: Response) => refuse(response, 503, 'Service unavailable'),
  busy: (response: Response) => refuse(response, 429, 'Rate limit exceeded'),
  // The caller gives up first.
  slow: () => undefined,
};

const isVisible = (atMs: number): boolean =>
  atMs >= Date.now() - 10 * DAY_MS && atMs <= Date.now() + 2 * DAY_MS;

/** Speaks the two calls of AeroAPI v4 that the server makes. */
export async function startFlightService(
  db: () => Promise<DataSource>,
): Promise<FlightService> {
  const key = randomUUID();
  const timetable = new FlightTimetable(db);
  const control: FlightService['control'] = { mode: 'up', byNumber: {} };
  const calls: string[] = [];

  const app = express()
    .use((request, response, next) => {
      if (request.get('x-apikey') !== key)
        return refuse(response, 401, 'Invalid API key');
      calls.push(request.path);
      return control.mode === 'up' ? next() : TROUBLES[control.mode](response);
    })
    .get('/operators/:id', ({ params }, response) => {
      const airline = findAirline(params.id);
      if (!airline) return refuse(response, 404, 'No such operator');
      response.json({ ...airline, shortname: null, alternatives: [] });
    })
    .get('/flights/:ident', async ({ params, query, path }, response) => {
      const code = readFlightCode(null, params.ident);
      if ('unreadable' in code) return refuse(response, 400, 'Invalid ident');
      const mode = control.byNumber[code.number] ?? 'up';
      if (mode !== 'up') return TROUBLES[mode](response);
      const startMs = Date.parse(String(query.start));
      const endMs = Date.parse(String(query.end));
      if (!isVisible(startMs) || !isVisible(endMs))
        return refuse(response, 400, 'Invalid start or end bound');

      const plans = new Set(
        (await timetable.list(code)).map(({ plan }) => plan),
      );
      const records = [...plans]
        .filter(plan => plan.departsAtMs >= startMs && plan.departsAtMs < endMs)
        .sort((one, other) => other.departsAtMs - one.departsAtMs)
        .flatMap(recordsOf);
      const first = Number(query.cursor ?? 0);
      const next = first + PAGE_SIZE;
      response.json({
        flights: records.slice(first, next),
        links:
          next < records.length ? { next: `${path}?cursor=${next}` } : null,
        num_pages: 1,
      });
    });
  return { ...(await serveOnLoopback(app)), key, timetable, control, calls };
}

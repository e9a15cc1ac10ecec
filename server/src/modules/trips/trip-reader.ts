import {
  id,
  instant,
  trip,
  type Booking,
  type Page,
  type Trip,
  type TripTab,
} from '@landau/contract';
import type { DataSource } from 'typeorm';
import * as z from 'zod';
import { prepare, type PreparedQuery } from '../../core/database/database';
import { replyColumns } from '../../core/database/reply-sql';
import { badCursor, notFound } from '../../core/http/api-error';
import { pageOf } from '../../core/http/page';

/** A subquery on the trip `t` for each kind of work, from the module that keeps it. */
export type WorkSql = Record<Exclude<keyof Trip, keyof Booking>, string>;

/** A driver sees their own work on a trip; the platform sees everyone's. */
export type Audience = 'driver' | 'platform';

const PAGE_SIZE = 30;
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const OPEN = 't."finishedAt" IS NULL';
const SOONEST = `(t."pickupAt", t.id) > ($2, $3) ORDER BY t."pickupAt", t.id`;
const LATEST = `(t."pickupAt", t.id) < ($2, $3) ORDER BY t."pickupAt" DESC, t.id DESC`;

const pageCursor = z.tuple([instant.transform(at => new Date(at)), id]);

/** Reads a driver's trips whole, each in one statement and so from one moment. */
export class TripReader {
  private readonly withId: PreparedQuery<Trip>;
  private readonly withIds: PreparedQuery<Trip>;
  private readonly unfinished: PreparedQuery<Trip>;
  private readonly pages: Record<TripTab, PreparedQuery<Trip>>;

  constructor(db: DataSource, work: WorkSql) {
    const where = (condition: string) =>
      prepare<Trip>(
        db,
        `SELECT ${replyColumns('t', trip, work)} FROM trips t
         WHERE t."driverId" = $1 AND t."declinedAt" IS NULL AND ${condition}`,
      );
    const page = (condition: string) =>
      where(`${condition} LIMIT ${PAGE_SIZE + 1}`);
    this.withId = where('t.id = $2');
    this.withIds = where('t.id = ANY($2)');
    this.unfinished = where(`${OPEN} ORDER BY t."pickupAt", t.id`);
    this.pages = {
      offered: page(`${OPEN} AND t.status = 'offered' AND ${SOONEST}`),
      upcoming: page(`${OPEN} AND t.status <> 'offered' AND ${SOONEST}`),
      past: page(`t."finishedAt" IS NOT NULL AND ${LATEST}`),
    };
  }

  async find(driverId: string, tripId: string): Promise<Trip | null> {
    return (await this.withId(driverId, tripId))[0] ?? null;
  }

  async get(driverId: string, tripId: string): Promise<Trip> {
    const found = await this.find(driverId, tripId);
    if (!found) throw notFound('Trip');
    return found;
  }

  async among(driverId: string, tripIds: string[]): Promise<Trip[]> {
    return tripIds.length > 0 ? this.withIds(driverId, tripIds) : [];
  }

  open(driverId: string): Promise<Trip[]> {
    return this.unfinished(driverId);
  }

  async page(
    driverId: string,
    tab: TripTab,
    cursor?: string,
  ): Promise<Page<Trip>> {
    const from = cursor
      ? pageCursor.safeParse(cursor.split('_')).data
      : [tab === 'past' ? 'infinity' : '-infinity', NIL_ID];
    if (!from) throw badCursor();
    const trips = await this.pages[tab](driverId, ...from);
    return pageOf(trips, PAGE_SIZE, last => `${last.pickupAt}_${last.id}`);
  }
}

import {
  vehiclePosition,
  type Page,
  type VehiclePosition,
} from '@landau/contract';
import { LessThan, type DataSource } from 'typeorm';
import { replyColumns } from '../../core/database/reply-sql';
import { badCursor, notFound } from '../../core/http/api-error';
import { pageOf } from '../../core/http/page';
import { ago, DAY_MS } from '../../core/time';
import { TripEntity } from '../trips/trip.entity';
import { PositionEntity } from './position.entity';

const PAGE_SIZE = 2000;
const KEPT_FOR_MS = 180 * DAY_MS;

function readCursor(cursor?: string): [Date | string, string] {
  if (!cursor) return ['-infinity', '0'];
  const [, atMs, id] = /^(-?\d{1,13}|\d{14,15})_(\d{1,18})$/.exec(cursor) ?? [];
  if (!id) throw badCursor();
  return [new Date(Number(atMs)), id];
}

export async function readTrack(
  db: DataSource,
  companyId: string,
  tripId: string,
  cursor?: string,
): Promise<Page<VehiclePosition>> {
  if (!(await db.manager.existsBy(TripEntity, { id: tripId, companyId })))
    throw notFound('Trip');
  const rows = await db.query<VehiclePosition[]>(
    `SELECT ${replyColumns('p', vehiclePosition, { id: 'p.id::text' })} FROM (
       SELECT * FROM vehicle_positions WHERE "tripId" = $1 AND ("recordedAt", id) > ($2, $3)
       ORDER BY "recordedAt", id LIMIT ${PAGE_SIZE + 1}
     ) p ORDER BY p."recordedAt", p.id`,
    [tripId, ...readCursor(cursor)],
  );
  return pageOf(
    rows,
    PAGE_SIZE,
    last => `${Date.parse(last.recordedAt)}_${last.id}`,
  );
}

/** By the server's clock, so that a phone set to the wrong year loses nothing. */
export async function pruneTracks(db: DataSource): Promise<void> {
  await db.manager.delete(PositionEntity, {
    receivedAt: LessThan(ago(KEPT_FOR_MS)),
  });
}

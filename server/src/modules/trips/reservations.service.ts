import { reservation, type Reservation } from '@landau/contract';
import type { DataSource } from 'typeorm';
import { replyColumns } from '../../core/database/reply-sql';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Caller } from '../accounts/gate';

export async function readReservation(
  db: DataSource,
  caller: Caller,
  id: string,
): Promise<Reservation> {
  if (caller.role !== 'manager') {
    throw new ApiError('not_allowed', 'Only managers can open reservations');
  }
  const [found] = await db.query<Reservation[]>(
    `SELECT ${replyColumns('t', reservation, { driverName: 'u."fullName"' })}
     FROM trips t LEFT JOIN users u ON u.id = t."driverId"
     WHERE t.id = $1 AND t."companyId" = $2`,
    [id, caller.companyId],
  );
  if (!found) throw notFound('Reservation');
  return found;
}

import { tripRecord, type TripRecord } from '@landau/contract/platform';
import type { DataSource } from 'typeorm';
import { prepare } from '../../core/database/database';
import { replyColumns } from '../../core/database/reply-sql';
import { notFound } from '../../core/http/api-error';
import { EXTRAS_SQL, MONEY_SQL } from '../charges/charges.sql';
import { messagesSql } from '../messages/message-log.service';
import { tripLogSql } from '../trip-log/trip-log.sql';

export function tripRecordReader(
  db: DataSource,
): (companyId: string, id: string) => Promise<TripRecord> {
  const columns = replyColumns('t', tripRecord, {
    ...tripLogSql('platform'),
    ...MONEY_SQL,
    extras: EXTRAS_SQL,
    messages: messagesSql('platform'),
  });
  const find = prepare<TripRecord>(
    db,
    `SELECT ${columns} FROM trips t WHERE t."companyId" = $1 AND t.id = $2`,
  );
  return async (companyId, id) => {
    const [record] = await find(companyId, id);
    if (!record) throw notFound('Trip');
    return record;
  };
}

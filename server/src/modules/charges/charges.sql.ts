import { extras, payment } from '@landau/contract';
import { jsonList, jsonOne, replyColumns } from '../../core/database/reply-sql';

export const EXTRAS_SQL = jsonOne(
  `SELECT ${replyColumns('x', extras)} FROM trip_extras x
   WHERE x."tripId" = t.id AND x."driverId" = t."driverId"`,
);

const fareColumn = (name: string): string =>
  `(SELECT f."${name}" FROM fares f WHERE f."tripId" = t.id)`;

export const MONEY_SQL = {
  chargeItems: fareColumn('chargeItems'),
  prepaidMinor: fareColumn('prepaidMinor'),
  card: fareColumn('card'),
  payments: jsonList(
    `SELECT ${replyColumns('p', payment)} FROM payments p
     WHERE p."tripId" = t.id ORDER BY p."createdAt"`,
  ),
};

import { logEntry, problem, routes, signature } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import {
  isoSql,
  jsonList,
  jsonOne,
  replyColumns,
} from '../../core/database/reply-sql';
import type { Audience } from '../trips/trip-reader';

const VIEWS = {
  driver: {
    entries: 'e."driverId" = t."driverId" AND e.assignment = t.assignment',
    problems: 'p."driverId" = t."driverId"',
    imageRoute: routes.getSignatureImage,
  },
  platform: {
    entries: 'true',
    problems: 'true',
    imageRoute: platformRoutes.getRecordedSignature,
  },
};

export function tripLogSql(
  audience: Audience,
): Record<
  'logEntries' | 'signature' | 'evidenceSignatures' | 'problems',
  string
> {
  const view = VIEWS[audience];
  const onTrip = `e."tripId" = t.id AND ${view.entries}`;
  const signatureColumns = replyColumns('e', signature, {
    id: 's.id',
    signerName: 's."signerName"',
    signedBy: 's."signedBy"',
    reason: 's.reason',
    signedAt: isoSql('e."recordedAt"'),
    imagePath: `replace('${view.imageRoute.path}', ':id', s.id::text)`,
  });
  const signatures = `SELECT ${signatureColumns}
    FROM log_entries e JOIN signatures s ON s."entryId" = e.id
    WHERE ${onTrip} AND e.stage = 'dropped_off'`;
  return {
    logEntries: jsonList(
      `SELECT ${replyColumns('e', logEntry)} FROM log_entries e WHERE ${onTrip} ORDER BY e.arrival`,
    ),
    signature: jsonOne(
      `${signatures} AND e.assignment = t.assignment ORDER BY e."evidenceOnly", e.arrival`,
    ),
    evidenceSignatures: jsonList(
      `${signatures} AND e."evidenceOnly" ORDER BY e.arrival`,
    ),
    problems: jsonList(
      `SELECT ${replyColumns('p', problem)} FROM problems p
       WHERE p."tripId" = t.id AND ${view.problems} ORDER BY p.arrival`,
    ),
  };
}

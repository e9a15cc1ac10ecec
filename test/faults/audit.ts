import { STAGES, type TripStatus } from '@landau/contract';
import type { Backend } from '../../dev/services/backend';
import type { DriverPhone } from '../runtime/support/driver-phone';
import type { Wire } from '../runtime/support/wire';
import type { Fleet } from '../support/fleet';
import { entryMark } from './chauffeur';
import type { Books, Ledger } from './ledger';
import type { Count } from './mishaps';

/** Collects the positions that the server took before their trip's en route entry. */
export function watchPositionOrder(wire: Wire) {
  const started = new Set<string>();
  const early: unknown[] = [];
  wire.onAnswer = ({ url, body, status }) => {
    if (status! >= 300) return;
    if (body?.stage === 'en_route') started.add(url.split('/')[2]);
    if (url === '/positions')
      early.push(...body.positions.filter(row => !started.has(row.tripId)));
  };
  return early;
}

/** Holds dispatch's record of a trip against what its driver was told. */
export async function auditTrip(
  { fleet, db }: { fleet: Fleet; db: Backend['db'] },
  id: string,
  ledger: Ledger,
  status: TripStatus,
  count: Count,
) {
  const [record, track] = await Promise.all([
    fleet.record(id),
    fleet.track(id),
  ]);
  const signatures =
    record.status === 'completed'
      ? [record.signature!, ...record.evidenceSignatures]
      : record.evidenceSignatures;
  const found: Books = {
    entries: record.logEntries.map(entry =>
      entryMark(entry.stage, entry.recordedAt),
    ),
    signatures: signatures.map(signature => signature.signerName),
    problems: record.problems.map(problem => problem.note!),
    // The car only goes north, whatever its clock does.
    positions: track
      .sort((one, other) => one.lat - other.lat)
      .map(position => position.recordedAt),
  };
  // The extras of a reassigned trip are only in the event feed.
  const [extras] = await db.query(
    `SELECT data->>'note' AS note FROM events
     WHERE "companyId" = $1 AND "tripId" = $2 AND type = 'extras_saved' ORDER BY id DESC`,
    [fleet.companyId, id],
  );
  ledger.check(found, extras?.note ?? null);
  const stages = record.logEntries.map(entry => entry.stage);
  expect(stages).toEqual(STAGES.slice(0, stages.length));
  expect(record.status).toBe(status);

  count('trips');
  for (const [book, marks] of Object.entries(found)) count(book, marks.length);
}

/** Once all is delivered, a relaunch leaves no work on the phone and its GPS off. */
export async function auditPhone(phone: DriverPhone, count: Count) {
  expect(phone.queue).toEqual([]);
  await phone.relaunch();
  await phone.runtime.catchUp();
  expect(phone.keysUnder('/queue/')).toEqual([]);
  expect(phone.keysUnder('/track/')).toEqual([]);
  expect(phone.gps.tracking.get()).toBe(false);

  const { calls } = phone.wire;
  count('calls', calls.length);
  count('expired token', calls.filter(call => call.status === 401).length);
}

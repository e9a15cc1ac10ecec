import { extrasAreOpen, type ExtrasInput } from '@landau/contract';
import { isSame } from '../../core/equality';
import { ApiError } from '../../core/http/api-error';
import { recordEvent } from '../events/events.service';
import { changeTrip } from '../trips/trip-change';
import type { Upload, UploadOutcome } from '../trips/trip-uploads';
import { readBill } from './bill.service';
import { ExtrasEntity } from './charges.entity';

async function requireChangeable(
  { manager, caller, trip }: Upload,
  input: ExtrasInput,
): Promise<void> {
  const finishedAt = trip.finishedAt?.toISOString() ?? null;
  if (!extrasAreOpen({ status: trip.status, finishedAt }, Date.now())) {
    throw new ApiError(
      'extras_locked',
      'Extras close 24 hours after a trip ends. Ask dispatch to change them',
    );
  }
  const bill = await readBill(manager, caller, trip.id);
  const reduction =
    bill.tollsMinor + bill.parkingMinor - input.tollsMinor - input.parkingMinor;
  // The message names no amount, as the driver may not be allowed to see any.
  if (reduction > bill.balanceMinor) {
    throw new ApiError(
      'total_below_paid',
      'These extras are already paid for. Ask dispatch to lower them',
    );
  }
}

/** Only in the event feed: a stored row would join the bill if the trip came back to this driver. */
async function keepAsEvidence(
  { manager, caller, trip }: Upload,
  input: ExtrasInput,
): Promise<UploadOutcome> {
  const data = { ...input, evidenceOnly: true };
  const [last] = await manager.query<{ data: object }[]>(
    `SELECT data FROM events
     WHERE "companyId" = $1 AND "tripId" = $2 AND "driverId" = $3 AND type = 'extras_saved'
     ORDER BY id DESC LIMIT 1`,
    [caller.companyId, trip.id, caller.id],
  );
  if (!isSame(data, last?.data))
    await recordEvent(manager, caller, {
      type: 'extras_saved',
      tripId: trip.id,
      data,
    });
  return 'evidence';
}

export async function saveExtras(
  upload: Upload,
  input: ExtrasInput,
): Promise<UploadOutcome> {
  const { manager, caller, trip } = upload;
  if (upload.acceptedAssignment !== trip.assignment)
    return keepAsEvidence(upload, input);
  const key = { tripId: trip.id, driverId: caller.id };
  const extras = { ...key, ...input };

  if (!isSame(extras, await manager.findOneBy(ExtrasEntity, key))) {
    await requireChangeable(upload, input);
    await manager.upsert(ExtrasEntity, extras, ['tripId', 'driverId']);
    await changeTrip(manager, trip);
    await recordEvent(manager, caller, {
      type: 'extras_saved',
      tripId: trip.id,
      data: { ...input, evidenceOnly: false },
    });
  }
  return 'applied';
}

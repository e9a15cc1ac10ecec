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

export async function saveExtras(
  upload: Upload,
  input: ExtrasInput,
): Promise<UploadOutcome> {
  const { manager, caller, trip } = upload;
  const evidenceOnly = upload.acceptedAssignment !== trip.assignment;
  const key = { tripId: trip.id, driverId: caller.id };
  const extras = { ...key, ...input };

  if (!isSame(extras, await manager.findOneBy(ExtrasEntity, key))) {
    if (!evidenceOnly) await requireChangeable(upload, input);
    await manager.upsert(ExtrasEntity, extras, ['tripId', 'driverId']);
    await changeTrip(manager, trip);
    await recordEvent(manager, caller, {
      type: 'extras_saved',
      tripId: trip.id,
      data: { ...input, evidenceOnly },
    });
  }
  return evidenceOnly ? 'evidence' : 'applied';
}

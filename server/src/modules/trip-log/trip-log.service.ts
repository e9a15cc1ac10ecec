import {
  isLowAccuracy,
  nextStage,
  STAGE_NAMES,
  statusAfter,
  type LogEntryInput,
  type ProblemInput,
  type Stage,
} from '@landau/contract';
import { ApiError } from '../../core/http/api-error';
import { recordEvent } from '../events/events.service';
import { changeTrip } from '../trips/trip-change';
import {
  findEarlierTry,
  storeReport,
  type Upload,
  type UploadOutcome,
} from '../trips/trip-uploads';
import type { TripEntity } from '../trips/trip.entity';
import type { CheckedSignature } from './signature.service';
import {
  LogEntryEntity,
  ProblemEntity,
  SignatureEntity,
} from './trip-log.entity';

function requireNextStage(trip: TripEntity, stage: Stage): void {
  const expected = nextStage(trip.status);
  if (stage === expected) return;
  throw expected
    ? new ApiError(
        'stage_out_of_order',
        `The next stage of this trip is "${STAGE_NAMES[expected]}"`,
      )
    : new ApiError('trip_finished', 'This trip is already completed');
}

export async function logStage(
  upload: Upload,
  {
    assignment = upload.acceptedAssignment,
    signature: _,
    ...input
  }: LogEntryInput,
  signature: CheckedSignature | null,
): Promise<UploadOutcome> {
  const { manager, caller, trip } = upload;
  const earlier = await findEarlierTry(upload, LogEntryEntity, input.id);
  if (earlier?.stage === input.stage)
    return earlier.evidenceOnly ? 'evidence' : 'applied';

  // A driver cannot claim an assignment later than the last one they accepted.
  const madeUnder = Math.min(assignment, upload.acceptedAssignment);
  const evidenceOnly =
    madeUnder !== trip.assignment || trip.status === 'cancelled';
  if (!evidenceOnly) requireNextStage(trip, input.stage);

  const entry = {
    ...input,
    tripId: trip.id,
    driverId: caller.id,
    assignment: madeUnder,
    recordedAt: new Date(input.recordedAt),
    receivedAt: new Date(),
    lowAccuracy:
      input.lowAccuracy || input.lat === null || isLowAccuracy(input.accuracyM),
    evidenceOnly,
  };
  await manager.insert(LogEntryEntity, entry);
  if (signature)
    await manager.insert(SignatureEntity, { ...signature, entryId: entry.id });
  await changeTrip(
    manager,
    trip,
    evidenceOnly ? {} : { status: statusAfter(entry.stage) },
  );
  await recordEvent(manager, caller, {
    type: evidenceOnly ? 'evidence_kept' : 'stage_logged',
    tripId: trip.id,
    data: entry,
  });
  return evidenceOnly ? 'evidence' : 'applied';
}

export const reportProblem = (
  upload: Upload,
  input: ProblemInput,
): Promise<UploadOutcome> =>
  storeReport(upload, ProblemEntity, 'problem_reported', {
    ...input,
    reportedAt: new Date(input.reportedAt),
  });

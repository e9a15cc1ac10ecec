import {
  DONE,
  judgeAnswer,
  nextStage,
  statusAfter,
  TAB_STATUSES,
  TRIP_REASSIGNED,
} from '@landau/contract';
import type { MemoryServer } from './memory-server';
import { refuse } from './refuse';

const now = () => new Date().toISOString();

export function tripHandlers(server: MemoryServer) {
  const positionTimes = new Set<string>();
  const ownTrip = (id, user) =>
    server.tripsOf(user).find(trip => trip.id === id);

  function held(id, user) {
    const booked = server.bookings.get(id);
    return booked?.holders.has(user.id)
      ? booked
      : refuse('not_found', 'Trip not found');
  }

  function answer(id, user, status, changes) {
    const { trip, holders } = held(id, user);
    const verdict =
      trip.driverId === user.id ? judgeAnswer(trip.status, status) : 'stale';
    if (verdict === 'stale') refuse('trip_reassigned', TRIP_REASSIGNED);
    if (status === 'accepted') holders.set(user.id, true);
    return verdict === 'fresh'
      ? server.change(trip, { status, ...changes })
      : trip;
  }

  const upload =
    changesFor =>
    ({ params, body }, user) => {
      const { trip, holders } = held(params.id, user);
      if (!holders.get(user.id)) refuse('conflict', 'Accept the trip first');
      const evidenceOnly =
        trip.driverId !== user.id || trip.status === 'cancelled';
      const isRepeat = [
        ...trip.logEntries,
        ...trip.messages,
        ...trip.problems,
      ].some(({ id }) => id === body.id);
      if (!evidenceOnly && !isRepeat)
        server.change(
          trip,
          changesFor(trip, { ...body, tripId: trip.id, driverId: user.id }),
        );
      return { evidenceOnly, trip: ownTrip(trip.id, user) ?? null };
    };

  return {
    listTrips: ({ query }, user) => ({
      items: server
        .tripsOf(user)
        .filter(trip => TAB_STATUSES[query.tab].includes(trip.status)),
      nextCursor: null,
    }),
    getTrip: ({ params }, user) =>
      ownTrip(params.id, user) ?? refuse('not_found', 'Trip not found'),
    acceptTrip: ({ params }, user) =>
      answer(params.id, user, 'accepted', { acceptedAt: now() }),
    declineTrip: ({ params, body }, user) =>
      answer(params.id, user, 'declined', { declineReason: body.reason }) &&
      DONE,
    logStage: upload((trip, { signature, ...entry }) => {
      if (entry.stage !== nextStage(trip.status))
        refuse('stage_out_of_order', 'That is not the next stage');
      return {
        status: statusAfter(entry.stage),
        logEntries: [
          ...trip.logEntries,
          {
            ...entry,
            receivedAt: now(),
            assignment: trip.assignment,
            evidenceOnly: false,
          },
        ],
        finishedAt: signature && now(),
        signature: signature && {
          ...entry,
          ...signature,
          signedAt: entry.recordedAt,
          imagePath: `/signatures/${signature.id}`,
        },
      };
    }),
    saveExtras: upload((_, extras) => ({ extras })),
    logMessage: upload((trip, message) => ({
      messages: [...trip.messages, message],
    })),
    reportProblem: upload((trip, problem) => ({
      problems: [...trip.problems, problem],
    })),
    postPositions({ body }, user) {
      const valid = body.positions.filter(row =>
        server.bookings.get(row?.tripId)?.holders.get(user.id),
      );
      const before = positionTimes.size;
      for (const { recordedAt } of valid)
        positionTimes.add(`${user.id} ${Date.parse(recordedAt)}`);
      const stored = positionTimes.size - before;
      return {
        stored,
        duplicates: valid.length - stored,
        skipped: body.positions.length - valid.length,
      };
    },
  };
}

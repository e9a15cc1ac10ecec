import { alert, type Alert, type SyncReply } from '@landau/contract';
import { prepare, type PreparedQuery } from '../../core/database/database';
import { replyColumns } from '../../core/database/reply-sql';
import type { Wakeups } from '../../core/database/wakeups';
import { readCompany } from '../accounts/company.service';
import type { Caller } from '../accounts/gate';
import { readUser } from '../accounts/user.service';
import { listTemplates } from '../messages/templates.service';
import type { TripParts } from '../trips/trips.routes';
import { readCursor, writeCursor } from './sync-cursor';

const SNAPSHOT_ALERTS = 100;
// Past this many changed trips, a snapshot is the shorter way to catch up.
const MAX_CHANGES = 2000;

type TripNews = Omit<SyncReply, 'cursor' | 'user' | 'company' | 'templates'>;

export class SyncService {
  private readonly changedTrips: PreparedQuery<{ tripId: string }>;
  private readonly alertsBetween: PreparedQuery<Alert>;

  constructor(private readonly parts: TripParts & { wakeups: Wakeups }) {
    this.changedTrips = prepare(
      parts.db,
      `SELECT "tripId" FROM trip_holders WHERE "userId" = $1 AND "feedVersion" > $2
       ORDER BY "feedVersion" LIMIT ${MAX_CHANGES + 1}`,
    );
    this.alertsBetween = prepare(
      parts.db,
      `SELECT ${replyColumns('a', alert)} FROM (
         SELECT * FROM alerts WHERE "userId" = $1 AND "feedVersion" > $2 AND "feedVersion" <= $3
         ORDER BY "feedVersion" DESC LIMIT $4
       ) a ORDER BY a."feedVersion"`,
    );
  }

  async sync(
    asker: Caller,
    { cursor, wait }: { cursor?: string; wait: number },
  ): Promise<SyncReply> {
    const { db, gate, wakeups } = this.parts;
    const isNews = (caller: Caller): boolean => writeCursor(caller) !== cursor;
    // Admitted afresh on each waking, so a sign-out or deactivation ends the wait too.
    const caller =
      isNews(asker) || wait === 0
        ? asker
        : await wakeups.waitFor({
            keys: [asker.id, asker.companyId],
            seconds: wait,
            look: () => gate.admit(asker.signInId),
            isNews,
          });

    const seen = readCursor(cursor, caller);
    const news =
      (seen && (await this.changesSince(seen.feedVersion, caller))) ??
      (await this.snapshot(caller));
    const reply: SyncReply = { cursor: writeCursor(caller), ...news };
    if (news.reset || seen?.profileVersion !== caller.profileVersion) {
      reply.user = await readUser(db.manager, caller.id);
    }
    if (news.reset || seen?.companyVersion !== caller.companyVersion) {
      reply.company = await readCompany(db.manager, caller.companyId);
      reply.templates = await listTemplates(db.manager, caller.companyId);
    }
    return reply;
  }

  private async changesSince(
    seenVersion: number,
    { id, feedVersion }: Caller,
  ): Promise<TripNews | null> {
    if (seenVersion === feedVersion)
      return { reset: false, trips: [], removedTripIds: [], alerts: [] };
    const changedIds = (await this.changedTrips(id, seenVersion)).map(
      row => row.tripId,
    );
    if (changedIds.length > MAX_CHANGES) return null;

    const [trips, alerts] = await Promise.all([
      this.parts.tripReader.among(id, changedIds),
      this.alertsBetween(id, seenVersion, feedVersion, null),
    ]);
    const keptIds = new Set(trips.map(trip => trip.id));
    return {
      reset: false,
      trips,
      removedTripIds: changedIds.filter(tripId => !keptIds.has(tripId)),
      alerts,
    };
  }

  private async snapshot({ id, feedVersion }: Caller): Promise<TripNews> {
    const { tripReader } = this.parts;
    // Open trips first: one that finishes between the two reads is then in both, not in neither.
    const open = await tripReader.open(id);
    const [past, alerts] = await Promise.all([
      tripReader.page(id, 'past'),
      this.alertsBetween(id, 0, feedVersion, SNAPSHOT_ALERTS),
    ]);
    const trips = new Map(
      [...open, ...past.items].map(trip => [trip.id, trip]),
    );
    return {
      reset: true,
      trips: [...trips.values()],
      removedTripIds: [],
      alerts,
    };
  }
}

import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { prepare, type PreparedQuery } from '../../core/database/database';
import { shareRoundTrip } from '../../core/database/shared-round-trip';
import { wakeSql, type Wakeups } from '../../core/database/wakeups';
import { ApiError } from '../../core/http/api-error';
import { ago, DAY_MS, SECOND_MS } from '../../core/time';
import {
  FAILURE_MESSAGES,
  PROVIDER_TIMEOUT_MS,
  ProviderFailure,
  type FailureCode,
} from './flight-provider.interface';

const FAILURE_STANDS_MS = 30 * SECOND_MS;
const TURN_S = PROVIDER_TIMEOUT_MS / SECOND_MS + 2;
const KEPT_FOR_MS = 14 * DAY_MS;

interface Entry {
  key: string;
  result: unknown;
  fetchedAt: Date | null;
  /** The last call, good or not. */
  askedAt: Date | null;
  failure: FailureCode | null;
}

export interface Question<Result> {
  key: string;
  ask(): Promise<Result>;
  freshForMs(result: Result, fetchedAtMs: number): number;
  /** Runs before a billed call, and stops it by rejecting. */
  pay?(): Promise<void>;
}

export interface Answer<Result> {
  result: Result;
  fetchedAt: Date;
  /** Why the result is older than was asked for. */
  failure: ApiError | null;
}

export const providerError = (code: FailureCode): ApiError =>
  new ApiError(code, FAILURE_MESSAGES[code]);

function stands<Result>(entry: Entry, question: Question<Result>): boolean {
  if (!entry.askedAt) return false;
  const askedAtMs = entry.askedAt.getTime();
  const standsForMs = entry.failure
    ? FAILURE_STANDS_MS
    : question.freshForMs(entry.result as Result, askedAtMs);
  return Date.now() - askedAtMs < standsForMs;
}

function answerFrom<Result>(
  entry: Entry,
  failure = entry.failure && providerError(entry.failure),
): Answer<Result> {
  if (!entry.fetchedAt) throw failure;
  return {
    result: entry.result as Result,
    fetchedAt: entry.fetchedAt,
    failure,
  };
}

/**
 * The provider's answers, shared by all users and processes. One asker takes the
 * turn to call; the rest sleep until it commits, and nobody holds a connection.
 */
export class ProviderCache {
  private readonly find: (key: string) => Promise<Entry>;
  private readonly takeTurn: PreparedQuery<object>;
  private readonly endTurn: PreparedQuery<object>;

  constructor(
    db: DataSource,
    private readonly wakeups: Wakeups,
    private readonly logger: Logger,
  ) {
    const findAll = prepare<Entry>(
      db,
      `SELECT key, result, "fetchedAt", "askedAt", failure FROM flight_answers WHERE key = ANY($1)`,
    );
    const unasked = {
      result: null,
      fetchedAt: null,
      askedAt: null,
      failure: null,
    };
    this.find = shareRoundTrip(async (keys: string[]) => {
      const byKey = new Map((await findAll(keys)).map(row => [row.key, row]));
      return keys.map(key => byKey.get(key) ?? { key, ...unasked });
    });
    // A turn runs out, so a process that dies during its call blocks nobody for long.
    this.takeTurn = prepare(
      db,
      `INSERT INTO flight_answers AS a (key, "turnUntil") VALUES ($1, now() + interval '${TURN_S} s')
       ON CONFLICT (key) DO UPDATE SET "turnUntil" = excluded."turnUntil"
       WHERE a."turnUntil" < now() AND a."askedAt" IS NOT DISTINCT FROM $2 RETURNING key`,
    );
    this.endTurn = prepare(
      db,
      `UPDATE flight_answers
       SET result = $2, "fetchedAt" = $3, "askedAt" = $4, failure = $5, "turnUntil" = '-infinity'
       WHERE key = $1 RETURNING ${wakeSql('key')}`,
    );
  }

  /** Rejects only when the provider has never answered this question. */
  async answer<Result>(question: Question<Result>): Promise<Answer<Result>> {
    const { key } = question;
    const { entry, state } = await this.wakeups.waitFor({
      keys: [key],
      seconds: TURN_S,
      look: async () => {
        const entry = await this.find(key);
        if (stands(entry, question)) return { entry, state: 'known' } as const;
        const [turn] = await this.takeTurn(key, entry.askedAt);
        return { entry, state: turn ? 'our turn' : 'waiting' } as const;
      },
      isNews: look => look.state !== 'waiting',
    });
    if (state === 'our turn') return this.refresh(entry, question);
    return state === 'known'
      ? answerFrom(entry)
      : answerFrom(entry, providerError('flight_provider_slow'));
  }

  private async refresh<Result>(
    known: Entry,
    question: Question<Result>,
  ): Promise<Answer<Result>> {
    let entry = known;
    try {
      await question.pay?.();
      const result = await question.ask();
      const now = new Date();
      entry = { ...known, result, fetchedAt: now, askedAt: now, failure: null };
    } catch (err) {
      // One user's spent allowance is not stored, as it is nobody else's failure.
      if (err instanceof ApiError) return answerFrom(known, err);
      if (!(err instanceof ProviderFailure)) throw err;
      this.logger.warn({ err }, 'The flight provider did not answer');
      entry = { ...known, askedAt: new Date(), failure: err.code };
    } finally {
      const { key, result, fetchedAt, askedAt, failure } = entry;
      await this.endTurn(
        key,
        JSON.stringify(result),
        fetchedAt,
        askedAt,
        failure,
      );
    }
    return answerFrom(entry);
  }
}

export async function pruneAnswers(db: DataSource): Promise<void> {
  await db.query(
    `DELETE FROM flight_answers
     WHERE "turnUntil" < now() AND coalesce("askedAt", '-infinity') < $1`,
    [ago(KEPT_FOR_MS)],
  );
}

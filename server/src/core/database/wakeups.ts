import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';

const CHANNEL = 'landau_news';
const RECONNECT_MS = 500;

/** SQL that wakes whoever waits on this key, on any process, once it commits. */
export const wakeSql = (key: string): string =>
  `pg_notify('${CHANNEL}', ${key})`;

/**
 * SQL for a counter's next value. Raised under its row's lock, it rises in commit
 * order; following the clock, it also stays ahead of cursors after a restore.
 */
export const nextVersionSql = (column: string): string =>
  `greatest(${column} + 1, (extract(epoch FROM clock_timestamp()) * 1000)::bigint)`;

interface Wait<Result> {
  keys: string[];
  seconds: number;
  look(): Promise<Result>;
  isNews(result: Result): boolean;
}

/** Holds long polls, with one LISTEN connection for all of them. */
export class Wakeups {
  private readonly sleepers = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | null = null;
  private reconnection?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  async listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'landau-listener',
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    this.client = client;
    client.on('notification', ({ payload = '' }) =>
      this.sleepers.emit(payload),
    );
    client.on('error', error => this.replace(client, error));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      // News may have come while nobody was listening.
      this.wakeAll();
    } catch (error) {
      this.replace(client, error);
    }
  }

  /** Looks until there is news or the time is up, and gives the last look. */
  async waitFor<Result>({
    keys,
    seconds,
    look,
    isNews,
  }: Wait<Result>): Promise<Result> {
    let timeIsUp = seconds === 0;
    let rouse = (): void => undefined;
    const wake = (): void => rouse();
    const timer = setTimeout(() => {
      timeIsUp = true;
      wake();
    }, seconds * 1000);
    for (const key of keys) this.sleepers.on(key, wake);
    try {
      for (;;) {
        // Armed before the look, so that news during it is not slept through.
        const roused = new Promise<void>(resolve => (rouse = resolve));
        const result = await look();
        if (isNews(result) || timeIsUp || this.closed) return result;
        await roused;
      }
    } finally {
      clearTimeout(timer);
      for (const key of keys) this.sleepers.off(key, wake);
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.reconnection);
    this.wakeAll();
    await this.client?.end();
  }

  private wakeAll(): void {
    for (const key of this.sleepers.eventNames()) this.sleepers.emit(key);
  }

  private replace(client: pg.Client, err: unknown): void {
    if (this.client !== client || this.closed) return;
    this.client = null;
    this.logger.warn({ err }, 'LISTEN connection lost');
    void client.end();
    this.reconnection = setTimeout(() => void this.listen(), RECONNECT_MS);
  }
}

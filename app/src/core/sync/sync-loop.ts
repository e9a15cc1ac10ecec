import { MAX_WAIT_S, routes, type SyncReply } from '@landau/contract';
import { Errand } from '../errand';
import { selectOffline, syncFailed, syncSucceeded } from '../health.slice';
import type { Shift } from '../shift';
import { carryOn } from '../turns';
import { cursorSlice, synced } from './sync.slice';

const LAST_SYNC = 'last-sync';

/** Keeps one long poll open while the app is in front or a trip is running. */
export class SyncLoop {
  private readonly errand: Errand;
  private readonly keepers: ((reply: SyncReply) => Promise<void>)[] = [];
  private waitingPoll: AbortController | null = null;
  private wantsAnswerNow = true;
  private wantsSnapshot = false;
  private listensBehind = false;

  constructor(private readonly shift: Shift) {
    // Not one of the shift's errands: background tasks await those, and a poll never ends.
    this.errand = new Errand(shift.devices.clock, () => this.poll());
    shift.onEnd(() => {
      this.errand.stop();
      this.waitingPoll?.abort();
    });
  }

  async restore(): Promise<void> {
    this.shift.dispatch(
      syncSucceeded(await this.shift.cache.read<number>(LAST_SYNC)),
    );
  }

  start(): void {
    const { connectivity, presence } = this.shift.devices;
    this.shift.watch(selectOffline, offline => {
      if (!offline) void this.shift.eachErrand(errand => errand.resume());
    });
    this.shift.onEnd(connectivity.onChange(() => void this.catchUp()));
    this.shift.onEnd(
      presence.onChange(inFront => inFront && void this.catchUp()),
    );
    void this.refresh();
  }

  /** Asks for news and retries all that waits, then lets the work that the news caused finish. */
  async catchUp(): Promise<void> {
    await Promise.all([
      this.refresh(),
      this.shift.eachErrand(errand => errand.resume()),
    ]);
    await this.shift.errandsSettled();
  }

  /** For what must be on disk before the cursor moves past it. */
  beforeApplying(keep: (reply: SyncReply) => Promise<void>): void {
    this.keepers.push(keep);
  }

  /** Has the next sync bring every open trip, for when the phone cannot tell which still stand. */
  askForSnapshot(): void {
    this.wantsSnapshot = true;
  }

  /** Settles, never rejecting, once the server has been asked for news. */
  refresh(): Promise<void> {
    this.wantsAnswerNow = true;
    this.waitingPoll?.abort();
    return this.errand.run();
  }

  resumeIfDue(): void {
    void this.errand.resumeIfDue();
  }

  listenBehind(wanted: boolean): void {
    this.listensBehind = wanted;
    if (wanted) void this.errand.runUnlessBackingOff();
  }

  private async poll(): Promise<void> {
    const { shift } = this;
    const waitingPoll =
      this.wantsAnswerNow || shift.select(selectOffline)
        ? null
        : new AbortController();
    this.waitingPoll = waitingPoll;
    this.wantsAnswerNow = false;
    const query = {
      cursor: this.wantsSnapshot ? '' : shift.select(cursorSlice.selectSlice),
      wait: waitingPoll ? MAX_WAIT_S : 0,
    };
    try {
      const reply = await shift.api.call(
        routes.sync,
        { query },
        { signal: waitingPoll?.signal },
      );
      if (reply.cursor !== query.cursor) await this.apply(reply);
    } catch (error) {
      if (waitingPoll?.signal.aborted) return;
      // A dropped long poll is common, so a second, quick call decides whether we are offline.
      if (waitingPoll) return void this.refresh();
      shift.dispatch(syncFailed());
      throw error;
    }
    const now = shift.devices.clock.now();
    shift.dispatch(syncSucceeded(now));
    await shift.cache.write(LAST_SYNC, now).catch(carryOn);
    if (this.listensBehind || shift.devices.presence.isInFront())
      void this.errand.run();
  }

  private async apply(reply: SyncReply): Promise<void> {
    for (const keep of this.keepers) await keep(reply).catch(carryOn);
    this.shift.dispatch(synced(reply));
    if (reply.reset) this.wantsSnapshot = false;
    await this.shift.flushCache();
  }
}

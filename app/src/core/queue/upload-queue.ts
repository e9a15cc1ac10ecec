import { routes, type UploadReceipt } from '@landau/contract';
import { v4 as uuid } from 'uuid';
import { isFinalRefusal, NoAnswer } from '../api/api-failure';
import type { Errand } from '../errand';
import type { Shift } from '../shift';
import { carryOn } from '../turns';
import { QueueStore } from './queue-store';
import type { QueueItem, Upload, UploadSubject } from './queue.slice';

/** A stored item that waits for its owner's word before it uploads. A relaunch releases it. */
export interface HeldUpload<Body> {
  amend(changes: Partial<Body>): Promise<void>;
  release(): void;
  /** False once it has been released. */
  withdraw(): Promise<boolean>;
}

type ReceiptKeeper = (receipt: UploadReceipt, item: QueueItem) => Promise<void>;

const withBody = (item: QueueItem, changes: object): QueueItem =>
  ({ ...item, body: { ...item.body, ...changes } }) as QueueItem;

/** Sends the driver's work in order within each trip. No trip waits for another. */
export class UploadQueue {
  private readonly store: QueueStore;
  private readonly lanes = new Map<string, Errand>();
  private readonly held = new Set<string>();
  private readonly keepers: ReceiptKeeper[] = [];
  /** By trip: delivered items that stay on disk until their receipt could be kept. */
  private readonly delivered = new Map<string, string[]>();

  constructor(private readonly shift: Shift) {
    this.store = new QueueStore(shift);
  }

  restore(): Promise<void> {
    return this.store.restore();
  }

  start(): void {
    for (const { tripId } of this.store.all()) this.send(tripId);
  }

  /** For what must be on disk before a delivered item is deleted. */
  beforeDeleting(keep: ReceiptKeeper): void {
    this.keepers.push(keep);
  }

  async add(upload: Upload & UploadSubject): Promise<void> {
    (await this.hold(upload)).release();
  }

  async hold<Held extends Upload>(
    upload: Held & UploadSubject,
  ): Promise<HeldUpload<Held['body']>> {
    const id = uuid();
    const outdated = this.itemsOf(upload.tripId).filter(
      ({ kind }) => kind === 'saveExtras' && upload.kind === kind,
    );
    this.held.add(id);
    await this.store.add(upload, id);
    if (outdated.length > 0)
      await this.store.remove(outdated.map(item => item.id)).catch(carryOn);

    let withdrawal: Promise<unknown> = Promise.resolve();
    const release = async (): Promise<void> => {
      await withdrawal.catch(carryOn);
      this.held.delete(id);
      this.send(upload.tripId);
    };
    return {
      amend: changes => this.store.change(id, item => withBody(item, changes)),
      release: () => void release(),
      withdraw: async () => {
        if (!this.held.has(id)) return false;
        await (withdrawal = this.store.remove([id]));
        return true;
      },
    };
  }

  isHeld({ id }: QueueItem): boolean {
    return this.held.has(id);
  }

  async retry({ id, tripId }: QueueItem): Promise<void> {
    await this.store.change(id, item => ({ ...item, refusal: null }));
    this.send(tripId);
  }

  async discard({ id, tripId }: QueueItem): Promise<void> {
    await this.store.remove([id]);
    this.send(tripId);
  }

  private itemsOf(tripId: string): QueueItem[] {
    return this.store.all().filter(item => item.tripId === tripId);
  }

  private send(tripId: string): void {
    const lane =
      this.lanes.get(tripId) ?? this.shift.errand(() => this.drain(tripId));
    this.lanes.set(tripId, lane);
    void lane.run();
  }

  /** A refused stage holds back the stages after it. Nothing else depends on a refused item. */
  private nextToSend(tripId: string): QueueItem | undefined {
    let stagesBlocked = false;
    const next = this.itemsOf(tripId).find(({ kind, refusal }) => {
      stagesBlocked ||= kind === 'logStage' && refusal !== null;
      return refusal === null && !(kind === 'logStage' && stagesBlocked);
    });
    return next && !this.held.has(next.id) ? next : undefined;
  }

  private async drain(tripId: string): Promise<void> {
    for (
      let item = this.nextToSend(tripId);
      item;
      item = this.nextToSend(tripId)
    ) {
      try {
        const input = { params: { id: tripId }, body: item.body };
        await this.settle(
          item,
          await this.shift.api.call(routes[item.kind], input),
        );
      } catch (error) {
        if (error instanceof NoAnswer) await this.markOffline(tripId);
        if (!isFinalRefusal(error)) throw error;
        const refusal = Object.values(error.fields)[0] ?? error.message;
        await this.store.change(item.id, refused => ({ ...refused, refusal }));
      }
    }
  }

  private async settle(item: QueueItem, receipt: UploadReceipt): Promise<void> {
    const ids = [...(this.delivered.get(item.tripId) ?? []), item.id];
    try {
      for (const keep of this.keepers) await keep(receipt, item);
      await this.store.remove(ids);
      this.delivered.delete(item.tripId);
    } catch {
      // A full disk must not keep the signature behind this item from going out.
      this.delivered.set(item.tripId, ids);
      this.store.forget(ids);
    }
  }

  private async markOffline(tripId: string): Promise<void> {
    for (const item of this.itemsOf(tripId)) {
      if (item.kind !== 'logStage' || item.body.offline) continue;
      await this.store.change(item.id, entry =>
        withBody(entry, { offline: true }),
      );
    }
  }
}

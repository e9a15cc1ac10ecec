import type { Shelf } from '../shelf';
import type { Shift } from '../shift';
import { carryOn, takeTurns } from '../turns';
import {
  itemsRemoved,
  itemsStored,
  selectQueue,
  type QueueItem,
  type Upload,
  type UploadSubject,
} from './queue.slice';

/** Keeps each item under its own key, and the slice in step with them. */
export class QueueStore {
  private readonly shelf: Shelf;
  private readonly inTurn = takeTurns();
  private lastOrder = 0;

  constructor(private readonly shift: Shift) {
    this.shelf = shift.work.within('queue');
  }

  async restore(): Promise<void> {
    this.shift.dispatch(itemsStored(await this.shelf.readAll<QueueItem>()));
    this.lastOrder = this.all().at(-1)?.order ?? 0;
  }

  all(): QueueItem[] {
    return this.shift.select(selectQueue);
  }

  /** Rejects, with nothing shown as saved, when the phone cannot store the item. */
  add(upload: Upload & UploadSubject, id: string): Promise<void> {
    const queuedAtMs = this.shift.devices.clock.now();
    const item = {
      ...upload,
      id,
      order: ++this.lastOrder,
      queuedAtMs,
      refusal: null,
    };
    return this.inTurn(async () => {
      await this.shelf.write(id, item).catch(async (error: unknown) => {
        // iOS keeps a failed write in memory and stores it with the next one.
        await this.shelf.remove([id]).catch(carryOn);
        throw error;
      });
      this.shift.dispatch(itemsStored([item]));
    });
  }

  /** The item is safe already, so a change holds in memory even if it cannot be written. */
  change(id: string, edit: (item: QueueItem) => QueueItem): Promise<void> {
    return this.inTurn(async () => {
      const item = this.all().find(queued => queued.id === id);
      if (!item) return;
      const edited = edit(item);
      await this.shelf.write(id, edited).catch(carryOn);
      this.shift.dispatch(itemsStored([edited]));
    });
  }

  remove(ids: string[]): Promise<void> {
    return this.inTurn(async () => {
      await this.shelf.remove(ids);
      this.forget(ids);
    });
  }

  /** Drops items from view while their keys stay on disk. */
  forget(ids: string[]): void {
    this.shift.dispatch(itemsRemoved(ids));
  }
}

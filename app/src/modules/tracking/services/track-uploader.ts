import { routes } from '@landau/contract';
import { selectQueue } from '../../../core/queue/queue.slice';
import type { Shift } from '../../../core/shift';
import { carryOn } from '../../../core/turns';
import { positionsIn, type Chunk, type TrackStore } from './track-store';

// Batches grow from this size while they succeed, so that a weak signal can carry them too.
const FIRST_BATCH_ROWS = 300;
const LARGEST_BATCH_ROWS = 4000;

export class TrackUploader {
  constructor(
    private readonly shift: Shift,
    private readonly store: TrackStore,
  ) {}

  async send(): Promise<void> {
    for (
      let limit = FIRST_BATCH_ROWS;
      ;
      limit = Math.min(limit * 3, LARGEST_BATCH_ROWS)
    ) {
      const batch = await this.nextBatch(limit);
      if (batch.length === 0) return;
      const removeSent = this.store.removerOf(batch);
      try {
        await this.shift.api.call(routes.postPositions, {
          body: { positions: batch.flatMap(positionsIn) },
        });
      } catch (error) {
        await this.store.expire();
        throw error;
      }
      await removeSent().catch(carryOn);
    }
  }

  private async nextBatch(limit: number): Promise<Chunk[]> {
    const chunks = await this.store.all();
    let rows = 0;
    return chunks
      .filter(chunk => !this.awaitsStart(chunk))
      .filter(chunk => (rows += chunk.rows.length) <= limit);
  }

  private awaitsStart({ tripId }: Chunk): boolean {
    return this.shift
      .select(selectQueue)
      .some(
        item =>
          item.tripId === tripId &&
          item.kind === 'logStage' &&
          item.body.stage === 'en_route',
      );
  }
}

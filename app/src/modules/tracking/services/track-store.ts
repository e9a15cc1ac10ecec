import type { PositionInput } from '@landau/contract';
import { v4 as uuid } from 'uuid';
import type { Clock, Fix } from '../../../core/devices';
import type { Shelf } from '../../../core/shelf';
import { takeTurns } from '../../../core/turns';

const CHUNK_ROWS = 100;
const KEPT_FOR_MS = 24 * 3_600_000;
// A longer step is more likely a corrected clock than time spent waiting.
const LONGEST_TICK_MS = 30 * 60_000;
const ELAPSED = 'track-elapsed';

type Row = [
  atMs: number,
  lat: number,
  lng: number,
  speedMps: number | null,
  heading: number | null,
];

export interface Chunk {
  id: string;
  tripId: string;
  rows: Row[];
  /** The store's elapsed time at the last row. */
  elapsedMs: number;
}

const rounded = (value: number, decimals: number): number =>
  Number(value.toFixed(decimals));

const rowOf = ({ atMs, lat, lng, speedMps, heading }: Fix): Row => [
  atMs,
  rounded(lat, 6),
  rounded(lng, 6),
  speedMps && rounded(speedMps, 1),
  heading && rounded(heading, 0),
];

export const positionsIn = ({ tripId, rows }: Chunk): PositionInput[] =>
  rows.map(([atMs, lat, lng, speedMps, heading]) => ({
    tripId,
    lat,
    lng,
    speedMps,
    heading,
    recordedAt: new Date(atMs).toISOString(),
  }));

/** Unsent positions, in chunks, so that adding one costs the same however many wait. */
export class TrackStore {
  private readonly shelf: Shelf;
  private readonly chunks = new Map<string, Chunk>();
  /** Chunks that differ from their keys. A failed write is made good with the next. */
  private readonly unsaved = new Set<Chunk>();
  private readonly inTurn = takeTurns();
  private open: Chunk | null = null;
  private loaded = false;
  private elapsedMs = 0;
  private tickedAtMs: number;
  count = 0;

  constructor(
    private readonly work: Shelf,
    private readonly clock: Clock,
  ) {
    this.shelf = work.within('track');
    this.tickedAtMs = clock.now();
  }

  async restore(): Promise<void> {
    this.elapsedMs = (await this.work.read<number>(ELAPSED)) ?? 0;
  }

  /** An earlier launch's backlog is read only now, so that it never holds up the first screen. */
  async all(): Promise<Chunk[]> {
    await this.inTurn(() => this.load());
    return [...this.chunks.values()];
  }

  /** A position that cannot be written still uploads from memory. */
  append(tripId: string, fix: Fix): Promise<void> {
    let chunk = this.open;
    if (chunk?.tripId !== tripId || chunk.rows.length >= CHUNK_ROWS) {
      chunk = this.open = { id: uuid(), tripId, rows: [], elapsedMs: 0 };
    }
    chunk.rows.push(rowOf(fix));
    chunk.elapsedMs = this.tick();
    this.chunks.set(chunk.id, chunk);
    this.count += 1;
    return this.save([chunk]);
  }

  /** Gives the call that removes the rows these chunks hold now, and none added later. */
  removerOf(chunks: Chunk[]): () => Promise<void> {
    const counts = chunks.map(chunk => chunk.rows.length);
    return () => {
      chunks.forEach((chunk, index) => {
        this.count -= chunk.rows.splice(0, counts[index]).length;
        if (chunk.rows.length === 0) this.chunks.delete(chunk.id);
      });
      return this.save(chunks);
    };
  }

  async expire(): Promise<void> {
    const cutoff = this.tick() - KEPT_FOR_MS;
    await this.removerOf(
      [...this.chunks.values()].filter(chunk => chunk.elapsedMs < cutoff),
    )();
    await this.work.write(ELAPSED, this.elapsedMs);
  }

  /** Time as this store has seen it pass, which a wrong clock cannot hurry. */
  private tick(): number {
    const now = this.clock.now();
    const stepMs = now - this.tickedAtMs;
    this.tickedAtMs = now;
    if (stepMs > 0 && stepMs <= LONGEST_TICK_MS) this.elapsedMs += stepMs;
    return this.elapsedMs;
  }

  private save(chunks: Chunk[]): Promise<void> {
    return this.inTurn(async () => {
      for (const chunk of chunks) this.unsaved.add(chunk);
      const emptied = [...this.unsaved].filter(({ rows }) => rows.length === 0);
      await this.shelf.remove(emptied.map(chunk => chunk.id));
      for (const chunk of emptied) this.unsaved.delete(chunk);
      for (const chunk of this.unsaved) {
        await this.shelf.write(chunk.id, chunk);
        this.unsaved.delete(chunk);
      }
    });
  }

  private async load(): Promise<void> {
    if (this.loaded) return;
    const stored = await this.shelf.readAll<Chunk>();
    for (const chunk of stored.sort(
      (one, other) => one.elapsedMs - other.elapsedMs,
    )) {
      if (this.chunks.has(chunk.id)) continue;
      this.chunks.set(chunk.id, chunk);
      this.count += chunk.rows.length;
    }
    this.loaded = true;
  }
}

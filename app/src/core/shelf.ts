import type { KeyValueStorage } from './devices';
import { StorageFailure } from './storage-failure';

/** Wraps each write, to report its failure or to skip it. */
type WriteGuard = (write: () => Promise<void>) => Promise<void>;

/** A damaged value reads as missing: no retry mends it, and it must not lock up the rest. */
function parse<Value>(json: string | null): Value | null {
  try {
    return JSON.parse(json ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

/** JSON values under one prefix of the phone's storage. */
export class Shelf {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly guard: WriteGuard = write => write(),
  ) {}

  within(name: string): Shelf {
    return new Shelf(this.storage, `${this.prefix}${name}/`, this.guard);
  }

  async read<Value>(key: string): Promise<Value | null> {
    return parse<Value>(await this.storage.getItem(this.prefix + key));
  }

  async readAll<Value>(): Promise<Value[]> {
    const keys = await this.keys();
    if (keys.length === 0) return [];
    const pairs = await this.storage.multiGet(
      keys.map(key => this.prefix + key),
    );
    return pairs
      .map(([, json]) => parse<Value>(json))
      .filter(value => value !== null);
  }

  async keys(): Promise<string[]> {
    return (await this.storage.getAllKeys())
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  write(key: string, value: unknown): Promise<void> {
    return this.change(() =>
      this.storage.setItem(this.prefix + key, JSON.stringify(value)),
    );
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.change(() =>
      this.storage.multiRemove(keys.map(key => this.prefix + key)),
    );
  }

  async clear(): Promise<void> {
    await this.remove(await this.keys());
  }

  private change(write: () => Promise<void>): Promise<void> {
    return this.guard(write).catch(() => Promise.reject(new StorageFailure()));
  }
}

export const SHELVES = {
  /** Belongs to the phone, whoever is signed in. */
  phone: 'landau/phone/',
  /** Each user's unsent work. It outlives a sign-out. */
  work: 'landau/work/',
  /** What can be fetched again. A sign-out clears it. */
  cache: 'landau/cache/',
};

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Holds one secret. A failed read rejects; only an empty keystore gives null. */
export interface Keystore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A hint to try again, never a gate: it can be wrong either way. */
export interface Connectivity {
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

export interface AppPresence {
  isInFront(): boolean;
  onChange(listener: (inFront: boolean) => void): Unsubscribe;
}

export interface Clock {
  now(): number;
  /** May not fire while an Android app is in the background. */
  after(ms: number, task: () => void): Unsubscribe;
}

export interface Habits {
  languageTag: string;
  uses24Hours: boolean;
  usesMiles: boolean;
}

export interface Locale {
  habits(): Habits;
  /** Minutes east of UTC in the phone's zone at that instant. */
  utcOffsetMin(atMs: number): number;
}

export interface Links {
  /** False when no app on the phone takes the link. */
  open(url: string): Promise<boolean>;
  canOpen(url: string): Promise<boolean>;
}

export interface Clipboard {
  copy(text: string): void;
}

/** Orientation is not here: each screen declares its own to the navigator. */
export interface Display {
  keepAwake(): Unsubscribe;
}

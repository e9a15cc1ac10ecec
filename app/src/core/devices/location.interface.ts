import type { Point } from '@landau/contract';
import type { Unsubscribe } from './system.interface';

export interface Fix extends Point {
  accuracyM: number;
  speedMps: number | null;
  heading: number | null;
  atMs: number;
}

export interface LocationSource {
  /** Fixes every few seconds, parked or moving, in front or behind. Never prompts. */
  start(): Promise<void>;
  stop(): Promise<void>;
  onFix(listener: (fix: Fix) => void): Unsubscribe;
  /** One fix, which may be an old one, or null. Never rejects and never prompts. */
  requestFix(timeoutMs: number): Promise<Fix | null>;
}

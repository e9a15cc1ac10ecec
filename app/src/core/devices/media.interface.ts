import type { Point } from '@landau/contract';
import type { Ref } from 'react';

export type PhotoSource = 'camera' | 'library';

export type PhotoChoice =
  | { outcome: 'picked'; jpegBase64: string }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface Photos {
  /** Lets the user pick and crop, and gives a square of that many pixels. */
  pickSquare(source: PhotoSource, sizePx: number): Promise<PhotoChoice>;
}

export interface SignaturePadHandle {
  clear(): void;
}

/** The pad fills its parent, and keeps its strokes when resized. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  inkColor: string;
  paperColor: string;
  /** After each stroke, the drawing as a base64 PNG; null once cleared. */
  onChange(pngBase64: string | null): void;
  onDrawing(fingerDown: boolean): void;
}

/** The map fills its parent, and frames all that it shows. */
export interface RouteMapProps {
  car: Point | null;
  target: Point;
  path: Point[];
}

import * as z from 'zod';
import type { Size } from './text-fit';

export interface RasterFile extends Size {
  format: 'png' | 'jpeg';
  base64: string;
}

/** Stored on the phone as it is. */
export type Logo = RasterFile | { format: 'svg'; xml: string };

const PNG_START = 0x89504e47;
const JPEG_START = 0xffd8;
const JPEG_FRAMES = [0xffc0, 0xffc1, 0xffc2];
const FIRST_ELEMENT = /<([a-z][\w:-]*)/i;

function readHeader(file: DataView): Omit<RasterFile, 'base64'> | null {
  if (file.getUint32(0) === PNG_START)
    return {
      format: 'png',
      width: file.getUint32(16),
      height: file.getUint32(20),
    };
  if (file.getUint16(0) !== JPEG_START) return null;
  let at = 2;
  while (!JPEG_FRAMES.includes(file.getUint16(at)))
    at += 2 + file.getUint16(at + 2);
  return {
    format: 'jpeg',
    width: file.getUint16(at + 7),
    height: file.getUint16(at + 5),
  };
}

// React Native promises no TextDecoder.
const readUtf8 = (bytes: Uint8Array): string =>
  decodeURIComponent(z.util.uint8ArrayToHex(bytes).replace(/../g, '%$&'));

/** Judges a file by its content, as hosts label logos carelessly. Null for anything else. */
export function readLogo(bytes: Uint8Array): Logo | null {
  try {
    const header = readHeader(
      new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
    );
    if (header) return { ...header, base64: z.util.uint8ArrayToBase64(bytes) };
    const xml = readUtf8(bytes);
    return FIRST_ELEMENT.exec(xml)?.[1] === 'svg'
      ? { format: 'svg', xml }
      : null;
  } catch {
    // The header was cut short, or the file is not text.
    return null;
  }
}

const PAINT = /\b(?:fill|stroke|color)\s*[:=]\s*["']?(rgba?\([^)]*|[#\w]+)/gi;
const NO_COLOUR = /^(none|transparent|url|inherit|currentcolor)$/i;
const NEAR_WHITE =
  /^(white|#[ef]{3}|#([ef]\w){3,4}|rgba?\((\s*2[2-5]\d,?){3}.*)$/i;

/** True of the version of a logo that is made for dark grounds. */
export function isDrawnInWhite(xml: string): boolean {
  const paints = [...xml.matchAll(PAINT)]
    .map(([, paint = '']) => paint)
    .filter(paint => !NO_COLOUR.test(paint));
  return paints.length > 0 && paints.every(paint => NEAR_WHITE.test(paint));
}

export interface Size {
  width: number;
  height: number;
}

/** All in ems. */
export interface Spacing {
  pitch: number;
  tracking: number;
  /** Takes up the room left for accents, which keeps descenders inside the last line. */
  lift: number;
}

export interface Fit {
  lines: string[];
  fontSize: number;
}

const MAX_LINES = 3;
// Text does not scale exactly from the size that it was measured at.
const WIDTH_USED = 0.98;

/** Measured in place of a space, which has no width on its own. */
export const SPACE_SAMPLE = '\u00a0';

// Chinese and Japanese set a dot between the parts of a foreign name.
const AFTER_WORD = /(?<= |[\u3040-\u9fff][·・](?! ))/;
const UNACCENTED = /^[ -~’]*$/;
// Arabic, and the scripts of South and South-East Asia.
const TALL_SCRIPT = /[\u0600-\u109f\u1780-\u17ff\ufb50-\ufdff\ufe70-\ufefc]/;
const TWO_MARKS_ON_A_CAPITAL = /[A-Z][\u0300-\u036f]{2}/;

/** Each word keeps the space or dot that follows it. */
export const wordsOf = (text: string): string[] =>
  text.trim().replace(/\s+/g, ' ').split(AFTER_WORD);

/** Lines stand as close as their marks allow. Tracking would part Arabic's joined letters. */
export function spacingFor(text: string): Spacing {
  if (UNACCENTED.test(text))
    return { pitch: 1.05, tracking: -0.02, lift: 0.08 };
  const isTall =
    TALL_SCRIPT.test(text) ||
    TWO_MARKS_ON_A_CAPITAL.test(text.normalize('NFD'));
  return { pitch: isTall ? 1.55 : 1.25, tracking: 0, lift: 0 };
}

function waysToBreak(words: string[], lines: number): string[][][] {
  if (lines === 1) return [[words]];
  return words
    .slice(1)
    .flatMap((_, index) =>
      waysToBreak(words.slice(index + 1), lines - 1).map(rest => [
        words.slice(0, index + 1),
        ...rest,
      ]),
    );
}

/** The breaks that allow the largest type. `emsOf` gives the width of a word or of `SPACE_SAMPLE`. */
export function fitText(
  text: string,
  room: Size,
  emsOf: (word: string) => number,
): Fit {
  const words = wordsOf(text);
  const space = emsOf(SPACE_SAMPLE);
  const widthOf = (line: string[]): number =>
    line.reduce((sum, word) => sum + space + emsOf(word.trim()), -space);

  let best: Fit = { lines: [], fontSize: 0 };
  for (let count = 1; count <= Math.min(MAX_LINES, words.length); count++) {
    const { lines, ems } = waysToBreak(words, count)
      .map(way => ({ lines: way, ems: Math.max(...way.map(widthOf)) }))
      .reduce((narrowest, way) => (way.ems < narrowest.ems ? way : narrowest));
    const fontSize = Math.min(
      (room.width * WIDTH_USED) / ems,
      room.height / (count * spacingFor(text).pitch),
    );
    if (fontSize > best.fontSize)
      best = { fontSize, lines: lines.map(line => line.join('').trim()) };
  }
  return best;
}

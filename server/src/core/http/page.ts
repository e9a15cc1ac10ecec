import type { Page } from '@landau/contract';

/** Cuts a page from rows that were read one past its size, to learn whether more follow. */
export function pageOf<Item>(
  rows: Item[],
  size: number,
  cursorAt: (last: Item) => string,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? cursorAt(last) : null,
  };
}

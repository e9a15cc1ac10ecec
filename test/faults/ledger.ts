/** `unknown` is for work that a kill or a full disk left with no promise either way. */
export type Told = 'saved' | 'not saved' | 'unknown';

/** Each lists, in order, the marks that tell one piece of a trip's work from another. */
export interface Books {
  entries: string[];
  signatures: string[];
  problems: string[];
  positions: string[];
}

/** What the driver was told about one trip. It knows nothing of the app's queue or storage. */
export class Ledger {
  private readonly lines: { book: keyof Books; mark: string; told: Told }[] =
    [];
  private possibleExtras: (string | null)[] = [null];
  private closed = false;

  /** The driver saw the trip end, so the app must never run it again. */
  close() {
    this.closed = true;
  }

  note(book: keyof Books, mark: string, told: Told) {
    if (this.closed) throw new Error(`A trip that had ended got more ${book}`);
    this.lines.push({ book, mark, told });
  }

  noteExtras(mark: string, told: Told) {
    if (told === 'saved') this.possibleExtras = [];
    if (told !== 'not saved') this.possibleExtras.push(mark);
  }

  saved(book: keyof Books) {
    return this.expected(book, []);
  }

  /** One comparison a book finds anything lost, doubled, unasked for or out of order. */
  check(found: Books, extras: string | null) {
    const expected = Object.entries(found).map(([book, marks]) => [
      book,
      this.expected(book as keyof Books, marks),
    ]);
    expect(found).toEqual(Object.fromEntries(expected));
    expect(this.possibleExtras).toContain(extras);
  }

  private expected(book: keyof Books, found: string[]) {
    return this.lines
      .filter(line => line.book === book)
      .filter(
        ({ mark, told }) =>
          told === 'saved' || (told === 'unknown' && found.includes(mark)),
      )
      .map(line => line.mark);
  }
}

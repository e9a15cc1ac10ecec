import { isDeepStrictEqual } from 'node:util';

const asJson = (value: unknown): unknown =>
  JSON.parse(JSON.stringify(value ?? null));

/** Equal as data, whatever the key order or class. */
export const isSame = (one: unknown, other: unknown): boolean =>
  one === other || isDeepStrictEqual(asJson(one), asJson(other));

export const wouldChange = <Row extends object>(
  row: Row,
  changes: Partial<Row>,
): boolean => !isSame(row, { ...row, ...changes });

export interface FlightCode {
  /** IATA (BA, B6, 9W) or ICAO (BAW). */
  carrier: string;
  number: string;
}

const CARRIER = '[A-Z]{3}|[A-Z][A-Z\\d]|\\d[A-Z]';
const CARRIER_ALONE = new RegExp(`^(${CARRIER})$`);
const NUMBER = new RegExp(`^(${CARRIER})?[\\s#./–-]*0*([1-9]\\d{0,3}[A-Z]?)$`);

const normalizeInput = (typed: string): string =>
  typed.normalize('NFKC').trim().toUpperCase();

/** Reads a flight as people type it, or names the part that cannot be read. */
export function readFlightCode(
  typedCarrier: string | null,
  typedNumber: string,
): FlightCode | { unreadable: keyof FlightCode } {
  const [, prefix, number] = NUMBER.exec(normalizeInput(typedNumber)) ?? [];
  if (!number) return { unreadable: 'number' };
  // "BA 117" names a flight by itself, whatever stands in the carrier's field.
  const carrier =
    prefix ?? normalizeInput(typedCarrier ?? '').replace(/[\s.]/g, '');
  return CARRIER_ALONE.test(carrier)
    ? { carrier, number }
    : { unreadable: 'carrier' };
}

export const flightCodeText = ({ carrier, number }: FlightCode): string =>
  `${carrier} ${number}`;

import * as z from 'zod';
import { MAX_AMOUNT_MINOR } from '../schemas/primitives';
import { minorDigits } from './money';

const SYMBOL = '[A-Z]{0,2}[$€£¥₹₩₪₺₽₫₱฿₦]';
const SPLIT = /^(.*?)(?:([.,])(\d*))?$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

/** Western digits and plain separators, from whichever keypad typed them. */
export const plainDigits = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .trim();

/** Minor units, or the reason why the text cannot be read. */
function readAmount(typed: string, currency: string): number | string {
  const digits = minorDigits(currency);
  const unreadable = `Enter an amount like ${(12.5).toFixed(digits)}`;
  const sign = `(?:${currency}|${SYMBOL})`;
  const bare = plainDigits(typed)
    .replace(new RegExp(`^${sign}|${sign}$`, 'gi'), '')
    .trim();
  if (/^[-−]/.test(bare)) return 'An amount cannot be negative';
  if (!/\d/.test(bare)) return unreadable;

  const [, units = '', mark = '', fraction = ''] = SPLIT.exec(bare) ?? [];
  if (GROUPED.test(bare)) {
    const allDigits = bare.replace(/\D/g, '');
    const couldBeDecimal = mark !== '' && /^\d+$/.test(units) && digits > 0;
    if (!couldBeDecimal) return Number(allDigits) * 10 ** digits;
    if (mark === ',' || digits < 3) {
      const decimal = `${units}.${fraction.slice(0, digits)}`;
      return `${bare} can be read two ways. Type ${allDigits} or ${decimal}`;
    }
  }
  const grouped = GROUPED.test(units) && !units.includes(mark);
  if (!grouped && !/^\d*$/.test(units)) return unreadable;
  if (/[1-9]/.test(fraction.slice(digits))) {
    return digits === 0
      ? `${currency} has no decimals`
      : `Use at most ${digits} decimals`;
  }
  return Number(
    units.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'),
  );
}

/** An amount as people type it, to minor units. Blank is zero. */
export const typedMoney = (currency: string) =>
  z
    .string()
    .max(40, 'That amount is too large')
    .transform((typed, context) => {
      const read = typed.trim() === '' ? 0 : readAmount(typed, currency);
      if (typeof read === 'number' && read <= MAX_AMOUNT_MINOR) return read;
      context.addIssue(
        typeof read === 'string' ? read : 'That amount is too large',
      );
      return z.NEVER;
    });

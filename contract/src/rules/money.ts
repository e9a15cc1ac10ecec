// ISO 4217 exponents. Intl reports display digits, which differ for some currencies.
const NO_MINOR_UNIT =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_MINOR_DIGITS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function minorDigits(currency: string): number {
  if (NO_MINOR_UNIT.includes(currency)) return 0;
  return THREE_MINOR_DIGITS.includes(currency) ? 3 : 2;
}

export function formatMoney(
  minor: number,
  currency: string,
  languageTag: string,
): string {
  const digits = minorDigits(currency);
  return new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(minor / 10 ** digits);
}

import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

export interface Phone {
  /** Digits and a leading plus, as links need them. */
  e164: string;
  extension: string | null;
  /** National form at home, international form abroad. */
  display: string;
}

/** Reads a number as typed, in the company's country. Null when nobody could dial it. */
export function readPhone(typed: string, country: string): Phone | null {
  const home = isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumberFromString(typed, home);
  if (!phone?.isPossible()) return null;
  const atHome =
    home !== undefined && phone.getPossibleCountries().includes(home);
  return {
    e164: phone.number,
    extension: phone.ext ?? null,
    display: atHome ? phone.formatNational() : phone.formatInternational(),
  };
}

export const UNDIALLABLE =
  'Enter the whole number, with its area code, or + and its country code';

import { readPhone, type Phone } from '@landau/contract';
import { useSelector } from 'react-redux';
import { showToast } from '../../shared/components';
import { useShift } from '../../shared/hooks';
import { selectCompany } from './store/account.slice';

/** The comma is a pause, after which both diallers key in the extension. */
export const telLink = ({ e164, extension }: Phone): string =>
  `tel:${e164}${extension ? `,${extension}` : ''}`;

/** A number as dispatch typed it, read in the company's country. */
export function usePhone(typed: string): {
  phone: Phone | null;
  display: string;
  dial(): void;
} {
  const { links, clipboard } = useShift().devices;
  const phone = readPhone(typed, useSelector(selectCompany).country);
  const display = phone?.display ?? typed;

  async function dial(): Promise<void> {
    if (phone && (await links.open(telLink(phone)))) return;
    clipboard.copy(display);
    const cause = phone
      ? 'This device cannot make calls'
      : 'That is not one whole phone number';
    showToast({ text: `${cause}. Copied ${display}`, failed: true });
  }

  return { phone, display, dial: () => void dial() };
}

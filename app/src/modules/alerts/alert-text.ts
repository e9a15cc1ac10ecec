import type { Alert } from '@landau/contract';
import type { Format } from '../../shared/format/format';

/** A notification can lie in the tray past midnight, so it gets a date and never "Today". */
export const alertBody = (
  alert: Alert,
  format: Format,
  days: 'day' | 'date' = 'day',
): string =>
  alert.bodyParts
    .map(part => {
      if (typeof part === 'string') return part;
      return part.withDay
        ? `${format[days](part)}, ${format.time(part)}`
        : format.time(part);
    })
    .join('');

import type { Phone } from '@landau/contract';
import type { Devices } from '../../core/devices';

const BEFORE_BODY = { ios: '&', android: '?' };

/** An extension takes no texts, so it is left off. */
export const smsLink = (
  platform: Devices['platform'],
  { e164 }: Phone,
  body: string,
): string =>
  `sms:${e164}${BEFORE_BODY[platform]}body=${encodeURIComponent(body)}`;

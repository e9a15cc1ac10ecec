import type { Booking, Phone } from '@landau/contract';
import { v4 as uuid } from 'uuid';
import { UploadQueue } from '../../../core/queue/upload-queue';
import type { Shift } from '../../../core/shift';
import { carryOn } from '../../../core/turns';
import { subjectOf } from '../../trips/trip-text';
import { smsLink } from '../sms-link';

export type TextOutcome = 'logged' | 'openedUnlogged' | 'cannotText';

export class Texting {
  constructor(private readonly shift: Shift) {}

  /** Opens the SMS composer, and logs the text if it opened. Full storage does not stop the text. */
  async compose(trip: Booking, to: Phone, body: string): Promise<TextOutcome> {
    const { links, platform, clock } = this.shift.devices;
    const sentAt = new Date(clock.now()).toISOString();
    // Stored first, as the system may end Landau once the composer is in front.
    const log = await this.shift
      .service(UploadQueue)
      .hold({
        ...subjectOf(trip),
        kind: 'logMessage',
        body: { id: uuid(), body, sentAt },
      })
      .catch(carryOn);

    const opened = await links.open(smsLink(platform, to, body));
    if (!opened) await log?.withdraw();
    log?.release();
    if (!opened) return 'cannotText';
    return log ? 'logged' : 'openedUnlogged';
  }
}

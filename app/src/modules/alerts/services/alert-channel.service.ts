import { MAX_ALERT_RECEIPTS } from '@landau/contract';
import { v4 as uuid } from 'uuid';
import { Shelf, SHELVES } from '../../../core/shelf';
import type { Shift } from '../../../core/shift';
import { SyncLoop } from '../../../core/sync/sync-loop';
import { alertsRepository } from '../repositories/alerts.repository';
import {
  alertPushed,
  receiptsSent,
  selectReceipts,
} from '../store/alerts.slice';

const INSTALLATION_ID = 'installation-id';

/** This device's side of alert delivery: its token, pushed messages and receipts. */
export class AlertChannel {
  constructor(private readonly shift: Shift) {}

  start(): void {
    const { shift } = this;
    void shift.errand(() => this.register()).run();

    const receipts = shift.errand(() => this.sendReceipts());
    shift.watch(selectReceipts, () => void receipts.runUnlessBackingOff());
    void receipts.run();

    const stopListening = shift.devices.pushChannel?.onMessage(alert => {
      // A push can still be on its way to whoever held this phone before.
      if (alert.userId !== shift.userId) return;
      shift.dispatch(alertPushed(alert));
      void shift.service(SyncLoop).refresh();
    });
    if (stopListening) shift.onEnd(stopListening);
  }

  private async register(): Promise<void> {
    const { pushChannel, platform } = this.shift.devices;
    const token = await (pushChannel?.register() ?? this.installationId());
    await alertsRepository(this.shift.api).registerDevice({ token, platform });
  }

  private async installationId(): Promise<string> {
    const shelf = new Shelf(this.shift.devices.storage, SHELVES.phone);
    const known = await shelf.read<string>(INSTALLATION_ID);
    if (known) return known;
    const id = uuid();
    await shelf.write(INSTALLATION_ID, id);
    return id;
  }

  private async sendReceipts(): Promise<void> {
    const { shownIds, readIds } = this.shift.select(selectReceipts);
    if (shownIds.length + readIds.length === 0) return;
    const batch = {
      shownIds: shownIds.slice(0, MAX_ALERT_RECEIPTS),
      readIds: readIds.slice(0, MAX_ALERT_RECEIPTS),
    };
    await alertsRepository(this.shift.api).confirm(batch);
    this.shift.dispatch(receiptsSent(batch));
  }
}

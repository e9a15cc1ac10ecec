import { URGENT_ALERT_TYPES } from '@landau/contract';
import { In, IsNull, type DataSource, type EntityManager } from 'typeorm';
import { FOR_CHANGE } from '../../core/database/locks';
import { defineJob } from '../../core/jobs';
import { mailJob, type Mail } from '../../core/mail';
import { fromNow, MINUTE_MS } from '../../core/time';
import { UserEntity } from '../accounts/user.entity';
import { recordEvent } from '../events/events.service';
import { AlertEntity } from './alert.entity';

const RECEIPT_DUE_MS = 2 * MINUTE_MS;

type AlertKey = Pick<AlertEntity, 'id' | 'userId'>;

export const unseenAlertJob = defineJob<AlertKey>('mail_unseen_alerts');

export async function watchForReceipt(
  manager: EntityManager,
  { id, userId, type, muted }: AlertKey & Pick<AlertEntity, 'type' | 'muted'>,
): Promise<void> {
  if (muted || !URGENT_ALERT_TYPES.includes(type)) return;
  await unseenAlertJob.add(
    manager,
    { id, userId },
    { runAt: fromNow(RECEIPT_DUE_MS) },
  );
}

function writeMail(user: UserEntity, alerts: AlertEntity[]): Mail {
  const headline =
    alerts.length === 1 ? alerts[0]?.title : `${alerts.length} trip updates`;
  return {
    to: user.email,
    subject: `Landau: ${headline}`,
    text: [
      `Hello ${user.fullName},`,
      'Your phone has not shown you this yet:',
      ...alerts.map(alert => `${alert.title}\n${alert.body}`),
      'Open Landau to see your trips as they stand now.',
    ].join('\n\n'),
  };
}

/** Once one alert is overdue the phone is out of reach, so newer ones go in the same mail. */
export const mailUnseenAlerts = (
  db: DataSource,
  overdue: AlertKey,
): Promise<void> =>
  db.transaction(async manager => {
    const unseen = await manager.find(AlertEntity, {
      where: {
        userId: overdue.userId,
        type: In(URGENT_ALERT_TYPES),
        muted: false,
        shownAt: IsNull(),
        mailedAt: IsNull(),
      },
      order: { feedVersion: 'ASC' },
      lock: FOR_CHANGE,
    });
    const ids = unseen.map(alert => alert.id);
    if (!ids.includes(overdue.id)) return;

    const user = await manager.findOneByOrFail(UserEntity, {
      id: overdue.userId,
    });
    await manager.update(AlertEntity, ids, { mailedAt: new Date() });
    if (user.active) await mailJob.add(manager, writeMail(user, unseen));
    for (const { id, type, tripId } of unseen) {
      await recordEvent(manager, user, {
        type: 'alert_unconfirmed',
        tripId,
        data: { alertId: id, alertType: type, mailed: user.active },
      });
    }
  });

import {
  clockText,
  dateText,
  type Alert,
  type AlertPreferences,
  type AlertReceipts,
  type AlertTime,
} from '@landau/contract';
import { randomUUID } from 'node:crypto';
import {
  In,
  IsNull,
  LessThan,
  type DataSource,
  type EntityManager,
} from 'typeorm';
import { FOR_CHANGE } from '../../core/database/locks';
import { ago, DAY_MS } from '../../core/time';
import { advanceUserFeeds } from '../accounts/feeds';
import type { Caller } from '../accounts/gate';
import { UserEntity } from '../accounts/user.entity';
import { recordEvent } from '../events/events.service';
import { AlertEntity } from './alert.entity';
import { watchForReceipt } from './unseen-alerts';

const KEPT_FOR_MS = 30 * DAY_MS;

/** It can show on a lock screen: no phone number, street address or amount. */
export interface AlertDraft extends Pick<
  Alert,
  'type' | 'tripId' | 'title' | 'bodyParts' | 'tone'
> {
  userId: string;
  /** The preference that mutes it. With none, it always sounds. */
  preference?: keyof AlertPreferences;
}

function spellTime({
  at,
  utcOffsetMin,
  zoneLabel,
  withDay,
}: AlertTime): string {
  const time = `${clockText(Date.parse(at), utcOffsetMin, false)} ${zoneLabel}`;
  return withDay ? `${dateText(Date.parse(at), utcOffsetMin)}, ${time}` : time;
}

/** Stores an alert in the transaction that causes it. */
export async function raiseAlert(
  manager: EntityManager,
  { preference, ...draft }: AlertDraft,
): Promise<void> {
  const [feed] = await advanceUserFeeds(manager, [draft.userId]);
  const muted =
    preference !== undefined &&
    (await manager.existsBy(UserEntity, {
      id: draft.userId,
      [preference]: false,
    }));
  const alert = {
    ...draft,
    ...feed,
    id: randomUUID(),
    body: draft.bodyParts
      .map(part => (typeof part === 'string' ? part : spellTime(part)))
      .join(''),
    muted,
    read: muted,
    createdAt: new Date(),
  };
  await manager.insert(AlertEntity, alert);
  await watchForReceipt(manager, alert);
}

export const confirmAlerts = (
  db: DataSource,
  caller: Caller,
  { shownIds, readIds }: AlertReceipts,
): Promise<void> =>
  db.transaction(async manager => {
    const named = { userId: caller.id, id: In([...shownIds, ...readIds]) };
    const alerts = await manager.find(AlertEntity, {
      where: named,
      order: { feedVersion: 'ASC' },
      lock: FOR_CHANGE,
    });
    await manager.update(
      AlertEntity,
      { ...named, shownAt: IsNull() },
      { shownAt: new Date() },
    );
    await manager.update(
      AlertEntity,
      { ...named, id: In(readIds) },
      { read: true },
    );
    for (const { id, type, tripId, shownAt } of alerts) {
      if (shownAt) continue;
      await recordEvent(manager, caller, {
        type: 'alert_shown',
        tripId,
        data: { alertId: id, alertType: type },
      });
    }
  });

export async function pruneAlerts(db: DataSource): Promise<void> {
  await db.manager.delete(AlertEntity, {
    createdAt: LessThan(ago(KEPT_FOR_MS)),
  });
}

import type { Alert, AlertType } from '@landau/contract';
import type { Unsubscribe } from './system.interface';

/** What a tap leads to. All strings, as the system keeps them across a relaunch. */
export interface NotificationTarget {
  type: AlertType | 'pickup_reminder';
  tripId: string;
  userId: string;
}

export type Urgency = 'urgent' | 'update' | 'reminder';

export interface SystemNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** Plain text, never markup. */
  title: string;
  body: string;
  urgency: Urgency;
  target: NotificationTarget;
}

export interface Notifications {
  show(notification: SystemNotification): Promise<void>;
  /** Fires at that time, also with the app closed. */
  schedule(notification: SystemNotification, atMs: number): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Removes it whether it is shown or only scheduled. */
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

/** An operator's own way to wake the phone. Alerts also arrive without one. */
export interface PushChannel {
  register(): Promise<string>;
  onMessage(handler: (alert: Alert) => void): Unsubscribe;
  onOpen(handler: (alert: Alert) => void): Unsubscribe;
}

import { ALERT_TYPES } from '@landau/contract';
import type { Notification } from 'react-native-notify-kit';
import * as z from 'zod';
import type { NotificationTarget, Unsubscribe } from '../../core/devices';

type TapListener = (target: NotificationTarget) => void;

const storedTarget = z.object({
  type: z.enum([...ALERT_TYPES, 'pickup_reminder']),
  tripId: z.string(),
  userId: z.string(),
});

const listeners = new Set<TapListener>();

// The tap that launches the app can arrive before anything listens.
let unheardTap: NotificationTarget | null = null;

export function reportTap(notification: Notification | undefined): void {
  const { data: target } = storedTarget.safeParse(notification?.data);
  if (!target) return;
  if (listeners.size === 0) unheardTap = target;
  listeners.forEach(listener => listener(target));
}

export function onTap(listener: TapListener): Unsubscribe {
  const launchTap = unheardTap;
  unheardTap = null;
  listeners.add(listener);
  if (launchTap) listener(launchTap);
  return () => void listeners.delete(listener);
}

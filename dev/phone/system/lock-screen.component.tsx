import type { ReactNode } from 'react';
import { useObservable } from '../../../app/src/shared/hooks/use-observable.hook';
import type { StandInPhone } from '../stand-in-phone';

export function LockScreen({
  phone,
  time,
}: {
  phone: StandInPhone;
  time: string;
}): ReactNode {
  const notifications = useObservable(phone.tray.shown);
  return (
    <section className="lock-screen" aria-label="Notification tray">
      <time>{time}</time>
      <div className="tray">
        {notifications.length === 0 && <p>No notifications</p>}
        {notifications.map(notification => (
          <button
            key={notification.id}
            onClick={() => phone.tray.tap(notification)}
          >
            <img src="/mark.svg" alt="" />
            <span>
              <strong>{notification.title}</strong>
              {notification.body}
            </span>
          </button>
        ))}
      </div>
      <button className="app-icon" onClick={() => phone.set({ inFront: true })}>
        <img src="/mark.svg" alt="" />
        Open Landau
      </button>
    </section>
  );
}

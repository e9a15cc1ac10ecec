import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { Notice, showFailure } from '../../../shared/components';
import { useObservable, useService, useShift } from '../../../shared/hooks';
import { selectUser } from '../../account/store/account.slice';
import { NotificationPermission } from '../services/notification-permission.service';

const NOTICES = {
  askable: {
    tone: 'info',
    icon: 'notifications-outline',
    text: 'Hear of offers, changes and cancellations while Landau is closed.',
    action: 'Turn on notifications',
  },
  denied: {
    icon: 'notifications-off-outline',
    text: 'Notifications are off. You could miss an offer or a cancellation.',
    action: 'Open Settings',
  },
} as const;

function ExactAlarmsNotice(): ReactNode {
  const { permissions } = useShift().devices;
  const { notifyPickupReminders } = useSelector(selectUser);
  const allowed = useObservable(
    useService(NotificationPermission).exactAlarmsAllowed,
  );
  if (allowed || !notifyPickupReminders) return null;
  return (
    <Notice
      tone="info"
      icon="alarm-outline"
      text="Pickup reminders may come late until you allow alarms."
      action="Open Settings"
      onPress={() => permissions.openSettings('alarms').catch(showFailure)}
    />
  );
}

export function NotificationNotice(): ReactNode {
  const permission = useService(NotificationPermission);
  const access = useObservable(permission.access);
  if (access === 'granted') return <ExactAlarmsNotice />;
  return (
    <Notice
      {...NOTICES[access]}
      onPress={() => permission.ask().catch(showFailure)}
    />
  );
}

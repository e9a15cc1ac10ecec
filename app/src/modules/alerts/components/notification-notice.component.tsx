import type { ReactNode } from 'react';
import { Notice, showFailure } from '../../../shared/components';
import { useObservable, useService } from '../../../shared/hooks';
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

export function NotificationNotice(): ReactNode {
  const permission = useService(NotificationPermission);
  const access = useObservable(permission.access);
  return (
    access !== 'granted' && (
      <Notice
        {...NOTICES[access]}
        onPress={() => permission.ask().catch(showFailure)}
      />
    )
  );
}

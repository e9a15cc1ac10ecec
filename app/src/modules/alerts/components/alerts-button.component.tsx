import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { RoundButton } from '../../../shared/components';
import { useStack } from '../../../shared/hooks';
import { selectUnread } from '../store/alerts.slice';

export function AlertsButton(): ReactNode {
  const { navigate } = useStack();
  const count = useSelector(selectUnread).length;
  return (
    <RoundButton
      icon="notifications-outline"
      label={count > 0 ? `Alerts, ${count} unread` : 'Alerts'}
      count={count}
      onPress={() => navigate('Alerts')}
    />
  );
}

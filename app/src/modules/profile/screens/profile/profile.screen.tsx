import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { selectOffline } from '../../../../core/health.slice';
import {
  ListCard,
  ListRow,
  Notice,
  Screen,
  SectionLabel,
  Text,
} from '../../../../shared/components';
import { useShift, useStack } from '../../../../shared/hooks';
import { selectUser } from '../../../account/store/account.slice';
import { usePhone } from '../../../account/use-phone.hook';
import { NotificationNotice } from '../../../alerts/components/notification-notice.component';
import { AlertSwitches } from '../../components/alert-switches.component';
import { IdentityCard } from '../../components/identity-card.component';
import { SignOutRow } from '../../components/sign-out-row.component';

export function ProfileScreen(): ReactNode {
  const { navigate } = useStack();
  const { version } = useShift().config;
  const { phone, email, licenceNo } = useSelector(selectUser);
  const offline = useSelector(selectOffline);
  const { display } = usePhone(phone);
  return (
    <Screen title="Profile">
      {offline && (
        <Notice
          icon="cloud-offline-outline"
          text="Offline · changes need a connection"
        />
      )}
      <IdentityCard />
      <ListCard>
        <ListRow label="Phone" value={display} />
        <ListRow label="Email" value={email} />
        <ListRow label="Licence number" value={licenceNo ?? 'Not added'} />
        <ListRow
          label="Change password"
          onPress={() => navigate('ChangePassword')}
        />
      </ListCard>
      <SectionLabel>Notifications</SectionLabel>
      <NotificationNotice />
      <AlertSwitches />
      <SignOutRow />
      <Text type="secondary" color="muted" centered>
        Landau {version}
      </Text>
    </Screen>
  );
}

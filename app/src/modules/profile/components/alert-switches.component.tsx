import type { AlertPreferences } from '@landau/contract';
import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { ListCard } from '../../../shared/components';
import { selectUser } from '../../account/store/account.slice';
import { useAlertPreference } from '../hooks/use-alert-preference.hook';
import { SwitchRow } from './switch-row.component';

function AlertSwitch({
  name,
  label,
}: {
  name: keyof AlertPreferences;
  label: string;
}): ReactNode {
  return <SwitchRow label={label} {...useAlertPreference(name)} />;
}

export function AlertSwitches(): ReactNode {
  const { role } = useSelector(selectUser);
  return (
    <ListCard>
      <AlertSwitch name="notifyTripOffers" label="Trip offers" />
      <AlertSwitch name="notifyFlightUpdates" label="Flight updates" />
      <AlertSwitch name="notifyPickupReminders" label="Pickup reminders" />
      {role === 'manager' && (
        <AlertSwitch
          name="notifyNewReservations"
          label="New client reservations"
        />
      )}
    </ListCard>
  );
}

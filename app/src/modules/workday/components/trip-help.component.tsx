import { isUpcoming } from '@landau/contract';
import { useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { ListCard, ListRow } from '../../../shared/components';
import { selectCompany } from '../../account/store/account.slice';
import { usePhone } from '../../account/use-phone.hook';
import { ProblemSheet } from '../../trip-log/components/problem-sheet.component';
import type { TripView } from '../../trips/store/trip-view';

export function TripHelp({ trip }: { trip: TripView }): ReactNode {
  const { dispatchPhone } = useSelector(selectCompany);
  const { display, dial } = usePhone(dispatchPhone ?? '');
  const [reporting, setReporting] = useState(false);
  const canReport = isUpcoming(trip.status);
  return (
    <>
      {(canReport || dispatchPhone) && (
        <ListCard>
          {canReport && (
            <ListRow
              icon="warning-outline"
              label="Report a problem"
              value={
                trip.problems.length > 0 && `${trip.problems.length} reported`
              }
              onPress={() => setReporting(true)}
            />
          )}
          {dispatchPhone && (
            <ListRow
              icon="headset-outline"
              label="Call dispatch"
              value={display}
              onPress={dial}
            />
          )}
        </ListCard>
      )}
      {reporting && (
        <ProblemSheet trip={trip} onClose={() => setReporting(false)} />
      )}
    </>
  );
}

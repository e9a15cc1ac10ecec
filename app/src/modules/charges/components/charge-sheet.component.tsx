import type { Charges } from '@landau/contract';
import { useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { selectOffline } from '../../../core/health.slice';
import { Button, Sheet } from '../../../shared/components';
import type { TripView } from '../../trips/store/trip-view';
import { chargeObstacle } from '../charge-obstacle';
import { useCharge } from '../hooks/use-charge.hook';
import { ChargeConfirm } from './charge-confirm.component';
import {
  ChargeResult,
  OUTCOME_LOOKS,
  type Outcome,
} from './charge-result.component';

interface Props {
  trip: TripView;
  charges: Charges;
  onClose(): void;
}

export function ChargeSheet({ trip, charges, onClose }: Props): ReactNode {
  const offline = useSelector(selectOffline);
  const charge = useCharge(trip.id, charges.payments);
  const { payment, inDoubtMinor, sending } = charge;
  // A charge counts against the balance while it is on its way, which must not disturb its own form.
  const [bill, setBill] = useState(charges);
  if (!sending && bill !== charges) setBill(charges);

  const outcome: Outcome | false =
    payment ??
    (inDoubtMinor !== null && {
      status: 'unanswered',
      amountMinor: inDoubtMinor,
      currency: bill.currency,
    });

  return (
    <Sheet
      title={outcome ? OUTCOME_LOOKS[outcome.status].title : 'Confirm charge'}
      locked={sending}
      onClose={onClose}
    >
      {outcome ? (
        <>
          <ChargeResult outcome={outcome} />
          {!payment && (
            <Button
              large
              label="Try again"
              busy={sending}
              onPress={() => charge.send(outcome.amountMinor)}
            />
          )}
          {outcome.status === 'succeeded' ? (
            <Button large label="Done" onPress={onClose} />
          ) : (
            <Button look="outline" label="Close" onPress={onClose} />
          )}
        </>
      ) : (
        <ChargeConfirm
          charges={bill}
          charge={charge}
          obstacle={chargeObstacle(trip, bill, offline)}
          passengerName={trip.passengerName}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

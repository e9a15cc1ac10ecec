import type { Charges } from '@landau/contract';
import { useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { NoAnswer } from '../../../core/api/api-failure';
import { selectOffline } from '../../../core/health.slice';
import {
  Button,
  Card,
  Notice,
  SectionLabel,
  Skeleton,
} from '../../../shared/components';
import { failureText } from '../../../shared/format/failure-text';
import { useFormat, useObservable, useService } from '../../../shared/hooks';
import { selectUser } from '../../account/store/account.slice';
import { TapGuard } from '../../trips/services/tap-guard.service';
import type { TripView } from '../../trips/store/trip-view';
import { chargeObstacle } from '../charge-obstacle';
import { useCharges } from '../hooks/use-charges.hook';
import { CardCharger } from '../services/card-charger.service';
import { Bill } from './bill.component';
import { ChargeSheet } from './charge-sheet.component';

function UnansweredNotice({
  tripId,
  currency,
}: {
  tripId: string;
  currency: string;
}): ReactNode {
  const { money } = useFormat();
  const attempt = useObservable(useService(CardCharger).unanswered).find(
    sent => sent.tripId === tripId,
  );
  return (
    attempt && (
      <Notice
        text={`Your charge of ${money(attempt.amountMinor, currency)} got no answer. It is safe to charge again: only one of the two can go through.`}
      />
    )
  );
}

function Unavailable({
  error,
  retry,
}: {
  error: Error;
  retry(): void;
}): ReactNode {
  const look =
    error instanceof NoAnswer
      ? ({
          icon: 'cloud-offline-outline',
          text: 'Charges need a connection. They are never kept on this phone.',
        } as const)
      : ({
          tone: 'bad',
          text: `Could not load the charges. ${failureText(error)}`,
        } as const);
  return <Notice {...look} action="Reload charges" onPress={retry} />;
}

function PermittedPanel({ trip }: { trip: TripView }): ReactNode {
  const offline = useSelector(selectOffline);
  const tapGuard = useService(TapGuard);
  const { data: charges, error, isPlaceholderData, refetch } = useCharges(trip);
  // The sheet stays open on the last bill, even when the next cannot be read.
  const [charging, setCharging] = useState<Charges | null>(null);
  if (charging && charges && charging !== charges) setCharging(charges);
  const obstacle = charges && chargeObstacle(trip, charges, offline);

  function close(): void {
    setCharging(null);
    void refetch();
  }

  return (
    <>
      <SectionLabel>Charges</SectionLabel>
      {charges && (
        <Card>
          <Bill charges={charges} />
          {!charging && charges.balanceMinor > 0 && (
            <UnansweredNotice tripId={trip.id} currency={charges.currency} />
          )}
          {obstacle ? (
            <Notice {...obstacle} />
          ) : (
            <Button
              look="tinted"
              label="Charge card on file"
              busy={isPlaceholderData}
              onPress={() => {
                tapGuard.rest();
                setCharging(charges);
              }}
            />
          )}
        </Card>
      )}
      {!charges &&
        (error ? (
          <Unavailable error={error} retry={refetch} />
        ) : (
          <Skeleton cards={1} />
        ))}
      {charging && (
        <ChargeSheet trip={trip} charges={charging} onClose={close} />
      )}
    </>
  );
}

export function ChargesPanel({ trip }: { trip: TripView }): ReactNode {
  return (
    useSelector(selectUser).canViewCharges && <PermittedPanel trip={trip} />
  );
}

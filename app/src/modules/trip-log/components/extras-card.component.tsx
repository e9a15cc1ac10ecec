import type { Extras } from '@landau/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  Field,
  LeaveGuard,
  ListCard,
  ListRow,
  MoneyField,
  Notice,
  Row,
  showToast,
} from '../../../shared/components';
import { useFormat } from '../../../shared/hooks';
import { selectCompany } from '../../account/store/account.slice';
import type { TripView } from '../../trips/store/trip-view';
import { useExtras } from '../hooks/use-extras.hook';
import { suggestWait } from '../waiting';

export function ExtrasCard({ trip }: { trip: TripView }): ReactNode {
  const { control, currency, unsaved, save, setWait } = useExtras(trip);
  const suggestion = suggestWait(trip);
  const field = { control, onBlur: save, style: styles.amount };
  return (
    <Card>
      <Row wrap style={styles.amounts}>
        <Field
          {...field}
          name="waitMinutes"
          label="Wait (min)"
          inputMode="numeric"
          placeholder="0"
        />
        <MoneyField
          {...field}
          name="tollsMinor"
          label="Tolls"
          currency={currency}
        />
        <MoneyField
          {...field}
          name="parkingMinor"
          label="Parking"
          currency={currency}
        />
      </Row>
      {suggestion && (
        <Notice
          tone="info"
          icon="time-outline"
          text={`${suggestion.minutes} min ${suggestion.basis}`}
          {...(suggestion.minutes !== trip.extras?.waitMinutes && {
            action: 'Use as wait time',
            onPress: () => setWait(suggestion.minutes),
          })}
        />
      )}
      <Field
        control={control}
        name="note"
        label="Note"
        multiline
        onBlur={save}
      />
      <Button
        look="tinted"
        label="Save extras"
        onPress={async () =>
          (await save()) && showToast({ text: 'Extras saved' })
        }
      />
      <LeaveGuard unsaved={unsaved} save={save} />
    </Card>
  );
}

export function ClosedExtrasCard({ extras }: { extras: Extras }): ReactNode {
  const format = useFormat();
  const { currency } = useSelector(selectCompany);
  return (
    <ListCard>
      <ListRow label="Wait" value={`${extras.waitMinutes} min`} />
      <ListRow
        label="Tolls"
        value={format.money(extras.tollsMinor, currency)}
      />
      <ListRow
        label="Parking"
        value={format.money(extras.parkingMinor, currency)}
      />
      {extras.note && (
        <ListRow icon="document-text-outline" label={extras.note} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-start' },
  amount: { flexGrow: 1, flexBasis: 96 },
});

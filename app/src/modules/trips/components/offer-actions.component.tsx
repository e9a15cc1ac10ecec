import {
  MAX_DECLINE_REASON,
  passengerLabel,
  type Booking,
} from '@landau/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ConfirmSheet,
  FailureNotice,
  Field,
  Row,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { useAccept, useDecline } from '../hooks/use-offer-answers.hook';
import { tripTime } from '../trip-text';

interface Props {
  trip: Booking;
  large?: boolean;
  onDeclined?(): void;
}

function DeclineSheet({
  trip,
  onDeclined,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { control, hasText, decline } = useDecline(trip, onDeclined ?? onClose);
  return (
    <ConfirmSheet
      title="Decline this trip?"
      text={dotted(
        useFormat().dayAndTime(tripTime(trip)),
        passengerLabel(trip),
      )}
      confirm={{
        label: 'Decline trip',
        look: 'danger',
        busy: decline.busy,
        onPress: decline.submit,
      }}
      cancelLabel="Keep offer"
      locked={hasText}
      onClose={onClose}
    >
      <Field
        control={control}
        name="reason"
        label="Reason (optional)"
        hint={`Dispatch sees this. Up to ${MAX_DECLINE_REASON} characters`}
        multiline
      />
      <FailureNotice text={decline.failure} />
    </ConfirmSheet>
  );
}

export function OfferActions({ trip, large, onDeclined }: Props): ReactNode {
  const accept = useAccept(trip);
  const [declining, setDeclining] = useState(false);
  return (
    <Row wrap>
      <Button
        look="outline"
        label="Decline"
        large={large}
        resting={accept.busy}
        style={styles.decline}
        onPress={() => setDeclining(true)}
      />
      <Button label="Accept" large={large} style={styles.accept} {...accept} />
      {declining && (
        <DeclineSheet
          trip={trip}
          onDeclined={onDeclined}
          onClose={() => setDeclining(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  decline: { flexGrow: 1 },
  accept: { flexGrow: 7 },
});

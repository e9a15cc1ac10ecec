import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../../core/screens';
import {
  Button,
  FailureNotice,
  Field,
  LeaveGuard,
  Screen,
  SectionLabel,
} from '../../../../shared/components';
import { WithTrip } from '../../../trips/components/with-trip.component';
import type { TripView } from '../../../trips/store/trip-view';
import { CopySheet } from '../../components/copy-sheet.component';
import { Recipient } from '../../components/recipient.component';
import { SentMessages } from '../../components/sent-messages.component';
import { TemplatePicker } from '../../components/template-picker.component';
import { useMessage } from './message.view-model';

function Message({ trip }: { trip: TripView }): ReactNode {
  const { control, hint, edited, picker, sending, toCopy, closeCopy } =
    useMessage(trip);
  return (
    <Screen
      title="Message"
      actions={
        <>
          <FailureNotice text={sending.failure} />
          <Button
            large
            icon="chatbubble"
            label="Send text"
            resting={sending.busy}
            onPress={sending.submit}
          />
        </>
      }
    >
      <Recipient trip={trip} />
      <SectionLabel>Templates</SectionLabel>
      <TemplatePicker {...picker} edited={edited} />
      <Field
        multiline
        control={control}
        name="body"
        label="Your message"
        hint={hint}
      />
      <SentMessages trip={trip} />
      {toCopy !== null && (
        <CopySheet
          body={toCopy}
          passengerPhone={trip.passengerPhone}
          onClose={closeCopy}
        />
      )}
      <LeaveGuard unsaved={edited} />
    </Screen>
  );
}

export function MessageScreen({ route }: ScreenProps<'Message'>): ReactNode {
  return (
    <WithTrip tripId={route.params.tripId}>
      {trip => <Message trip={trip} />}
    </WithTrip>
  );
}

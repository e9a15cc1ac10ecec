import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import type { SignaturePadHandle } from '../../../../core/devices';
import type { ScreenProps } from '../../../../core/screens';
import {
  Button,
  Column,
  EmptyState,
  FailureNotice,
  Field,
  Screen,
  Text,
  Touchable,
} from '../../../../shared/components';
import { dotted } from '../../../../shared/format/words';
import { useFormat, useShift } from '../../../../shared/hooks';
import { useColors } from '../../../../shared/theme';
import { selectCompany } from '../../../account/store/account.slice';
import { useTrip } from '../../../trips/hooks/use-trip.hook';
import type { TripView } from '../../../trips/store/trip-view';
import { entryFor } from '../../../trips/store/trips.selector';
import { tripTime } from '../../../trips/trip-text';
import { useSignatureStyles } from './signature.style';
import { useSignature } from './signature.view-model';

const PAD_SHARE_OF_SCREEN = 0.34;

function Greeting({
  trip,
  driverSigns,
}: {
  trip: TripView;
  driverSigns: boolean;
}): ReactNode {
  const format = useFormat();
  const company = useSelector(selectCompany);
  const times = [
    entryFor(trip, 'passenger_on_board')?.recordedAt,
    format.here(format.nowMs).at,
  ];
  return (
    <Column gap="xs">
      <Text type="heading">
        {driverSigns
          ? 'Sign in your own name'
          : `Thank you for riding with ${company.name}`}
      </Text>
      <Text type="secondary" color="muted">
        {driverSigns
          ? 'The record will say that the driver signed, and why.'
          : dotted(
              `${trip.pickupAddress} to ${trip.dropoffAddress}`,
              times.map(at => format.time(tripTime(trip, at))).join(' – '),
            )}
      </Text>
    </Column>
  );
}

function Signature({ trip }: { trip: TripView }): ReactNode {
  const styles = useSignatureStyles();
  const colors = useColors();
  const { SignaturePad } = useShift().devices;
  const { width, height } = useWindowDimensions();
  const pad = useRef<SignaturePadHandle>(null);
  const [fingerDown, setFingerDown] = useState(false);
  const clearPad = (): void => pad.current?.clear();
  const {
    control,
    driverSigns,
    complete,
    signed,
    leave,
    padError,
    takeDrawing,
    swapSigner,
  } = useSignature(trip, clearPad);

  if (signed) {
    return (
      <Screen title="Signature">
        <EmptyState
          icon="checkmark"
          title="Trip completed"
          text={
            driverSigns
              ? 'Your signature is saved.'
              : 'Thank you. Please hand the phone back to your driver.'
          }
          action={{ label: 'Done', look: 'primary', onPress: leave }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Signature"
      scrollEnabled={!fingerDown}
      actions={
        <>
          <FailureNotice text={padError ?? complete.failure} />
          <Button
            large
            label="Complete trip"
            busy={complete.busy}
            onPress={complete.submit}
          />
        </>
      }
    >
      <Greeting trip={trip} driverSigns={driverSigns} />
      <View
        role="group"
        aria-label="Signature pad"
        style={[
          styles.paper,
          !!padError && styles.unsigned,
          { height: Math.max(width, height) * PAD_SHARE_OF_SCREEN },
        ]}
      >
        <SignaturePad
          ref={pad}
          inkColor={colors.paperInk}
          paperColor={colors.paper}
          onChange={takeDrawing}
          onDrawing={setFingerDown}
        />
        <View style={styles.guide}>
          <Text type="secondary" color="paperMuted" centered>
            Sign above the line
          </Text>
        </View>
        <Touchable style={styles.clear} onPress={clearPad}>
          <Text type="strong" color="paperLink">
            Clear
          </Text>
        </Touchable>
      </View>
      <Field
        control={control}
        name="signerName"
        label="Printed name"
        autoCapitalize="words"
        autoCorrect={false}
        readOnly={driverSigns}
      />
      {driverSigns && (
        <Field
          control={control}
          name="reason"
          label="Why the passenger did not sign"
        />
      )}
      <Button
        look="link"
        label={driverSigns ? 'Let the passenger sign' : "Passenger can't sign"}
        onPress={swapSigner}
      />
    </Screen>
  );
}

export function SignatureScreen({
  route,
}: ScreenProps<'Signature'>): ReactNode {
  // Held from opening, so that a reassignment cannot pull the pad from under the pen.
  const [trip] = useState(useTrip(route.params.tripId));
  return trip && <Signature trip={trip} />;
}

import type { Booking } from '@landau/contract';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Pressable, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import type { ScreenProps } from '../../../../core/screens';
import { Icon, Touchable } from '../../../../shared/components';
import { useShift, useStack } from '../../../../shared/hooks';
import { SIZE, SPACE, useColors } from '../../../../shared/theme';
import { selectCompany } from '../../../account/store/account.slice';
import { WithTrip } from '../../../trips/components/with-trip.component';
import { FittedText } from '../../components/fitted-text.component';
import { SignLogo } from '../../components/sign-logo.component';
import { signBrand } from '../../sign-brand';
import { styles } from './greet-sign.style';

// Shares of the screen's short side. The name takes all the rest.
const LOGO_SHARE = 0.17;
const COMPANY_SHARE = 0.095;

function GreetSign({ trip }: { trip: Booking }): ReactNode {
  const { black, white } = useColors();
  const { display } = useShift().devices;
  const { goBack } = useStack();
  const insets = useSafeAreaInsets();
  const brand = signBrand(trip, useSelector(selectCompany));
  const [onBlack, setOnBlack] = useState(true);
  const [shortSide, setShortSide] = useState(0);

  // By focus, as a tapped alert can open another screen over this one.
  const inView = useIsFocused();
  useFocusEffect(useCallback(() => display.keepAwake(), [display]));

  const [ink, ground] = onBlack ? [white, black] : [black, white];
  return (
    <View
      style={[styles.screen, { backgroundColor: ground }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setShortSide(Math.min(layout.width, layout.height))
      }
    >
      {inView && <StatusBar hidden />}
      <Pressable
        role="button"
        aria-label={`${trip.passengerName}, ${brand.name}`}
        accessibilityHint="Swaps black and white"
        onPress={() => setOnBlack(!onBlack)}
        style={[
          styles.sign,
          {
            paddingTop: Math.max(insets.top, SPACE.lg),
            paddingBottom: Math.max(insets.bottom, SPACE.lg),
            // Clears the close button too, and keeps the name in the middle.
            paddingHorizontal: Math.max(insets.left, insets.right, SIZE.touch),
          },
        ]}
      >
        {brand.logoUrl && (
          <SignLogo
            url={brand.logoUrl}
            label={`${brand.name} logo`}
            height={shortSide * LOGO_SHARE}
          />
        )}
        <FittedText
          role="heading"
          text={trip.passengerName}
          weight="bold"
          color={ink}
        />
        <View style={[styles.company, { height: shortSide * COMPANY_SHARE }]}>
          <FittedText text={brand.name} weight="medium" color={ink} />
        </View>
      </Pressable>
      <Touchable
        aria-label="Close"
        onPress={goBack}
        style={[styles.close, { top: insets.top + SPACE.md }]}
      >
        <Icon name="close" color="fieldBorder" size={28} />
      </Touchable>
    </View>
  );
}

export function GreetSignScreen({
  route,
}: ScreenProps<'GreetSign'>): ReactNode {
  return (
    <WithTrip tripId={route.params.tripId}>
      {trip => <GreetSign trip={trip} />}
    </WithTrip>
  );
}

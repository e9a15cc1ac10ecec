import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { NotificationTarget } from '../core/devices';
import type { Observable } from '../core/observable';
import { PASSENGER_SCREENS, type OnTrip } from '../core/screens';
import {
  readAlertsLeadingTo,
  screenFor,
} from '../modules/alerts/alert-destination';
import { AlertBanner } from '../modules/alerts/components/alert-banner.component';
import { FirstTripExplainer } from '../modules/tracking/components/location-explainer.component';
import { ToastHost } from '../shared/components';
import { useObservable, useShift } from '../shared/hooks';
import { preloadLazyComponents } from '../shared/lazy-component';
import { ShiftStack } from './shift-stack.navigator';
import { signedInNavigationRef, useNavigationTheme } from './stack';

export function ShiftNavigator({
  tapped,
}: {
  tapped: Observable<NotificationTarget | null>;
}): ReactNode {
  const shift = useShift();
  const tap = useObservable(tapped);
  const [screen, setScreen] = useState<string | null>(null);
  const driverHoldsPhone =
    screen !== null && !PASSENGER_SCREENS.includes(screen);

  function noteScreen(): void {
    const route = signedInNavigationRef.getCurrentRoute();
    if (!route) return;
    setScreen(route.name);
    readAlertsLeadingTo(
      shift,
      route.name,
      (route.params as Partial<OnTrip> | undefined)?.tripId,
    );
  }

  const open = useCallback(
    (target: NotificationTarget) => {
      signedInNavigationRef.navigate(screenFor(target), {
        tripId: target.tripId,
      });
      readAlertsLeadingTo(shift, screenFor(target), target.tripId);
    },
    [shift],
  );

  useEffect(() => {
    if (!tap || screen === null) return;
    tapped.set(null);
    if (tap.userId === shift.userId) open(tap);
  }, [tap, tapped, screen, shift, open]);

  useEffect(preloadLazyComponents, []);

  return (
    <NavigationContainer
      ref={signedInNavigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={noteScreen}
      onStateChange={noteScreen}
    >
      <PortalProvider>
        <ShiftStack />
        <FirstTripExplainer />
        {driverHoldsPhone && <ToastHost />}
      </PortalProvider>
      {driverHoldsPhone && (
        <AlertBanner
          onOpen={open}
          onOpenAll={() => signedInNavigationRef.navigate('Alerts')}
        />
      )}
    </NavigationContainer>
  );
}

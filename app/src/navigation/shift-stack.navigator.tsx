import { memo, type ReactNode } from 'react';
import type { OnTrip } from '../core/screens';
import { AlertsScreen } from '../modules/alerts/screens/alerts/alerts.screen';
import { ReservationDetailScreen } from '../modules/alerts/screens/reservation-detail/reservation-detail.screen';
import { NavigateScreen } from '../modules/directions/screens/navigate/navigate.screen';
import { FlightStatusScreen } from '../modules/flights/screens/flight-status/flight-status.screen';
import { GreetSignScreen } from '../modules/greet-sign/screens/greet-sign/greet-sign.screen';
import { MessageScreen } from '../modules/messages/screens/message/message.screen';
import { ChangePasswordScreen } from '../modules/profile/screens/change-password/change-password.screen';
import { EditProfileScreen } from '../modules/profile/screens/edit-profile/edit-profile.screen';
import { ProfileScreen } from '../modules/profile/screens/profile/profile.screen';
import { SignatureScreen } from '../modules/trip-log/screens/signature/signature.screen';
import { TripLogScreen } from '../modules/trip-log/screens/trip-log/trip-log.screen';
import { UnsentWorkScreen } from '../modules/trip-log/screens/unsent-work/unsent-work.screen';
import { TripDetailScreen } from '../modules/workday/screens/trip-detail/trip-detail.screen';
import { CrashBoundary } from '../shared/components';
import { SCREEN_OPTIONS, Stack } from './stack';
import { TripTabs } from './trip-tabs.navigator';

export const ShiftStack = memo(function ShiftStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children, route, navigation }) => (
        <CrashBoundary
          // Another trip gets a fresh screen, so that no open sheet or typed text carries over to it.
          key={(route.params as Partial<OnTrip> | undefined)?.tripId}
          goBack={route.name === 'TripList' ? undefined : navigation.goBack}
        >
          {children}
        </CrashBoundary>
      )}
    >
      <Stack.Screen name="TripList" component={TripTabs} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="TripLog" component={TripLogScreen} />
      <Stack.Screen
        name="Signature"
        component={SignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
      <Stack.Screen name="Navigate" component={NavigateScreen} />
      <Stack.Screen name="Message" component={MessageScreen} />
      <Stack.Screen
        name="GreetSign"
        component={GreetSignScreen}
        options={{
          orientation: 'landscape',
          animation: 'fade',
          autoHideHomeIndicator: true,
          navigationBarHidden: true,
        }}
      />
      <Stack.Screen name="FlightStatus" component={FlightStatusScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen
        name="ReservationDetail"
        component={ReservationDetailScreen}
      />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    </Stack.Navigator>
  );
});

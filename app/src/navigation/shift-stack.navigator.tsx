import { memo, type ReactNode } from 'react';
import type { OnTrip } from '../core/screens';
import { CrashBoundary } from '../shared/components';
import {
  AlertsScreen,
  ChangePasswordScreen,
  EditProfileScreen,
  FlightStatusScreen,
  GreetSignScreen,
  MessageScreen,
  NavigateScreen,
  ProfileScreen,
  ReservationDetailScreen,
  SignatureScreen,
  TripDetailScreen,
  TripLogScreen,
  UnsentWorkScreen,
} from './lazy-screens';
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

import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Entrance } from '../modules/account/entrance';
import { ResetPasswordScreen } from '../modules/account/screens/reset-password/reset-password.screen';
import { SignInScreen } from '../modules/account/screens/sign-in/sign-in.screen';
import { ToastHost } from '../shared/components';
import { SCREEN_OPTIONS, Stack, useNavigationTheme } from './stack';

export function EntranceNavigator({
  entrance,
  notice,
}: {
  entrance: Entrance;
  notice: string | null;
}): ReactNode {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn">
          {() => <SignInScreen entrance={entrance} notice={notice} />}
        </Stack.Screen>
        <Stack.Screen name="ResetPassword">
          {({ route }) => (
            <ResetPasswordScreen
              entrance={entrance}
              email={route.params.email}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}

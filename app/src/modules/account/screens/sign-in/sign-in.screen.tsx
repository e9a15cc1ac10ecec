import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  EMAIL_INPUT,
  FailureNotice,
  Field,
  Mark,
  Text,
} from '../../../../shared/components';
import type { Entrance } from '../../entrance';
import { useSignInStyles } from './sign-in.style';
import { useSignIn } from './sign-in.view-model';

const SHORT_SCREEN = 700;

interface Props {
  entrance: Entrance;
  /** Why the driver finds themselves here, when they did not sign out. */
  notice: string | null;
}

export function SignInScreen({ entrance, notice }: Props): ReactNode {
  const styles = useSignInStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const { control, signIn, focusPassword, resetPassword } = useSignIn(entrance);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
    >
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Mark size={isShort ? 56 : 80} />
          <Text type={isShort ? 'title' : 'display'} color="onNavy">
            Landau
          </Text>
          {!isShort && (
            <Text color="onNavyMuted" centered>
              Every trip, from offer to signature
            </Text>
          )}
        </View>
        <View style={[styles.form, { paddingBottom: bottom }]}>
          <Text role="heading" type="heading">
            Sign in
          </Text>
          <Field
            control={control}
            name="email"
            label="Email"
            placeholder="you@company.com"
            enterKeyHint="next"
            onSubmitEditing={focusPassword}
            {...EMAIL_INPUT}
          />
          <Field
            control={control}
            name="password"
            label="Password"
            password
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={signIn.submit}
          />
          <FailureNotice text={signIn.failure ?? notice} />
          <Column gap="sm">
            <Button
              large
              label="Sign in"
              busy={signIn.busy}
              onPress={signIn.submit}
            />
            <Button
              look="link"
              label="Forgot password?"
              onPress={resetPassword}
            />
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

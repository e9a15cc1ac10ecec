import { CODE_DIGITS } from '@landau/contract';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  EMAIL_INPUT,
  FailureNotice,
  Field,
  Notice,
  Screen,
  Text,
} from '../../../../shared/components';
import type { Entrance } from '../../entrance';
import { useResetPassword } from './reset-password.view-model';

export function ResetPasswordScreen({
  entrance,
  email,
}: {
  entrance: Entrance;
  email: string;
}): ReactNode {
  const {
    codeFor,
    addressControl,
    choiceControl,
    request,
    choose,
    enterCode,
    startOver,
  } = useResetPassword(entrance, email);

  if (codeFor === null) {
    return (
      <Screen
        key="address"
        title="Reset password"
        actions={
          <Button
            large
            label="Send code"
            busy={request.busy}
            onPress={request.submit}
          />
        }
      >
        <Card>
          <Text type="heading">Get a code by email</Text>
          <Text color="muted">
            The code lets you choose a new password. New drivers choose their
            first one this way too.
          </Text>
          <Field
            control={addressControl}
            name="email"
            label="Email"
            onSubmitEditing={request.submit}
            {...EMAIL_INPUT}
          />
        </Card>
        <FailureNotice text={request.failure} />
        <Button look="link" label="I already have a code" onPress={enterCode} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Reset password"
      actions={
        <Button
          large
          label="Save and sign in"
          busy={choose.busy}
          onPress={choose.submit}
        />
      }
    >
      <Notice
        tone="info"
        icon="mail-outline"
        text={`If ${codeFor} has an account, its code is in that inbox.`}
      />
      <Card>
        <Field
          control={choiceControl}
          name="code"
          label={`${CODE_DIGITS}-digit code`}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <Field
          control={choiceControl}
          name="newPassword"
          label="New password"
          hint="At least 8 characters"
          password
          autoComplete="new-password"
          onSubmitEditing={choose.submit}
        />
      </Card>
      <FailureNotice text={choose.failure} />
      <Button look="link" label="Get a new code" onPress={startOver} />
    </Screen>
  );
}

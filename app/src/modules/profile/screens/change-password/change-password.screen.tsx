import type { ReactNode } from 'react';
import {
  Button,
  Card,
  FailureNotice,
  Field,
  LeaveGuard,
  Notice,
  Screen,
} from '../../../../shared/components';
import { useChangePassword } from './change-password.view-model';

export function ChangePasswordScreen(): ReactNode {
  const { control, save, focusNew } = useChangePassword();
  return (
    <Screen
      title="Change password"
      actions={
        <>
          <FailureNotice text={save.failure} />
          <Button
            large
            label="Save password"
            busy={save.busy}
            onPress={save.submit}
          />
        </>
      }
    >
      <Card>
        <Field
          control={control}
          name="currentPassword"
          label="Current password"
          password
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={focusNew}
        />
        <Field
          control={control}
          name="newPassword"
          label="New password"
          hint="At least 8 characters"
          password
          autoComplete="new-password"
          onSubmitEditing={save.submit}
        />
      </Card>
      <Notice
        tone="info"
        icon="phone-portrait-outline"
        text="You stay signed in on this phone. Your other devices are signed out."
      />
      <LeaveGuard unsaved={save.unsaved} />
    </Screen>
  );
}

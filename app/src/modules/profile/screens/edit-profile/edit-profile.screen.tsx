import type { ReactNode } from 'react';
import {
  Button,
  Card,
  EMAIL_INPUT,
  FailureNotice,
  Field,
  LeaveGuard,
  Screen,
} from '../../../../shared/components';
import { useEditProfile } from './edit-profile.view-model';

export function EditProfileScreen(): ReactNode {
  const { control, save, needsPassword } = useEditProfile();
  return (
    <Screen
      title="Edit profile"
      actions={
        <>
          <FailureNotice text={save.failure} />
          <Button large label="Save" busy={save.busy} onPress={save.submit} />
        </>
      }
    >
      <Card>
        <Field
          control={control}
          name="fullName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <Field
          control={control}
          name="phone"
          label="Phone"
          inputMode="tel"
          autoComplete="tel"
        />
        <Field
          control={control}
          name="licenceNo"
          label="Licence number (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <Field
          control={control}
          name="email"
          label="Email"
          hint="You sign in with this address"
          {...EMAIL_INPUT}
        />
        {needsPassword && (
          <Field
            control={control}
            name="currentPassword"
            label="Current password"
            hint="Needed to change your email"
            password
            autoComplete="current-password"
            onSubmitEditing={save.submit}
          />
        )}
      </Card>
      <LeaveGuard unsaved={save.unsaved} />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { optional, profileChange, profileDetails } from '@landau/contract';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import type * as z from 'zod';
import { useShift } from '../../../../shared/hooks';
import { selectUser, userReceived } from '../../../account/store/account.slice';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave.hook';
import { profileRepository } from '../../repositories/profile.repository';

type Details = z.output<typeof profileDetails>;

const profileForm = profileDetails.extend({
  currentPassword: optional(profileChange.shape.currentPassword.unwrap()),
});

/** Only what the driver changed, so that a save undoes nothing that dispatch changed meanwhile. */
const edits = (opened: Details, typed: Details): Partial<Details> =>
  Object.fromEntries(
    Object.entries(typed).filter(
      ([field, value]) => opened[field as keyof Details] !== value,
    ),
  );

export function useEditProfile() {
  const { api, dispatch } = useShift();
  const [opened] = useState(useSelector(selectUser));
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: {
      fullName: opened.fullName,
      phone: opened.phone,
      email: opened.email,
      licenceNo: opened.licenceNo ?? '',
      currentPassword: '',
    },
  });
  const { control } = form;
  const typedEmail = useWatch({ control, name: 'email' });

  const save = useSaveAndLeave(
    form,
    'Profile saved',
    async ({ currentPassword, ...details }) => {
      const user = await profileRepository(api).update({
        ...edits(opened, details),
        ...(currentPassword && { currentPassword }),
      });
      dispatch(userReceived(user));
    },
  );

  return {
    control,
    save,
    needsPassword: typedEmail.trim().toLowerCase() !== opened.email,
  };
}

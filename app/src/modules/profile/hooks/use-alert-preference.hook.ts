import type { AlertPreferences } from '@landau/contract';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { showToast } from '../../../shared/components';
import { failureText } from '../../../shared/format/failure-text';
import { useShift } from '../../../shared/hooks';
import { selectUser, userReceived } from '../../account/store/account.slice';
import { profileRepository } from '../repositories/profile.repository';

/** Shows the last tap while it is being saved, and the server's word otherwise. */
export function useAlertPreference(name: keyof AlertPreferences): {
  on: boolean;
  toggle(): void;
} {
  const { api, dispatch } = useShift();
  const saved = useSelector(selectUser)[name];
  const { mutate } = useMutation({
    mutationKey: [name],
    // Quick taps reach the server in the order in which they were made.
    scope: { id: name },
    mutationFn: (on: boolean) => profileRepository(api).update({ [name]: on }),
    onSuccess: user => dispatch(userReceived(user)),
    onError: error =>
      showToast({ text: `Not saved. ${failureText(error)}`, failed: true }),
  });
  const wishes = useMutationState({
    filters: { mutationKey: [name], status: 'pending' },
    select: ({ state }) => state.variables as boolean,
  });
  const on = wishes.at(-1) ?? saved;
  return { on, toggle: () => mutate(!on) };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChange } from '@landau/contract';
import { useForm } from 'react-hook-form';
import { useShift } from '../../../../shared/hooks';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave.hook';
import { profileRepository } from '../../repositories/profile.repository';

export function useChangePassword() {
  const { api } = useShift();
  const form = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  return {
    control: form.control,
    save: useSaveAndLeave(
      form,
      'Password changed',
      profileRepository(api).changePassword,
    ),
    focusNew: (): void => form.setFocus('newPassword'),
  };
}

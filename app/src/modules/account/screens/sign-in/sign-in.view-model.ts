import { zodResolver } from '@hookform/resolvers/zod';
import { credentials } from '@landau/contract';
import { useForm } from 'react-hook-form';
import { useStack, useSubmit } from '../../../../shared/hooks';
import type { Entrance } from '../../entrance';

export function useSignIn(entrance: Entrance) {
  const { navigate } = useStack();
  const form = useForm({
    resolver: zodResolver(credentials),
    defaultValues: { email: '', password: '' },
  });
  return {
    control: form.control,
    signIn: useSubmit(form, entrance.signIn),
    focusPassword: (): void => form.setFocus('password'),
    resetPassword: (): void =>
      navigate('ResetPassword', { email: form.getValues('email') }),
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { resetConfirmation, resetRequest } from '@landau/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { showToast } from '../../../../shared/components';
import { useStack, useSubmit } from '../../../../shared/hooks';
import type { Entrance } from '../../entrance';

export function useResetPassword(entrance: Entrance, typedEmail: string) {
  const { goBack } = useStack();
  const [codeFor, setCodeFor] = useState<string | null>(null);
  const address = useForm({
    resolver: zodResolver(resetRequest),
    defaultValues: { email: typedEmail },
  });
  const choice = useForm({
    resolver: zodResolver(resetConfirmation),
    values: { email: codeFor ?? '', code: '', newPassword: '' },
  });

  const request = useSubmit(address, async ({ email }) => {
    await entrance.requestCode(email);
    setCodeFor(email);
  });

  const choose = useSubmit(choice, async confirmation => {
    await entrance.choosePassword(confirmation);
    // The code is spent by now, so a failed sign-in must not send the driver back to it.
    await entrance
      .signIn({ email: confirmation.email, password: confirmation.newPassword })
      .catch(() => {
        goBack();
        showToast({ text: 'Password saved. Sign in with it' });
      });
  });

  return {
    codeFor,
    addressControl: address.control,
    choiceControl: choice.control,
    request,
    choose,
    enterCode: (): void =>
      void address.handleSubmit(({ email }) => setCodeFor(email))(),
    startOver: (): void => setCodeFor(null),
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { declineInput, type Booking } from '@landau/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { isRefusal, NoAnswer } from '../../../core/api/api-failure';
import { showFailure, showToast } from '../../../shared/components';
import { failureText } from '../../../shared/format/failure-text';
import { useObservable, useService, useSubmit } from '../../../shared/hooks';
import { OffersService } from '../services/offers.service';
import { TapGuard } from '../services/tap-guard.service';

const explain = (doing: string, error: unknown): string =>
  error instanceof NoAnswer
    ? `${doing} a trip needs a connection. Try again with signal`
    : failureText(error);

export function useAccept(trip: Booking): {
  onPress(): void;
  busy: boolean;
  resting: boolean;
} {
  const offers = useService(OffersService);
  const guard = useService(TapGuard);
  const { mutate, isPending } = useMutation({
    mutationFn: () => offers.accept(trip.id),
    onSuccess: () => showToast({ text: 'Trip accepted' }),
    onError: error =>
      showToast({ text: explain('Accepting', error), failed: true }),
    onSettled: () => void guard.rest(),
  });
  return {
    onPress: () => guard.rest() && mutate(),
    busy: isPending,
    resting: useObservable(guard.resting),
  };
}

export function useDecline(trip: Booking, onGone: () => void) {
  const offers = useService(OffersService);
  const form = useForm({
    resolver: zodResolver(declineInput),
    defaultValues: { reason: '' },
  });
  const decline = useSubmit(
    form,
    async ({ reason }) => {
      try {
        await offers.decline(trip, reason);
        showToast({ text: 'Trip declined' });
      } catch (error) {
        if (!isRefusal(error, 'trip_reassigned')) throw error;
        showFailure(error);
      }
      onGone();
    },
    error => explain('Declining', error),
  );
  return { control: form.control, hasText: form.formState.isDirty, decline };
}

import type { Payment } from '@landau/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { failureText } from '../../../shared/format/failure-text';
import { useService } from '../../../shared/hooks';
import { CardCharger, leavesInDoubt } from '../services/card-charger.service';

const POLL_MS = 2000;

export interface Charge {
  send(amountMinor: number): void;
  sending: boolean;
  payment: Payment | undefined;
  /** The amount that was sent with no answer. */
  inDoubtMinor: number | null;
  refusal: string | null;
}

const isSettled = (payment: Payment | undefined): boolean =>
  payment !== undefined && payment.status !== 'pending';

/** One charge under one key, however often it is sent. `listed` are the trip's payments. */
export function useCharge(tripId: string, listed: Payment[]): Charge {
  const charger = useService(CardCharger);
  const [idempotencyKey] = useState(() => charger.nextKey(tripId));
  const [inDoubtMinor, setInDoubtMinor] = useState<number | null>(null);
  const {
    mutate,
    isPending,
    data: reply,
    error,
  } = useMutation({
    mutationFn: (amountMinor: number) =>
      charger.charge({ tripId, idempotencyKey, amountMinor }),
    onError: (failure, amountMinor) =>
      setInDoubtMinor(leavesInDoubt(failure) ? amountMinor : null),
  });

  const found = listed.find(
    payment => payment.idempotencyKey === idempotencyKey,
  );
  // Every payment is listed as pending for a moment before its reply arrives.
  const known = reply ?? (isPending ? undefined : found);
  const { data: polled } = useQuery({
    queryKey: ['payment', idempotencyKey],
    queryFn:
      known && !isSettled(known)
        ? () => charger.readPayment(known.id)
        : skipToken,
    refetchInterval: ({ state }) => !isSettled(state.data) && POLL_MS,
    gcTime: 0,
  });

  return {
    send: mutate,
    sending: isPending,
    payment: [polled, found].find(isSettled) ?? known ?? polled,
    inDoubtMinor,
    refusal: error && failureText(error),
  };
}

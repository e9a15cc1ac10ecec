import { zodResolver } from '@hookform/resolvers/zod';
import { signerName, signingReason } from '@landau/contract';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import * as z from 'zod';
import { useService, useStack, useSubmit } from '../../../../shared/hooks';
import { selectUser } from '../../../account/store/account.slice';
import type { TripView } from '../../../trips/store/trip-view';
import { TripLogService } from '../../services/trip-log.service';

const signatureForm = (driverSigns: boolean) =>
  z.object({
    imageBase64: z
      .string()
      .min(1, 'A signature is needed to complete the trip'),
    signerName,
    reason: driverSigns ? signingReason : z.string(),
  });

export function useSignature(trip: TripView, clearPad: () => void) {
  const tripLog = useService(TripLogService);
  const { popTo } = useStack();
  const driver = useSelector(selectUser);
  const [driverSigns, setDriverSigns] = useState(false);
  // The passenger still holds the phone, so the trip's notes and charges wait for another tap.
  const [signed, setSigned] = useState(false);
  const form = useForm({
    resolver: zodResolver(signatureForm(driverSigns)),
    defaultValues: {
      imageBase64: '',
      signerName: trip.passengerName,
      reason: '',
    },
  });
  const drawing = useController({ control: form.control, name: 'imageBase64' });

  const complete = useSubmit(form, async ({ reason, ...signature }) => {
    await tripLog.complete(trip, {
      ...signature,
      ...(driverSigns
        ? { signedBy: 'driver', reason }
        : { signedBy: 'passenger', reason: null }),
    });
    setSigned(true);
  });

  return {
    control: form.control,
    driverSigns,
    complete,
    signed,
    leave: (): void => popTo('TripDetail', { tripId: trip.id }),
    padError: drawing.fieldState.error?.message,
    takeDrawing: (pngBase64: string | null): void =>
      drawing.field.onChange(pngBase64 ?? ''),
    /** One person's strokes must never stand over the other's name. */
    swapSigner(): void {
      clearPad();
      form.reset({
        imageBase64: '',
        signerName: driverSigns ? trip.passengerName : driver.fullName,
        reason: '',
      });
      setDriverSigns(!driverSigns);
    },
  };
}

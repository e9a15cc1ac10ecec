import { zodResolver } from '@hookform/resolvers/zod';
import type { Extras } from '@landau/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { takeTurns } from '../../../core/turns';
import { editableMoney, showFailure } from '../../../shared/components';
import { useService, useShift, useStack } from '../../../shared/hooks';
import { selectCompany } from '../../account/store/account.slice';
import type { TripView } from '../../trips/store/trip-view';
import { extrasForm, type TypedExtras } from '../extras-form';
import { TripLogService } from '../services/trip-log.service';

function asTyped(extras: Extras | null, currency: string): TypedExtras {
  const money = (minor = 0): string =>
    minor ? editableMoney(minor, currency) : '';
  return {
    waitMinutes: String(extras?.waitMinutes || ''),
    tollsMinor: money(extras?.tollsMinor),
    parkingMinor: money(extras?.parkingMinor),
    note: extras?.note ?? '',
  };
}

/** Extras save themselves whenever the driver leaves a field, the screen or the app. */
export function useExtras(trip: TripView) {
  const tripLog = useService(TripLogService);
  const { presence } = useShift().devices;
  const navigation = useStack();
  const { currency } = useSelector(selectCompany);
  const [inTurn] = useState(takeTurns);
  const schema = extrasForm(currency);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: asTyped(trip.extras, currency),
  });
  const lastSaved = useRef(JSON.stringify(form.getValues()));

  const save = (): Promise<boolean> =>
    inTurn(async () => {
      const typed = form.getValues();
      if (!(await form.trigger())) return false;
      if (JSON.stringify(typed) === lastSaved.current) return true;
      await tripLog.saveExtras(trip, schema.parse(typed));
      lastSaved.current = JSON.stringify(typed);
      form.reset(typed, { keepValues: true });
      return true;
    }).catch((error: unknown) => {
      showFailure(error);
      return false;
    });

  const saveOnLeaving = useEffectEvent(() => void save());
  useEffect(() => presence.onChange(() => saveOnLeaving()), [presence]);
  useEffect(
    () => navigation.addListener('blur', () => saveOnLeaving()),
    [navigation],
  );

  return {
    control: form.control,
    currency,
    unsaved: form.formState.isDirty,
    save,
    setWait(minutes: number): void {
      form.setValue('waitMinutes', String(minutes));
      void save();
    },
  };
}

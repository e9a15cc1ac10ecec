import { minorDigits } from '@landau/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '../hooks/use-format.hook';
import { Field, type FieldProps } from './field.component';

/** An amount as a field holds it, which `typedMoney` reads back exactly. */
export function editableMoney(minor: number, currency: string): string {
  const digits = minorDigits(currency);
  return (minor / 10 ** digits).toFixed(digits);
}

export function MoneyField<Typed extends FieldValues, Clean>({
  currency,
  ...field
}: FieldProps<Typed, Clean> & { currency: string }): ReactNode {
  const sign = useFormat()
    .money(0, currency)
    .replace(/[0٠۰]([.,٫][0٠۰]+)?/, '')
    .trim();
  return (
    <Field
      inputMode="decimal"
      prefix={sign}
      placeholder={editableMoney(0, currency)}
      {...field}
    />
  );
}

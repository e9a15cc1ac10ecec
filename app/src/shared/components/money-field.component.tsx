import { minorDigits, typedMoney } from '@landau/contract';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFormat } from '../hooks/use-format.hook';
import { Field, type FieldProps } from './field.component';

/** An amount as a field holds it, which `typedMoney` reads back exactly. */
export function editableMoney(minor: number, currency: string): string {
  const digits = minorDigits(currency);
  return (minor / 10 ** digits).toFixed(digits);
}

export function MoneyField<Typed extends FieldValues, Clean>({
  currency,
  onBlur,
  ...field
}: FieldProps<Typed, Clean> & { currency: string }): ReactNode {
  const sign = useFormat()
    .money(0, currency)
    .replace(/[0٠۰]([.,٫][0٠۰]+)?/, '')
    .trim();
  const { value, onChange } = useController({
    control: field.control,
    name: field.name,
  }).field;

  /** Shows how the text was read. */
  function tidy(): void {
    const minor = typedMoney(currency).safeParse(value).data;
    if (minor) onChange(editableMoney(minor, currency));
    onBlur?.();
  }

  return (
    <Field
      onBlur={tidy}
      inputMode="decimal"
      prefix={sign}
      placeholder={editableMoney(0, currency)}
      {...field}
    />
  );
}

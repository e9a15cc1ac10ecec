import {
  extrasInput,
  MAX_WAIT_MINUTES,
  plainDigits,
  typedMoney,
} from '@landau/contract';
import * as z from 'zod';

const typedMinutes = z
  .string()
  .overwrite(typed => plainDigits(typed).replace(/\s*m(in(ute)?s?)?\.?$/i, ''))
  .regex(/^\d*$/, 'Enter whole minutes, like 18')
  .transform(Number)
  .refine(
    minutes => minutes <= MAX_WAIT_MINUTES,
    `Enter at most ${MAX_WAIT_MINUTES} minutes`,
  );

export const extrasForm = (currency: string) =>
  z.object({
    waitMinutes: typedMinutes,
    tollsMinor: typedMoney(currency),
    parkingMinor: typedMoney(currency),
    note: extrasInput.shape.note,
  });

export type TypedExtras = z.input<ReturnType<typeof extrasForm>>;

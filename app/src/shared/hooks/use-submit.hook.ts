import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Refusal } from '../../core/api/api-failure';
import { failureText } from '../format/failure-text';

export interface Submission {
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  failure: string | null;
}

/** Sends a valid form once at a time, and puts the server's objections beside their fields. */
export function useSubmit<Typed extends FieldValues, Clean>(
  form: UseFormReturn<Typed, unknown, Clean>,
  send: (values: Clean) => Promise<unknown>,
  explain: (error: unknown) => string = failureText,
): Submission {
  const [failure, setFailure] = useState<string | null>(null);
  const sending = useRef(false);

  async function sendOnce(values: Clean): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setFailure(null);
    try {
      await send(values);
    } catch (error) {
      const objections = Object.entries(
        error instanceof Refusal ? error.fields : {},
      ).filter(([field]) => field in form.getValues());
      for (const [field, message] of objections)
        form.setError(field as Path<Typed>, { message });
      if (objections.length === 0) setFailure(explain(error));
    }
    sending.current = false;
  }

  return {
    submit: () => void form.handleSubmit(sendOnce)(),
    busy: form.formState.isSubmitting,
    failure,
  };
}

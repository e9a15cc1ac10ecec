import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showToast } from '../../../shared/components';
import { useStack, useSubmit, type Submission } from '../../../shared/hooks';

/** Submits a screen's form, and closes the screen once it is saved. */
export function useSaveAndLeave<Typed extends FieldValues, Clean>(
  form: UseFormReturn<Typed, unknown, Clean>,
  confirmation: string,
  send: (values: Clean) => Promise<unknown>,
): Submission & { unsaved: boolean } {
  const { goBack } = useStack();
  const [saved, setSaved] = useState(false);
  const submission = useSubmit(form, async values => {
    await send(values);
    showToast({ text: confirmation });
    setSaved(true);
  });

  // After the render that lifts the leave guard, and never once the driver has left.
  useEffect(() => {
    if (saved) goBack();
  }, [saved, goBack]);

  return { ...submission, unsaved: form.formState.isDirty && !saved };
}

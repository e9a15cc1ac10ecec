import { zodResolver } from '@hookform/resolvers/zod';
import { PROBLEM_KINDS, problemDetails, type Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  ChoiceRow,
  Column,
  ConfirmSheet,
  FailureNotice,
  Field,
  showToast,
} from '../../../shared/components';
import { useService, useSubmit } from '../../../shared/hooks';
import { TripLogService } from '../services/trip-log.service';
import { PROBLEM_NAMES } from '../upload-text';

export function ProblemSheet({
  trip,
  onClose,
}: {
  trip: Booking;
  onClose(): void;
}): ReactNode {
  const tripLog = useService(TripLogService);
  const form = useForm({
    resolver: zodResolver(problemDetails),
    defaultValues: { note: '' },
  });
  const { value: chosen, onChange: choose } = useController({
    control: form.control,
    name: 'kind',
  }).field;
  const report = useSubmit(form, async details => {
    await tripLog.reportProblem(trip, details);
    onClose();
    showToast({ text: 'Report saved for dispatch' });
  });
  return (
    <ConfirmSheet
      title="Report a problem"
      text="Dispatch gets it with your time and place. Only they can cancel or move the trip."
      confirm={{
        label: 'Send report',
        disabled: !chosen,
        busy: report.busy,
        onPress: report.submit,
      }}
      locked={form.formState.dirtyFields.note}
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label="Problem" gap="sm">
        {PROBLEM_KINDS.map(kind => (
          <ChoiceRow
            key={kind}
            label={PROBLEM_NAMES[kind]}
            chosen={kind === chosen}
            onPress={() => choose(kind)}
          />
        ))}
      </Column>
      <Field control={form.control} name="note" label="Note (optional)" />
      <FailureNotice text={report.failure} />
    </ConfirmSheet>
  );
}

import type { ReactNode } from 'react';
import { askDesk, useDeskAction } from '../desk-api';
import type { DeskState } from '../desk-state';
import { Choices } from '../parts/choices.component';

export function PaymentsPanel({ paymentMode }: DeskState): ReactNode {
  const { run } = useDeskAction();
  return (
    <section className="card">
      <h2>Payment service</h2>
      <Choices
        label="The next charge"
        value={paymentMode}
        options={[
          ['approve', 'Approve'],
          ['decline', 'Decline'],
          ['stall', 'Stall'],
          ['hang', 'Time out'],
        ]}
        onChoose={mode => run(() => askDesk('payments', { mode }))}
      />
      <p className="hint">
        Stall answers "pending". Time out takes the money and never answers.
        Either stays pending until you choose Approve or Decline. Each trip's
        record lists its payments.
      </p>
    </section>
  );
}

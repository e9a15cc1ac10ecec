import type { ReactNode } from 'react';
import type { DeskState } from '../desk-state';
import { when } from '../desk-text';

export function MailPanel({ mails }: DeskState): ReactNode {
  if (mails.length === 0)
    return (
      <p className="card hint">
        No mail yet. Codes and unseen alerts arrive here.
      </p>
    );
  return (
    <div className="columns">
      {mails.toReversed().map(({ to, subject, text, receivedAt }, index) => (
        <article key={mails.length - index} className="card">
          <h2>{subject}</h2>
          <p className="hint">
            To {to} · {when(receivedAt)}
          </p>
          <p className="letter">{text}</p>
        </article>
      ))}
    </div>
  );
}

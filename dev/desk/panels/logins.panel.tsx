import type { ReactNode } from 'react';
import { useObservable } from '../../../app/src/shared/hooks/use-observable.hook';
import { PEOPLE, SAMPLE_PASSWORD } from '../../sample/people';
import { useDeskAction } from '../desk-api';
import { Failure } from '../parts/failure.component';

export function LoginsPanel({ runtime, phone }: Window['landau']): ReactNode {
  const phase = useObservable(runtime.phase);
  const shift = phase.name === 'signed-in' ? phase.shift : null;
  const { run, busy, failure } = useDeskAction();

  async function signIn(email: string): Promise<void> {
    phone.set({ inFront: true });
    await shift?.signOut();
    await runtime.entrance.signIn({ email, password: SAMPLE_PASSWORD });
  }

  return (
    <section aria-label="Sample logins">
      <div className="logins">
        {Object.values(PEOPLE).map(({ id, fullName, about, email }) => (
          <button
            key={id}
            disabled={busy}
            aria-pressed={shift?.userId === id}
            onClick={() => run(() => signIn(email))}
          >
            <strong>{fullName}</strong>
            <span>{about}</span>
            <span>{email}</span>
          </button>
        ))}
      </div>
      <p className="hint">
        A click signs the phone in. Each password is{' '}
        <code>{SAMPLE_PASSWORD}</code>.
      </p>
      <Failure text={failure} />
    </section>
  );
}

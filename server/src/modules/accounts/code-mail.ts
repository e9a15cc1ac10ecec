import { defineJob } from '../../core/jobs';
import type { Mail } from '../../core/mail';
import { DAY_MS, MINUTE_MS } from '../../core/time';
import type { UserEntity } from './user.entity';

export interface CodeRequest {
  email: string;
  purpose: 'invitation' | 'reset';
}

/** The code is made inside the job, so it never rests in the queue. */
export const codeMailJob = defineJob<CodeRequest>('mail_code');

const INVITATION_DAYS = 7;
const RESET_MINUTES = 30;

export const CODE_LIFETIME_MS = {
  invitation: INVITATION_DAYS * DAY_MS,
  reset: RESET_MINUTES * MINUTE_MS,
};

export function writeCodeMail(
  purpose: CodeRequest['purpose'],
  user: UserEntity,
  companyName: string,
  code: string,
): Mail {
  const { subject, opening, closing } = {
    invitation: {
      subject: `${companyName} has invited you to Landau`,
      opening: `Open Landau, tap "Forgot password?", then "I already have a code", and choose your password with this code:`,
      closing: `It works once, for ${INVITATION_DAYS} days.`,
    },
    reset: {
      subject: 'Your Landau reset code',
      opening: 'Enter this code in Landau to choose a new password:',
      closing: `It works once, for ${RESET_MINUTES} minutes. If you did not ask for it, your password stays as it is.`,
    },
  }[purpose];
  const text = [`Hello ${user.fullName},`, opening, code, closing].join('\n\n');
  return { to: user.email, subject, text };
}

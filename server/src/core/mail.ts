import { createTransport } from 'nodemailer';
import { defineJob } from './jobs';

// With the default socket timeout, an unresponsive server blocks a job and shutdown for 10 minutes.
const SMTP_TIMEOUT_MS = 30_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export const mailJob = defineJob<Mail>('send_mail');

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

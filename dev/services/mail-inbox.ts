import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { LocalService } from './loopback';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailInbox extends LocalService {
  mails: ReceivedMail[];
}

/** A real SMTP server that keeps what it gets and passes nothing on. */
export async function startMailInbox(): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          mails.push({
            to: address,
            subject,
            text,
            receivedAt: new Date().toISOString(),
          });
        }
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no fault of the inbox.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    mails,
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}

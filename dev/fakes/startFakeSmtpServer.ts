import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedEmail = {
  to: string;
  subject: string;
  text: string;
  html: string;
};

export type FakeSmtpServer = {
  smtpUrl: string;
  /** Returns the newest e-mail, or the newest one to `address`. */
  getLastEmail: (address?: string) => ReceivedEmail | null;
  countEmails: (address: string) => number;
  close: () => Promise<void>;
};

const HOST = '127.0.0.1';
const REJECTED_DOMAIN = '@undeliverable.example.com';

/** Keeps every e-mail in memory, and rejects recipients at `REJECTED_DOMAIN`. */
export async function startFakeSmtpServer({
  port,
}: {
  port: number;
}): Promise<FakeSmtpServer> {
  const emailsNewestFirst: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        address.endsWith(REJECTED_DOMAIN)
          ? new Error(`Mailbox ${address} is unavailable.`)
          : null,
      ),
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          emailsNewestFirst.unshift({
            to: address,
            subject,
            text,
            html: html || '',
          });
        }
        callback();
      }, callback);
    },
  });
  // Without a listener, a client that drops its connection ends the process.
  smtpServer.on('error', error => console.warn(`SMTP: ${error.message}`));
  const socketServer = smtpServer.listen(port, HOST);
  await once(socketServer, 'listening');

  return {
    smtpUrl: `smtp://${HOST}:${(socketServer.address() as AddressInfo).port}`,
    getLastEmail: address =>
      emailsNewestFirst.find(
        email => address === undefined || email.to === address,
      ) ?? null,
    countEmails: address =>
      emailsNewestFirst.filter(email => email.to === address).length,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpSink {
  port: number;
  /** Newest first. Without `recipient`, returns every mail. */
  listMail: (recipient?: string) => ReceivedMail[];
  stopSink: () => Promise<void>;
}

/**
 * Starts an SMTP server on loopback that keeps what it receives in memory.
 * `onMail` runs before a mail is accepted; an error that it throws refuses the mail with that error's `responseCode`.
 */
export async function startSmtpSink(onMail: (mail: ReceivedMail) => void, port = 0): Promise<SmtpSink> {
  const receivedMail: ReceivedMail[] = [];

  async function receiveMail(stream: Readable, to: string): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await readToBuffer(stream));
    onMail({ to, subject, text });
    receivedMail.unshift({ to, subject, text });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, respond) {
      receiveMail(stream, envelope.rcptTo.map(({ address }) => address).join(',')).then(() => respond(), respond);
    },
  });
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    port: (socketServer.address() as AddressInfo).port,
    listMail: recipient => receivedMail.filter(({ to }) => !recipient || to === recipient.trim().toLowerCase()),
    stopSink: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

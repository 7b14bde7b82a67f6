import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './mailer.ts';

const MAIL = { to: 'reem@example.com', subject: 'Your code', text: '482913', html: '<p>482913</p>' };

function createRefusal(responseCode, message) {
  return (addressOrStream, _session, callback) => {
    addressOrStream.resume?.();
    callback(Object.assign(new Error(message), { responseCode }));
  };
}

async function sendMailThrough(serverHandlers) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...serverHandlers,
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));

  const { port } = socketServer.address();
  return createSmtpMailer({ host: '127.0.0.1', port, security: 'none', from: 'no-reply@example.com' }).sendMail(MAIL);
}

describe('the SMTP mailer', () => {
  it('reports a refused recipient as a permanent rejection', async () => {
    const outcome = await sendMailThrough({ onRcptTo: createRefusal(550, '5.1.1 User unknown') });

    expect(outcome).toEqual({ status: 'rejected', responseCode: 550, enhancedStatus: '5.1.1' });
  });

  it.each([
    ['onMailFrom', 550, 'Sender refused'],
    ['onRcptTo', 451, '4.1.1 Try again later'],
    ['onRcptTo', 550, 'relay not permitted'],
    ['onRcptTo', 550, '5.1.0 Sender address rejected'],
    ['onRcptTo', 554, '5.7.1 Relay access denied'],
    ['onData', 554, 'Message rejected: Email address is not verified'],
  ])('throws when %s answers %i %s, so that the job is retried', async (handlerName, responseCode, message) => {
    const delivery = sendMailThrough({ [handlerName]: createRefusal(responseCode, message) });

    await expect(delivery).rejects.toThrow(`responseCode ${responseCode}`);
  });
});

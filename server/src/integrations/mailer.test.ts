import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './mailer.ts';

const MAIL = { to: 'reem@example.com', subject: 'Your code', text: '482913', html: '<p>482913</p>' };

function refuseAddress(_address, _session, callback) {
  callback(Object.assign(new Error('Refused by the test'), { responseCode: 550 }));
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
    expect(await sendMailThrough({ onRcptTo: refuseAddress })).toBe('rejected');
  });

  it('throws for a refused sender, so that the job is retried', async () => {
    await expect(sendMailThrough({ onMailFrom: refuseAddress })).rejects.toThrow('responseCode 550');
  });
});

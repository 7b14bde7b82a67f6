import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startSmtpSink } from '../../../../dev/smtpSink.ts';
import { receiveMailedCode, signUpUser } from '../../../../test/factories/users.ts';
import {
  database,
  dependencies,
  onMail,
  runQueuedJobs,
  setCurrentTime,
  smtpSink,
} from '../../../../test/testServer.ts';
import { computeSha256 } from '../../../hashing.ts';
import { createSmtpMailer } from '../../../integrations/mailer.ts';

async function signUpWithCode(code) {
  const member = await signUpUser();
  await runQueuedJobs();
  await database
    .updateTable('emailCodes')
    .set({ codeHash: computeSha256(code) })
    .execute();
  return member;
}

function postCode(member, code) {
  return member.api.post('/auth/verify').send({ code });
}

function refuseNextMail(responseCode) {
  onMail.mockImplementationOnce(() => {
    throw Object.assign(new Error('Refused by the test'), { responseCode });
  });
}

/** Aims the mailer at an SMTP server that has stopped, and returns the function that starts it again. */
async function startSmtpOutage() {
  const { mailer } = dependencies;
  const { port, stopSink } = await startSmtpSink(onMail);
  await stopSink();
  dependencies.mailer = createSmtpMailer({ host: '127.0.0.1', port, security: 'none', from: 'no-reply@example.com' });
  onTestFinished(() => {
    dependencies.mailer = mailer;
  });

  return async function endSmtpOutage() {
    onTestFinished((await startSmtpSink(onMail, port)).stopSink);
  };
}

describe('verification mail', () => {
  it('follows a sign-up that succeeded while SMTP was down', async () => {
    const endSmtpOutage = await startSmtpOutage();
    const member = await signUpUser();
    await runQueuedJobs();
    expect(onMail).not.toHaveBeenCalled();

    await endSmtpOutage();
    await runQueuedJobs();

    expect(onMail).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ to: member.email }));
  });

  it.each([
    ['ar', 'رمز تأكيد بريدك في قريب'],
    ['en', 'Your Qareeb verification code'],
  ])('is written in the language %s of the member', async (language, expectedSubject) => {
    const member = await signUpUser({ language });

    await runQueuedJobs();

    expect(smtpSink.listMail(member.email)).toMatchObject([{ subject: expectedSubject }]);
  });

  it.each([451, 554])('is sent again after the SMTP server refused the message with %i', async responseCode => {
    refuseNextMail(responseCode);
    const member = await signUpUser();
    await runQueuedJobs();

    await runQueuedJobs();

    expect(smtpSink.listMail(member.email)).toHaveLength(1);
  });

  it('is not sent again to a rejected recipient', async () => {
    const sendMailSpy = vi.spyOn(dependencies.mailer, 'sendMail').mockResolvedValue({ status: 'rejected' });
    onTestFinished(() => sendMailSpy.mockRestore());
    await signUpUser();
    await runQueuedJobs();

    await runQueuedJobs();

    expect(sendMailSpy).toHaveBeenCalledOnce();
  });
});

describe('POST /auth/verify', () => {
  it('verifies the address with the mailed code', async () => {
    const member = await signUpUser();

    const response = await postCode(member, await receiveMailedCode(member.email));

    expect(response.body.emailVerified).toBe(true);
  });

  it.each(['٤٨٢٩١٣', '۴۸۲۹۱۳', ' 482 913 ', '\u200F482913'])('accepts %j as 482913', async typedCode => {
    const member = await signUpWithCode('482913');

    const response = await postCode(member, typedCode);

    expect(response.body.emailVerified).toBe(true);
  });

  it('rejects a wrong code', async () => {
    const member = await signUpWithCode('482913');

    const response = await postCode(member, '000000');

    expect(response.body).toMatchObject({ status: 422, code: 'code_invalid' });
  });

  it('rejects the correct code on the sixth attempt', async () => {
    const member = await signUpWithCode('482913');
    await Promise.all(Array.from({ length: 5 }, () => postCode(member, '000000')));

    const response = await postCode(member, '482913');

    expect(response.body.code).toBe('code_exhausted');
  });

  it('accepts a new code after many attempts at an exhausted one', async () => {
    const member = await signUpWithCode('482913');
    await Promise.all(Array.from({ length: 12 }, () => postCode(member, '000000')));
    await member.api.post('/auth/verify/resend').expect(204);

    const response = await postCode(member, await receiveMailedCode(member.email));

    expect(response.body.emailVerified).toBe(true);
  });

  it('rejects a used code', async () => {
    const member = await signUpWithCode('482913');
    await postCode(member, '482913').expect(200);

    const response = await postCode(member, '482913');

    expect(response.body.code).toBe('code_invalid');
  });

  it('rejects a code after 15 minutes', async () => {
    setCurrentTime('2027-02-01T10:00Z');
    const member = await signUpWithCode('482913');
    setCurrentTime('2027-02-01T10:15Z');

    const response = await postCode(member, '482913');

    expect(response.body.code).toBe('code_invalid');
  });
});

describe('POST /auth/verify/resend', () => {
  it('mails another code', async () => {
    const member = await signUpWithCode('482913');

    await member.api.post('/auth/verify/resend').expect(204);
    await runQueuedJobs();

    expect(smtpSink.listMail(member.email)).toHaveLength(2);
  });

  it.each([
    ['10:14', 1],
    ['10:15', 2],
  ])('with onlyIfExpired at %s, leaves a member who signed up at 10:00 with %i mails', async (time, expectedCount) => {
    setCurrentTime('2027-02-01T10:00Z');
    const member = await signUpWithCode('482913');
    setCurrentTime(`2027-02-01T${time}Z`);

    await member.api.post('/auth/verify/resend').send({ onlyIfExpired: true }).expect(204);
    await runQueuedJobs();

    expect(smtpSink.listMail(member.email)).toHaveLength(expectedCount);
  });

  it('refuses the sixth mail in an hour', async () => {
    const member = await signUpUser();
    await Promise.all(Array.from({ length: 4 }, () => member.api.post('/auth/verify/resend').expect(204)));

    const response = await member.api.post('/auth/verify/resend');

    expect(response.status).toBe(429);
  });
});

import { describe, expect, it } from 'vitest';

import { receiveMailedCode, signUpUser } from '../../../test/factories/users.ts';
import { database, onMail, runQueuedJobs, setCurrentTime, smtpSink } from '../../../test/testServer.ts';
import { computeSha256 } from '../../hashing.ts';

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

describe('verification mail', () => {
  it.each([
    ['ar', 'رمز تأكيد بريدك في قريب'],
    ['en', 'Your Qareeb verification code'],
  ])('is written in the language %s of the member', async (language, expectedSubject) => {
    const member = await signUpUser({ language });

    await runQueuedJobs();

    expect(smtpSink.listMail(member.email)).toMatchObject([{ subject: expectedSubject }]);
  });

  it('is sent again after a temporary SMTP failure', async () => {
    refuseNextMail(451);
    const member = await signUpUser();
    await runQueuedJobs();

    await runQueuedJobs();

    expect(smtpSink.listMail(member.email)).toHaveLength(1);
  });

  it('is not sent again after a permanent rejection', async () => {
    refuseNextMail(550);
    await signUpUser();
    await runQueuedJobs();

    await runQueuedJobs();

    expect(onMail).toHaveBeenCalledOnce();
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

    expect(response.body.code).toBe('code_invalid');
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

  it('refuses the sixth mail in an hour', async () => {
    const member = await signUpUser();
    await Promise.all(Array.from({ length: 4 }, () => member.api.post('/auth/verify/resend').expect(204)));

    const response = await member.api.post('/auth/verify/resend');

    expect(response.status).toBe(429);
  });
});

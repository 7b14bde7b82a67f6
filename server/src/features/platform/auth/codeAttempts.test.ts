import { beforeEach, describe, expect, it } from 'vitest';

import { createUser, receiveMailedCode } from '../../../../test/factories/users.ts';
import { startHttpInstance } from '../../../../test/httpInstance.ts';

const EMAIL = 'reem@example.com';
const OWNER_IP = '203.0.113.1';
const OTHER_IP = '198.51.100.1';
const WRONG_CODE = '00000000';

let api;

beforeEach(async () => {
  api = await startHttpInstance({ trustedProxies: ['127.0.0.1'] });
  await createUser({ email: EMAIL });
});

function postForgot(clientIp, email = EMAIL) {
  return api.post('/auth/forgot').set('X-Forwarded-For', clientIp).send({ email });
}

async function requestCode(clientIp) {
  await postForgot(clientIp).expect(204);
  return receiveMailedCode(EMAIL);
}

function postReset(clientIp, code, email = EMAIL) {
  return api.post('/auth/reset').set('X-Forwarded-For', clientIp).send({ email, code, password: 'another horse' });
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

describe("the owner's password reset", () => {
  it('succeeds after guesses while no code was outstanding', async () => {
    await repeatRequest(12, () => postReset(OWNER_IP, WRONG_CODE));

    const response = await postReset(OWNER_IP, await requestCode(OWNER_IP));

    expect(response.status).toBe(204);
  });

  it('succeeds after guesses at the outstanding code from elsewhere', async () => {
    const code = await requestCode(OWNER_IP);
    await repeatRequest(12, () => postReset(OTHER_IP, WRONG_CODE));

    const response = await postReset(OWNER_IP, code);

    expect(response.status).toBe(204);
  });

  it('succeeds after nine other clients have requested all the mails that they may', async () => {
    await repeatRequest(9 * 6, index => postForgot(`192.0.2.${index % 9}`));

    const response = await postReset(OWNER_IP, await requestCode(OWNER_IP));

    expect(response.status).toBe(204);
  });

  it("succeeds after the phone's IP address has changed", async () => {
    const response = await postReset(OTHER_IP, await requestCode(OWNER_IP));

    expect(response.status).toBe(204);
  });
});

describe('guessing a reset code', () => {
  it('gets five attempts in total from addresses that requested none', async () => {
    const code = await requestCode(OWNER_IP);
    await repeatRequest(5, index => postReset(`192.0.2.${index}`, WRONG_CODE));

    const response = await postReset(OTHER_IP, code);

    expect(response.body.code).toBe('code_exhausted');
  });

  it('gets a first code for ten addresses an hour', async () => {
    await repeatRequest(10, index => postForgot(`192.0.2.${index}`).expect(204));

    const response = await postForgot(OTHER_IP);

    expect(response.status).toBe(429);
  });

  it('gets five further codes an hour in total', async () => {
    await repeatRequest(10, index => postForgot(`192.0.2.${index % 5}`).expect(204));

    const response = await postForgot('192.0.2.0');

    expect(response.status).toBe(429);
  });

  it.each([EMAIL, 'nobody@example.com'])('asks for a new code at the fifth wrong one for %s', async email => {
    await postForgot(OWNER_IP, email);
    await repeatRequest(4, () => postReset(OWNER_IP, WRONG_CODE, email));

    const response = await postReset(OWNER_IP, WRONG_CODE, email);

    expect(response.body.code).toBe('code_exhausted');
  });
});

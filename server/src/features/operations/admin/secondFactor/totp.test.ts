import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createMemberApi } from '../../../../../test/apiClient.ts';
import { createAdmin } from '../../../../../test/factories/admins.ts';
import { generateTotpCode, insertTotpSecret } from '../../../../../test/factories/secondFactors.ts';
import { createUser } from '../../../../../test/factories/users.ts';
import { database, dependencies, setCurrentTime } from '../../../../../test/testServer.ts';
import { issueBearerToken } from '../../../../http/authentication.ts';
import { isSecondFactorSatisfied, resetSecondFactor } from './totp.ts';

beforeEach(() => {
  setCurrentTime('2030-05-01T08:00:00Z');
  vi.spyOn(dependencies, 'isSecondFactorSatisfied').mockImplementation(isSecondFactorSatisfied);
});

async function requestChallenge(api) {
  const { body } = await api.post('/auth/second-factor/challenge');
  return body;
}

function postCode(api, code) {
  return api.post('/auth/second-factor/verify').send({ code });
}

async function getOverviewStatus(api) {
  const { status } = await api.get('/admin/api/overview');
  return status;
}

async function createSessionApi(admin) {
  return createMemberApi(await issueBearerToken(database, admin.id, dependencies.getCurrentTime()));
}

async function createEnrolledAdmin() {
  const admin = await createAdmin();
  const { enrollment } = await requestChallenge(admin.api);
  await postCode(admin.api, generateTotpCode(enrollment.secret)).expect(204);
  return { ...admin, secret: enrollment.secret };
}

describe('enrollment', () => {
  it('issues a key with its otpauth URI at the first sign-in', async () => {
    const admin = await createAdmin();

    const { enrollment } = await requestChallenge(admin.api);

    expect(enrollment.uri).toMatch(new RegExp(`^otpauth://totp/Qareeb:.*secret=${enrollment.secret}`));
  });

  it('replaces an unconfirmed key', async () => {
    const admin = await createAdmin();
    const { enrollment } = await requestChallenge(admin.api);
    await requestChallenge(admin.api);

    const { body } = await postCode(admin.api, generateTotpCode(enrollment.secret));

    expect(body.code).toBe('code_invalid');
  });

  it('issues no key once one is confirmed', async () => {
    const api = await createSessionApi(await createEnrolledAdmin());

    expect(await requestChallenge(api)).toEqual({ isCodeRequired: true, enrollment: null });
  });

  it('is refused to a member', async () => {
    const member = await createUser();

    expect(await requestChallenge(member.api)).toMatchObject({ code: 'forbidden' });
  });

  it('is not required by the development dependencies', async () => {
    vi.mocked(dependencies.isSecondFactorSatisfied).mockRestore();
    const admin = await createAdmin();

    expect(await requestChallenge(admin.api)).toEqual({ isCodeRequired: false, enrollment: null });
  });
});

describe('a code', () => {
  it('opens the admin routes to its own session only', async () => {
    const admin = await createEnrolledAdmin();

    expect(await getOverviewStatus(admin.api)).toBe(200);
    expect(await getOverviewStatus(await createSessionApi(admin))).toBe(403);
  });

  it('is required again after 12 hours', async () => {
    const admin = await createEnrolledAdmin();

    setCurrentTime('2030-05-01T20:00:00Z');

    expect(await getOverviewStatus(admin.api)).toBe(403);
  });

  it('is accepted from one of two simultaneous sessions', async () => {
    const admin = await createAdmin();
    const code = generateTotpCode(await insertTotpSecret(admin));
    const apis = [admin.api, await createSessionApi(admin)];

    const responses = await Promise.all(apis.map(api => postCode(api, code)));

    expect(responses.map(response => response.status).sort()).toEqual([204, 422]);
  });

  it.each([
    ['2030-05-01T08:00:59Z', 204],
    ['2030-05-01T08:01:00Z', 422],
  ])('of 08:00:00 that is sent at %s gets %i', async (sentAt, expectedStatus) => {
    const admin = await createAdmin();
    const code = generateTotpCode(await insertTotpSecret(admin));
    setCurrentTime(sentAt);

    const { status } = await postCode(admin.api, code);

    expect(status).toBe(expectedStatus);
  });

  it('is read in Arabic digits with spaces', async () => {
    const admin = await createAdmin();
    const code = generateTotpCode(await insertTotpSecret(admin));

    const { status } = await postCode(admin.api, [...code].map(digit => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' '));

    expect(status).toBe(204);
  });

  it('is refused in any session after five wrong ones', async () => {
    const admin = await createEnrolledAdmin();
    const usedCode = generateTotpCode(admin.secret);
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await postCode(admin.api, usedCode).expect(422);
    }
    setCurrentTime('2030-05-01T08:01:00Z');

    const { body } = await postCode(await createSessionApi(admin), generateTotpCode(admin.secret));

    expect(body.code).toBe('rate_limited');
  });
});

describe('resetSecondFactor', () => {
  it('makes the next sign-in enroll', async () => {
    const admin = await createEnrolledAdmin();

    await resetSecondFactor(dependencies, admin.email.toUpperCase());

    expect(await requestChallenge(await createSessionApi(admin))).toMatchObject({
      enrollment: { secret: expect.any(String) },
    });
  });

  it('ends every session', async () => {
    const admin = await createEnrolledAdmin();

    await resetSecondFactor(dependencies, admin.email);

    expect(await getOverviewStatus(admin.api)).toBe(401);
  });

  it('rejects an unknown address', async () => {
    await expect(resetSecondFactor(dependencies, 'nobody@example.com')).rejects.toThrow('No administrator');
  });
});

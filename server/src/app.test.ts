import { describe, expect, it } from 'vitest';

import { createMemberApi, visitorApi } from '../test/apiClient.ts';
import { createUser } from '../test/factories/users.ts';
import { logLines } from '../test/testServer.ts';

describe('GET /health', () => {
  it('responds with 204 when the database answers', async () => {
    const response = await visitorApi.get('/health');

    expect(response.status).toBe(204);
  });
});

describe('error responses', () => {
  it('uses the problem+json media type', async () => {
    const response = await visitorApi.get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toEqual({ status: 404, title: 'Not Found', code: 'not_found', detail: expect.any(String) });
  });

  it('rejects malformed JSON with 400', async () => {
    const response = await visitorApi.post('/auth/login').type('json').send('{"email":');

    expect(response.body).toMatchObject({ status: 400, code: 'malformed_request' });
  });

  it('rejects a body over 256 KB with 413', async () => {
    const response = await visitorApi.post('/auth/login').send({ email: 'a'.repeat(257 * 1024) });

    expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  it.each([
    [{ q: 'a'.repeat(201) }, { path: 'q', code: 'too_long', limit: 200 }],
    [{ limit: 51 }, { path: 'limit', code: 'too_large', limit: 50 }],
  ])('rejects a search parameter past its limit (%#)', async (query, expectedError) => {
    const response = await visitorApi.get('/stores').query({ lat: 52.52, lng: 13.405, ...query });

    expect(response.body.errors).toEqual([expectedError]);
  });

  it('lists each invalid field with the violated limit', async () => {
    const response = await visitorApi.post('/auth/signup').send({ email: 'reem', password: 'short' });

    expect(response.body.errors).toEqual([
      { path: 'email', code: 'email_invalid' },
      { path: 'password', code: 'too_short', limit: 8 },
      { path: 'displayName', code: 'required' },
    ]);
  });

  it('rejects a visitor on a member route with 401', async () => {
    const response = await visitorApi.get('/me');

    expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('rejects an unknown token with 401', async () => {
    const response = await createMemberApi('unknown').get('/me');

    expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('rejects a cursor that no page returned', async () => {
    const member = await createUser();

    const response = await member.api.get('/me/stores').query({ cursor: 'e30' });

    expect(response.body.errors).toEqual([{ path: 'cursor', code: 'invalid' }]);
  });
});

describe('request log', () => {
  it('identifies a request without its query string or headers', async () => {
    const member = await createUser();

    const response = await member.api.get('/stores').query({ lat: 52.52, lng: 13.405 });

    expect(JSON.parse(logLines.at(-1)).req).toEqual({
      id: response.get('X-Request-Id'),
      method: 'GET',
      path: '/stores',
    });
  });
});

import { describe, expect, it } from 'vitest';

import { startHttpInstance } from '../../test/httpInstance.ts';
import { database } from '../../test/testServer.ts';

/** Sends one rate-limited request with each X-Forwarded-For header, and returns the number of counters. */
async function countClients(trustedProxies, forwardedForHeaders) {
  const api = await startHttpInstance({ trustedProxies });
  for (const header of forwardedForHeaders) {
    await api.post('/feedback').set('X-Forwarded-For', header).send({ message: 'Thank you' }).expect(204);
  }
  const counters = await database.selectFrom('rateLimits').select('key').execute();
  return counters.length;
}

describe('X-Forwarded-For', () => {
  it.each([
    ['no proxy is configured', []],
    ['the sender is not the configured proxy', ['192.0.2.1']],
  ])('is ignored when %s', async (_description, trustedProxies) => {
    expect(await countClients(trustedProxies, ['203.0.113.1', '203.0.113.2'])).toBe(1);
  });
});

describe('behind a trusted proxy', () => {
  it.each([
    ['IPv4 addresses', ['203.0.113.1', '203.0.113.2']],
    ['IPv4-mapped addresses', ['::ffff:203.0.113.1', '::ffff:203.0.113.2']],
    ['IPv6 /64 networks', ['2001:db8:0:1::1', '2001:db8:0:2::1']],
  ])('two %s are two clients', async (_description, headers) => {
    expect(await countClients(['127.0.0.0/8'], headers)).toBe(2);
  });

  it.each([
    ['entries that the client put before its own', ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1']],
    ['addresses of one IPv6 /64', ['2001:db8::1', '2001:DB8:0:0:ffff::2']],
    ['an IPv4 address and its mapped form', ['203.0.113.1', '::ffff:203.0.113.1']],
    ['ports of one address', ['203.0.113.1:50001', '203.0.113.1:50002']],
  ])('%s are one client', async (_description, headers) => {
    expect(await countClients(['127.0.0.0/8'], headers)).toBe(1);
  });
});

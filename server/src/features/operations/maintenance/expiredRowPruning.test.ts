import moment from 'moment-timezone';
import { describe, expect, it } from 'vitest';

import { signUpUser } from '../../../../test/factories/users.ts';
import { database, dependencies, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { expiredRowPruningJob } from './expiredRowPruning.ts';

function setElapsedTime(duration) {
  setCurrentTime(moment.utc().add(duration).toISOString());
}

/** A sign-up writes a code, a token and two counters with a window of an hour. */
async function listRowsAfterPruning(tableName, elapsedTime) {
  await signUpUser();
  await runQueuedJobs();
  setElapsedTime(elapsedTime);
  await expiredRowPruningJob.runJob(dependencies);
  return database.selectFrom(tableName).selectAll().execute();
}

describe.each([
  ['emailCodes', { minutes: 10 }, { minutes: 16 }],
  ['rateLimits', { minutes: 55 }, { minutes: 61 }],
  ['authTokens', { days: 179 }, { days: 181 }],
])('expiredRowPruningJob on %s', (tableName, validAge, expiredAge) => {
  it('retains a valid row', async () => {
    expect(await listRowsAfterPruning(tableName, validAge)).not.toEqual([]);
  });

  it('deletes an expired row', async () => {
    expect(await listRowsAfterPruning(tableName, expiredAge)).toEqual([]);
  });
});

describe('a bearer token', () => {
  it('stops working after 180 days without use, before it is pruned', async () => {
    const member = await signUpUser();
    setElapsedTime({ days: 181 });

    const response = await member.api.get('/me');

    expect(response.status).toBe(401);
  });

  it('is extended by each use', async () => {
    const member = await signUpUser();
    setElapsedTime({ days: 179 });
    await member.api.get('/me');
    setElapsedTime({ days: 358 });

    const response = await member.api.get('/me');

    expect(response.status).toBe(200);
  });
});

import { describe, expect, it } from 'vitest';

import { createDraftStore, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { dependencies, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { ramadanReminderJob } from './ramadanReminderJob.ts';

// Ramadan 1448 starts on 2027-02-08.
async function runJobOn(date) {
  setCurrentTime(`${date}T15:00Z`);
  await ramadanReminderJob.runJob(dependencies, {});
  await runQueuedJobs();
}

async function createOwner(storeFields, userColumns) {
  setCurrentTime('2027-01-30T12:00Z');
  const owner = await createUser(userColumns);
  await createPublishedStore(owner, storeFields);
  return owner;
}

async function listNotificationKinds(user) {
  const { body } = await user.api.get('/me/notifications').expect(200);
  return body.data.map(notification => notification.kind);
}

describe('the Ramadan reminder', () => {
  it.each([
    ['2027-01-31', []],
    ['2027-02-01', ['ramadan_hours']],
    ['2027-02-07', ['ramadan_hours']],
    ['2027-02-08', []],
  ])('on %s sends %j', async (date, expectedKinds) => {
    const owner = await createOwner();

    await runJobOn(date);

    expect(await listNotificationKinds(owner)).toEqual(expectedKinds);
  });

  it('is not repeated on the next day', async () => {
    const owner = await createOwner();

    await runJobOn('2027-02-01');
    await runJobOn('2027-02-02');

    expect(await listNotificationKinds(owner)).toHaveLength(1);
  });

  it('reaches the owner of two stores once', async () => {
    const owner = await createOwner();
    await createPublishedStore(owner, { name: 'Olive Tree', lat: 52.4 });

    await runJobOn('2027-02-01');

    expect(await listNotificationKinds(owner)).toHaveLength(1);
  });

  it('skips an owner who has set Ramadan hours', async () => {
    const specialHours = [{ startDate: '2027-02-09', endDate: '2027-03-09', hours: '17:00-04:00' }];
    const owner = await createOwner({ specialHours });

    await runJobOn('2027-02-01');

    expect(await listNotificationKinds(owner)).toEqual([]);
  });

  it('skips an owner who has switched activity notifications off', async () => {
    const owner = await createOwner({}, { activityNotifications: false });

    await runJobOn('2027-02-01');

    expect(await listNotificationKinds(owner)).toEqual([]);
  });

  it('skips the owner of a draft', async () => {
    setCurrentTime('2027-01-30T12:00Z');
    const owner = await createUser();
    await createDraftStore(owner);

    await runJobOn('2027-02-01');

    expect(await listNotificationKinds(owner)).toEqual([]);
  });
});

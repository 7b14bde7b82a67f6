import { describe, expect, it } from 'vitest';

import { createUser } from '../../../../test/factories/users.ts';

describe('notification settings', () => {
  it('default to activity only', async () => {
    const member = await createUser();

    const response = await member.api.get('/me/notification-settings');

    expect(response.body).toEqual({ offers: false, news: false, activity: true });
  });

  it.each([
    [{ news: true }, { offers: false, news: true, activity: true }],
    [
      { offers: true, activity: false },
      { offers: true, news: false, activity: false },
    ],
    [{}, { offers: false, news: false, activity: true }],
  ])('keep the values that the change %j omits', async (changes, expectedSettings) => {
    const member = await createUser();

    const response = await member.api.patch('/me/notification-settings').send(changes);

    expect(response.body).toEqual(expectedSettings);
  });
});

import { describe, expect, it } from 'vitest';

import { createAdmin, listAdminEntries } from '../../../../test/factories/admins.ts';
import { createRating, createRatingTarget } from '../../../../test/factories/ratings.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

describe('a burst of ratings', () => {
  it.each([
    [9, 1, []],
    [12, 1, ['rating_burst']],
    [12, 10, []],
  ])('of %i at intervals of %i minutes raises %j', async (ratingCount, intervalMinutes, expectedReasons) => {
    const { target } = await createRatingTarget();

    for (let index = 0; index < ratingCount; index++) {
      setCurrentTime(new Date(Date.UTC(2030, 0, 1, 0, index * intervalMinutes)).toISOString());
      await createRating(target);
    }

    const reports = await listAdminEntries(await createAdmin(), 'reports');
    expect(reports.map(report => report.reason)).toEqual(expectedReasons);
  });
});

import { describe, expect, it, vi } from 'vitest';

import { insertStores, insertUnindexedStores } from '../../../../test/factories/storeRows.ts';
import { setStoreColumns } from '../../../../test/factories/stores.ts';
import { database, runQueuedJobs } from '../../../../test/testServer.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';
import { enqueueReindexIfOutdated, reindexAllStores } from './reindexing.ts';

describe('reindexAllStores', () => {
  it('rewrites outdated terms', async () => {
    const [store] = await insertStores([{ name: 'الأصيل' }]);
    await setStoreColumns(store, { name: 'الريان' });

    await reindexAllStores(database, vi.fn());

    expect(await searchStoreNames('Al Rayyan')).toEqual(['الريان']);
  });

  it('reports progress after each batch', async () => {
    await insertStores(Array.from({ length: 201 }, () => ({})));
    const onProgress = vi.fn();

    await reindexAllStores(database, onProgress);

    expect(onProgress.mock.calls).toEqual([[200], [201]]);
  });
});

describe('enqueueReindexIfOutdated', () => {
  function insertPreviousVersion() {
    return database.insertInto('textIndexVersion').values({ analyzerHash: 'previous' }).execute();
  }

  it('reindexes the stores of every batch after the analyzer has changed', async () => {
    await insertPreviousVersion();
    const lastStore = { id: 'ffffffff-ffff-4fff-8fff-ffffffffffff', name: 'الريان' };
    await insertUnindexedStores([...Array(200).fill({}), lastStore]);

    await enqueueReindexIfOutdated(database);
    await runQueuedJobs();

    expect(await searchStoreNames('الريان')).toEqual(['الريان']);
  });

  it('leaves the previous terms searchable until the job runs', async () => {
    await insertPreviousVersion();
    await insertStores([{ name: 'الأصيل' }]);

    await enqueueReindexIfOutdated(database);

    expect(await searchStoreNames('الأصيل')).toEqual(['الأصيل']);
  });

  it('reindexes nothing when the server restarts with the same analyzer', async () => {
    await enqueueReindexIfOutdated(database);
    await runQueuedJobs();
    await insertUnindexedStores([{ name: 'الريان' }]);

    await enqueueReindexIfOutdated(database);
    await runQueuedJobs();

    expect(await searchStoreNames('الريان')).toEqual([]);
  });
});

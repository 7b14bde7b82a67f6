import { describe, expect, it } from 'vitest';

import { createDraftStore, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { startTransaction, waitForBlockedQuery } from '../../../../test/locks.ts';
import { database, dependencies } from '../../../../test/testServer.ts';
import { termPruningJob } from './termPruning.ts';
import { findTerms } from './termTable.ts';
import { indexStoreText } from './textIndex.ts';

const WORD = 'غضنفر';

async function addAndRemoveWord() {
  const owner = await createUser();
  const store = await createDraftStore(owner, { name: WORD });
  await owner.api.patch(`/stores/${store.id}`).send({ name: 'الريان' }).expect(200);
  return store;
}

describe('termPruningJob', () => {
  it('deletes a word that no store has any more', async () => {
    await addAndRemoveWord();

    await termPruningJob.runJob(dependencies);

    expect(await findTerms(database, [WORD])).toEqual([]);
  });

  it.each([
    ['published', createPublishedStore],
    ['draft', createDraftStore],
  ])('retains a word that a %s store has', async (_status, createStore) => {
    await createStore(await createUser(), { name: WORD });
    await addAndRemoveWord();

    await termPruningJob.runJob(dependencies);

    expect(await findTerms(database, [WORD])).toEqual([WORD]);
  });

  it('retains a word that a concurrent transaction gives to a store', async () => {
    const store = await addAndRemoveWord();
    const writer = await startTransaction();
    await writer.updateTable('stores').set({ name: WORD }).execute();
    await indexStoreText(writer, store.id);

    const pruning = termPruningJob.runJob(dependencies);
    await waitForBlockedQuery();
    await writer.commit().execute();
    await pruning;

    expect(await findTerms(database, [WORD])).toEqual([WORD]);
  });
});

import { describe, expect, it } from 'vitest';

import { database } from '../../../../test/testServer.ts';
import { findTermsByKey, insertTerms } from './termTable.ts';

describe('findTermsByKey', () => {
  it('keeps the shortest terms when a key has more than maxCount', async () => {
    await insertTerms(database, ['susuwaya', 'sisi', 'sousou']);

    const termsByKey = await findTermsByKey(database, [], ['s'], 2);

    expect(termsByKey.get('s').toSorted()).toEqual(['sisi', 'sousou']);
  });
});

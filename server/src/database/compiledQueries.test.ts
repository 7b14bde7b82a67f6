import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { database } from '../../test/testServer.ts';
import { compileOnce } from './compiledQueries.ts';

function selectName(database, { name }) {
  return database.selectNoFrom(sql`${name}::text || ${'!'}`.as('displayName'));
}

describe('compileOnce', () => {
  it('binds the values of each call', async () => {
    const findNames = compileOnce(selectName);
    await findNames(database, { name: 'Reem' });

    const rows = await findNames(database, { name: 'Samer' });

    expect(rows).toEqual([{ displayName: 'Samer!' }]);
  });

  it('builds the query once', async () => {
    const buildQuery = vi.fn(selectName);
    const findNames = compileOnce(buildQuery);

    await findNames(database, { name: 'Reem' });
    await findNames(database, { name: 'Samer' });

    expect(buildQuery).toHaveBeenCalledOnce();
  });

  it("runs in the caller's transaction", async () => {
    const findSettings = compileOnce(database => database.selectNoFrom(sql`current_setting('work_mem')`.as('value')));
    await findSettings(database, {});

    const rows = await database.transaction().execute(async transaction => {
      await sql`SET LOCAL work_mem = '5MB'`.execute(transaction);
      return findSettings(transaction, {});
    });

    expect(rows).toEqual([{ value: '5MB' }]);
  });
});

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { describe, expect, it } from 'vitest';

import { database, dependencies } from '../../../../test/testServer.ts';
import { analyzeQuery } from './analyzer/queries.ts';
import { listMatchLevels } from './matchLevels.ts';
import { findTermsByKey, insertTerms } from './termTable.ts';

const { pool } = dependencies;

/** Spells 100,000 distinct numbers with the 20 `letters` as digits. */
function createTerms(letters) {
  return Array.from({ length: 100_000 }, (_, index) =>
    (index * 31).toString(20).replace(/./g, digit => letters[parseInt(digit, 20)]),
  );
}

function createRecordingDatabase(queries) {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
    log: event => queries.push(event.query),
  });
}

async function listScanTypes({ sql, parameters }) {
  const { rows } = await pool.query(`EXPLAIN ${sql}`, parameters);
  return rows.flatMap(row => /Seq Scan|Filter|Index Cond/.exec(row['QUERY PLAN']) ?? []);
}

describe('resolving the words of a query', () => {
  it('uses only index conditions with 200,000 distinct terms', async () => {
    await insertTerms(database, [...createTerms('ابتجحدرسشصطعفقكلمنوي'), ...createTerms('abdefhijklmnorstuwyz')]);
    await pool.query('ANALYZE search_terms');
    const queries = [];

    for (const text of ['مخبز القواميس', 'Abou Samer Grill', 'س']) {
      await Promise.all(
        listMatchLevels(createRecordingDatabase(queries), analyzeQuery(text)).map(level => level.resolveMatch()),
      );
    }

    const scanTypes = await Promise.all(queries.map(listScanTypes));
    expect(new Set(scanTypes.flat())).toEqual(new Set(['Index Cond']));
  });

  it('takes no database query for vocabulary words at the first level', async () => {
    const queries = [];
    const [{ resolveMatch: resolveFirstLevel }] = listMatchLevels(
      createRecordingDatabase(queries),
      analyzeQuery('بدي مطعم سوري'),
    );

    await resolveFirstLevel();

    expect(queries).toEqual([]);
  });
});

describe('findTermsByKey', () => {
  it('keeps the shortest terms when a key has more than maxCount', async () => {
    await insertTerms(database, ['susuwaya', 'sisi', 'sousou']);

    const termsByKey = await findTermsByKey(database, [], ['s'], 2);

    expect(termsByKey.get('s').toSorted()).toEqual(['sisi', 'sousou']);
  });
});

import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createCamelCaseConfig } from './camelCase.ts';

function compileSql(config) {
  const database = new Kysely(config);
  const ownStores = database.selectFrom('stores').select(['ownerId', sql.ref('stores.ratingAvg').as('storeRating')]);
  return database.selectFrom(ownStores.as('ownStores')).selectAll('ownStores').orderBy('storeRating').compile().sql;
}

describe('createCamelCaseConfig', () => {
  it("writes the SQL of Kysely's CamelCasePlugin", () => {
    const expectedSql = compileSql({ dialect: new PostgresDialect({}), plugins: [new CamelCasePlugin()] });

    expect(compileSql(createCamelCaseConfig())).toBe(expectedSql);
  });
});

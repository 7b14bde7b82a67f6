import { describe, expect, it } from 'vitest';

import { createActiveMember, REMOVED_VALUES, TYPED_VALUES } from '../../../../test/factories/accountData.ts';
import { dependencies, runQueuedJobs } from '../../../../test/testServer.ts';
import { computeSha256 } from '../../../hashing.ts';

/** A new table or user reference fails a test below until createActiveMember writes to it or it is listed here. */
const TABLES_WITHOUT_MEMBER_DATA = [
  'banner_daily_counts',
  'banners',
  'distinct_stores',
  'import_files',
  'import_rows',
  'imports',
  'job_runners',
  'landmarks',
  'news_posts',
  'refund_decisions',
  'second_factors',
  'suspended_emails',
  'text_index_version',
  'time_zone_border_version',
  'unplaced_stores',
];
const ADMINISTRATOR_REFERENCES = [
  'admin_actions.admin_id',
  'imports.user_id',
  'reports.resolved_by',
  'second_factors.user_id',
];

const TABLES_QUERY = `
  SELECT oid::regclass::text AS name, relnamespace::regnamespace::text AS schema FROM pg_class
  WHERE relkind = 'r' AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')
  ORDER BY name`;

const USER_REFERENCES_QUERY = `
  SELECT conrelid::regclass::text AS "tableName", attname AS "columnName"
  FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
  WHERE confrelid = 'users'::regclass
  ORDER BY 1, 2`;

async function queryRows(statement, parameters = []) {
  const { rows } = await dependencies.pool.query(statement, parameters);
  return rows;
}

async function filterAsync(entries, predicate) {
  const results = await Promise.all(entries.map(predicate));
  return entries.filter((_entry, index) => results[index]);
}

/** Searches the text of every row in every schema, the job queue included. */
async function findRowsContaining(values) {
  const patterns = values.map(value => `%${value}%`);
  const selections = (await queryRows(TABLES_QUERY)).map(
    ({ name }) => `SELECT '${name}' AS "tableName", entry::text AS content FROM ${name} AS entry`,
  );
  return queryRows(`SELECT * FROM (${selections.join(' UNION ALL ')}) AS entries WHERE content ILIKE ANY($1)`, [
    patterns,
  ]);
}

function listIdentifyingValues(member) {
  const hashedValues = [member.id, member.email, `${member.email} 127.0.0.1`, 'push-token'];
  return [member.id, ...Object.values(TYPED_VALUES), ...hashedValues.map(computeSha256)];
}

describe('DELETE /me', () => {
  it('leaves nothing that identifies the member in any table', async () => {
    const { member } = await createActiveMember();

    await member.api.delete('/me').expect(204);

    expect(await findRowsContaining(listIdentifyingValues(member))).toEqual([]);
  });

  it.each(['Zaynab', ...Object.values(REMOVED_VALUES).flatMap(value => value.split(' '))])(
    'removes the single word %s from every table',
    async word => {
      const { member } = await createActiveMember();
      expect(await findRowsContaining([word])).not.toEqual([]);

      await member.api.delete('/me').expect(204);
      await runQueuedJobs();

      expect(await findRowsContaining([word])).toEqual([]);
    },
  );
});

describe('the member of the deletion test', () => {
  it('has every identifying value in the database before the deletion', async () => {
    const { member } = await createActiveMember();

    const absentValues = await filterAsync(
      listIdentifyingValues(member),
      async value => (await findRowsContaining([value])).length === 0,
    );

    expect(absentValues).toEqual([]);
  });

  it('writes to every table that can hold member data', async () => {
    await createActiveMember();
    const tables = (await queryRows(TABLES_QUERY)).filter(table => table.schema === 'public');

    const emptyTables = await filterAsync(tables, async ({ name }) => (await queryRows(`TABLE ${name}`)).length === 0);

    expect(emptyTables.map(table => table.name)).toEqual(TABLES_WITHOUT_MEMBER_DATA);
  });

  it('is in every column that can refer to a member', async () => {
    const { member } = await createActiveMember();

    const unusedReferences = await filterAsync(
      await queryRows(USER_REFERENCES_QUERY),
      async ({ tableName, columnName }) =>
        (await queryRows(`SELECT FROM ${tableName} WHERE ${columnName} = $1`, [member.id])).length === 0,
    );

    expect(unusedReferences.map(({ tableName, columnName }) => `${tableName}.${columnName}`)).toEqual(
      ADMINISTRATOR_REFERENCES,
    );
  });
});

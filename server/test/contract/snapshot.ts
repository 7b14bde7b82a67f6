import { dependencies } from '../testServer.ts';

// In the order of creation, so that each table follows those that it refers to.
const { rows: tables } = await dependencies.pool.query(`
  SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
  FROM information_schema.columns
  WHERE table_schema = 'public' AND table_name NOT LIKE 'kysely%' AND is_generated = 'NEVER'
  GROUP BY table_name ORDER BY table_name::text::regclass`);

export async function saveSnapshot() {
  const statements = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name}`);
  await dependencies.pool.query(['CREATE SCHEMA snapshot', ...statements].join(';'));
}

export async function restoreSnapshot() {
  const statements = tables.map(
    ({ name, columns }) =>
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM snapshot.${name}`,
  );
  await dependencies.pool.query(statements.join(';'));
}

import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createDevDependencies } from '../../dev/devDependencies.ts';
import { createApp } from '../app.ts';
import { mediaDeletionJob } from '../features/platform/media/mediaDeletion.ts';
import { mediaPruningJob } from '../features/platform/media/mediaPruning.ts';
import { createLogger } from '../logger.ts';
import { createMigrator, migrateDatabase } from './migrator.ts';

const LAST_RELEASED_MIGRATION = '062_rating_search_statistics.sql';
/** Their values are in reports.target_id. */
const MERGED_REPORT_COLUMNS = ['item_id', 'rating_id', 'banner_id'];
const STORE_ID = '00000000-0000-4000-8000-000000000010';

const databaseUrl = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'qareeb-media-'));
const dependencies = createDevDependencies({ databaseUrl, mediaDirectory, smtpPort: 0, logger: createLogger('error') });
const { database, pool } = dependencies;
let releasedRows;

/** Returns the rows of each table, in an order that a rewrite of the table does not change. */
async function readAllRows() {
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'",
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = (await pool.query(`SELECT * FROM ${tablename} ORDER BY 1`)).rows;
  }
  return rowsByTable;
}

async function getWithToken(token, url) {
  const response = await supertest(createApp(dependencies)).get(url).auth(token, { type: 'bearer' }).expect(200);
  return response.body;
}

beforeAll(async () => {
  await createMigrator(database).migrateTo(LAST_RELEASED_MIGRATION);
  await pool.query(await readFile(new URL('../../test/releasedFormat/rows.sql', import.meta.url), 'utf8'));
  releasedRows = await readAllRows();
  await migrateDatabase(dependencies);
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

describe('the released database of this test', () => {
  it('has a row in every table', () => {
    expect(Object.keys(releasedRows).filter(tableName => releasedRows[tableName].length === 0)).toEqual([]);
  });
});

describe('a released database after the migration', () => {
  it('has every value of every row', async () => {
    const reports = releasedRows.reports.map(report =>
      Object.fromEntries(Object.entries(report).filter(([column]) => !MERGED_REPORT_COLUMNS.includes(column))),
    );

    expect(await readAllRows()).toMatchObject({ ...releasedRows, reports });
  });

  it('accepts a released token and returns its balance', async () => {
    expect(await getWithToken('owner-token', '/me')).toMatchObject({ email: 'owner@example.com', coinBalance: 50 });
  });

  it('lets the owner edit the store', async () => {
    const store = await getWithToken('owner-token', `/stores/${STORE_ID}`);

    expect(store.allowedActions).toContain('edit');
  });

  it('keeps an open claim active', async () => {
    const { data: claims } = await getWithToken('member-token', '/me/claims');

    expect(claims).toMatchObject([
      { code: '482913', status: 'active', offer: { title: 'Breakfast for two', value: 20 } },
    ]);
  });

  it("copies the period and the store's name into a released claim", async () => {
    const { data: claims } = await getWithToken('member-token', '/me/claims');

    expect(claims[0].offer).toMatchObject({
      endsAt: releasedRows.offers[0].ends_at.toISOString(),
      store: { name: releasedRows.stores[0].name },
    });
  });

  it('lists a released notification', async () => {
    const { data: notifications } = await getWithToken('owner-token', '/me/notifications');

    expect(notifications).toMatchObject([{ kind: 'review', body: 'لذيذ', stars: 4 }]);
  });

  it('retains every photo through pruning', async () => {
    await mediaPruningJob.runJob(dependencies);
    await mediaDeletionJob.runJob(dependencies);

    const { media } = await readAllRows();

    expect(media.map(({ id }) => id)).toEqual(releasedRows.media.map(({ id }) => id));
  });
});

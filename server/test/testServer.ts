// Importing this module gives a test file its own server, database, media directory and SMTP sink.
// Every test starts with empty tables and the real time.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject, vi } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { createDevDependencies } from '../dev/devDependencies.ts';
import { startSmtpSink } from '../dev/smtpSink.ts';
import { createApp } from '../src/app.ts';
import { jobs } from '../src/jobList.ts';
import { createRunnerOptions } from '../src/jobs/runnerOptions.ts';
import { createLogger } from '../src/logger.ts';
import { startHttpServer } from '../src/server.ts';

let fixedTime;

/** Make it throw an error with a `responseCode` to have the SMTP sink refuse a mail. */
export const onMail = vi.fn();
export const smtpSink = await startSmtpSink(onMail);
export const logLines = [];

const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'qareeb-media-'));
const logger = createLogger('info', { write: line => logLines.push(line) });

export const dependencies = {
  ...createDevDependencies({ databaseUrl, mediaDirectory, smtpPort: smtpSink.port, logger }),
  getCurrentTime: () => fixedTime ?? new Date(),
};
export const { database } = dependencies;
export const server = await startHttpServer(createApp(dependencies), { host: '127.0.0.1', port: 0 });

export function setCurrentTime(timestamp) {
  fixedTime = new Date(timestamp);
}

async function countLockedJobs() {
  const { rowCount } = await dependencies.pool.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');
  return rowCount;
}

/** Runs each job that is due, and each failed job once more without its backoff delay. */
export async function runQueuedJobs() {
  await dependencies.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs WHERE attempts > 0',
  );
  await runOnce(createRunnerOptions(dependencies, jobs));

  // runOnce resolves before it has written the outcome of the last job.
  await vi.waitUntil(async () => (await countLockedJobs()) === 0, { timeout: 30_000, interval: 5 });
}

/** Runs each job once, also those that are scheduled for later. */
export async function runDelayedJobs() {
  await dependencies.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
  );
  await runQueuedJobs();
}

async function deleteAllRows() {
  const { rows: tables } = await dependencies.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'",
  );
  // One statement, so that foreign keys are checked after every table is empty. TRUNCATE is much slower.
  const deletions = tables.map(({ tablename }) => `deleted_${tablename} AS (DELETE FROM ${tablename})`);
  await dependencies.pool.query(
    `WITH ${deletions.join(', ')} SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`,
  );
}

beforeEach(async ({ onTestFailed }) => {
  fixedTime = undefined;
  logLines.length = 0;
  onMail.mockReset();
  onTestFailed(() => console.error(logLines.filter(line => line.includes('"err"')).join('')));
  await deleteAllRows();
});

afterAll(async () => {
  await server.stopServer();
  await smtpSink.stopSink();
  await dependencies.pool.end();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

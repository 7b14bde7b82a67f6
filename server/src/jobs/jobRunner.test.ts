import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { database, dependencies, logLines } from '../../test/testServer.ts';
import { connectDatabase } from '../database/connection.ts';
import { enqueueJob } from './job.ts';
import { startJobRunner, startJobRunners } from './jobRunner.ts';
import { JOB_CONCURRENCY } from './runnerOptions.ts';

const WAIT_OPTIONS = { timeout: 30_000 };

function startRunner(runJob) {
  const job = { name: 'testJob', payloadSchema: z.unknown(), runJob: vi.fn(runJob) };
  const connection = connectDatabase(dependencies.pool.options.connectionString, dependencies.logger);
  const stopJobRunner = startJobRunner({ ...dependencies, ...connection }, [job]);
  onTestFinished(() => stopJobRunner().then(() => connection.pool.end()));
  return job;
}

describe('the job runner', () => {
  it('runs jobs again after the database was unreachable at the end of one', async () => {
    const job = startRunner();
    let connectSpy;
    job.runJob.mockImplementationOnce(({ pool }) => {
      connectSpy = vi.spyOn(pool, 'connect').mockRejectedValue(new Error('connect ECONNREFUSED'));
    });
    await enqueueJob(database, job, {});
    await vi.waitUntil(() => logLines.some(line => line.includes('Failed to complete jobs')), WAIT_OPTIONS);

    connectSpy.mockRestore();
    await enqueueJob(database, job, {});

    await expect.poll(() => job.runJob, WAIT_OPTIONS).toHaveBeenCalledTimes(2);
  });

  it('runs another job while every mail job hangs', async () => {
    let finishMailJobs;
    const mailDelivery = new Promise(resolve => (finishMailJobs = resolve));
    const mailJob = { name: 'mailJob', sendsMail: true, payloadSchema: z.unknown(), runJob: () => mailDelivery };
    const otherJob = { name: 'otherJob', payloadSchema: z.unknown(), runJob: vi.fn() };
    await Promise.all(Array.from({ length: 2 * JOB_CONCURRENCY }, () => enqueueJob(database, mailJob, {})));
    await enqueueJob(database, otherJob, {});

    onTestFinished(startJobRunners(dependencies, [mailJob, otherJob]));
    onTestFinished(() => finishMailJobs());

    await expect.poll(() => otherJob.runJob, WAIT_OPTIONS).toHaveBeenCalledOnce();
  });

  it('repeats the job of a runner whose heartbeat has stopped', async () => {
    let finishJob;
    const stalledJob = startRunner(() => new Promise(resolve => (finishJob = resolve)));
    onTestFinished(() => finishJob());
    await enqueueJob(database, stalledJob, {});
    await vi.waitUntil(() => finishJob, WAIT_OPTIONS);
    stalledJob.runJob.mockResolvedValue();

    const job = startRunner();

    await vi.waitFor(async () => {
      await sql`UPDATE job_runners SET heartbeat_at = now() - interval '1 minute'`.execute(database);
      expect([...stalledJob.runJob.mock.calls, ...job.runJob.mock.calls].length).toBeGreaterThan(1);
    }, WAIT_OPTIONS);
  });
});

import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { run, type WorkerEvents } from 'graphile-worker';

import { connectDatabase, JOB_POOL_LIMITS } from '../database/connection.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from './job.ts';
import { startRunnerHeartbeat } from './runnerHeartbeat.ts';
import { createRunnerOptions } from './runnerOptions.ts';

const RESTART_DELAY_MS = 2000;

/**
 * Without batching, a job outcome that cannot be written is an unhandled rejection, which ends the process.
 * With it, only the runner stops.
 */
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Resolves when the runner has stopped, either by itself or after `stopRequest`. */
async function runJobs(dependencies: Dependencies, jobs: Job[], stopRequest: Promise<unknown>): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    events.once('pool:release', startRunnerHeartbeat(dependencies, workerPool.id));
  });

  const runner = await run({ ...createRunnerOptions(dependencies, jobs), preset: BATCHING_PRESET, events });
  const isRunning = await Promise.race([once(events, 'stop').then(() => false), stopRequest.then(() => true)]);
  await (isRunning ? runner.stop() : runner.promise);
}

/** Runs `jobs`, across database outages too. Returns the function that waits for the running jobs and stops. */
export function startJobRunner(dependencies: Dependencies, jobs: Job[]): () => Promise<void> {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function restartUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        await runJobs(dependencies, jobs, stopRequest);
      } catch (error) {
        dependencies.logger.error({ err: error }, 'Job runner failed');
      }
      await sleep(RESTART_DELAY_MS, undefined, { signal: stopController.signal }).catch(() => {});
    }
  }

  const completion = restartUntilStopped();
  return async function stopJobRunner() {
    stopController.abort();
    await completion;
  };
}

/** Starts one runner for mail and one for the other `jobs`, on a pool that requests do not share. */
export function startJobRunners(dependencies: Dependencies, jobs: Job[]): () => Promise<void> {
  const connection = connectDatabase(dependencies.databaseUrl, dependencies.logger, JOB_POOL_LIMITS);
  const jobGroups = [jobs.filter(job => job.sendsMail), jobs.filter(job => !job.sendsMail)];
  const stopFunctions = jobGroups.map(jobGroup => startJobRunner({ ...dependencies, ...connection }, jobGroup));

  return async function stopJobRunners() {
    await Promise.all(stopFunctions.map(stopJobRunner => stopJobRunner()));
    await connection.pool.end();
  };
}

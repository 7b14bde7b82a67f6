import { Logger as WorkerLogger, parseCronItems, type RunnerOptions } from 'graphile-worker';

import type { Dependencies } from '../dependencies.ts';
import type { Job } from './job.ts';

export const JOB_CONCURRENCY = 3;

export function createRunnerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  const { pool, logger } = dependencies;

  return {
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message, meta) =>
        level === 'error' ? logger.error({ err: meta?.error }, message) : logger.debug(message),
    ),
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, (payload: unknown) => job.runJob(dependencies, job.payloadSchema.parse(payload))]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(job => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
    ),
  };
}

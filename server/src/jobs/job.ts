import { sql } from 'kysely';
import type { z } from 'zod';

import type { Database } from '../database/connection.ts';
import type { Dependencies } from '../dependencies.ts';

/** Background work. A job that throws is retried with exponential backoff, so `runJob` must be safe to repeat. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab pattern, in UTC, for a job that also runs on a schedule. */
  schedule?: string;
  /** Such jobs have their own runner, so that a hanging SMTP server delays no other job. */
  sendsMail?: boolean;
  runJob(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Infers the payload type of `job` from its schema. */
export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces the queued job that has the same key. */
  jobKey?: string;
}

/** Pass the transaction that causes the job as `database`, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Pick<Job<Payload>, 'name' | 'payloadSchema'>,
  payload: NoInfer<Payload>,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}, job_key => ${jobKey ?? null}
    )
  `.execute(database);
}

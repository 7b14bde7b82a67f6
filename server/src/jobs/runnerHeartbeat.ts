import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import type { Dependencies } from '../dependencies.ts';

const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SECONDS = 30;

async function recordHeartbeat(database: Database, runnerId: string): Promise<void> {
  await database
    .insertInto('jobRunners')
    .values({ id: runnerId })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ heartbeatAt: sql`now()` }))
    .execute();
}

/** By itself, graphile-worker leaves the jobs of a killed process locked for four hours. */
async function unlockJobsOfStoppedRunners(database: Database): Promise<void> {
  await sql`
    WITH stopped_runners AS (
      DELETE FROM job_runners WHERE heartbeat_at < now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})
      RETURNING id
    )
    SELECT graphile_worker.force_unlock_workers(ARRAY[id]) FROM stopped_runners
  `.execute(database);
}

/** Returns the function that stops the heartbeat. */
export function startRunnerHeartbeat({ database, logger }: Dependencies, runnerId: string): () => void {
  async function sendHeartbeat(): Promise<void> {
    try {
      await recordHeartbeat(database, runnerId);
      await unlockJobsOfStoppedRunners(database);
    } catch (error) {
      logger.warn({ err: error }, 'Job runner heartbeat failed');
    }
  }

  void sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}

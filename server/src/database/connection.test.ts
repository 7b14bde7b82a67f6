import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createUser } from '../../test/factories/users.ts';
import { startTransaction } from '../../test/locks.ts';
import { database, dependencies } from '../../test/testServer.ts';
import { connectDatabase, MAINTENANCE_POOL_LIMITS, REQUEST_POOL_LIMITS } from './connection.ts';
import { isTimeoutError } from './connectionErrors.ts';

function connectWithLimits(limits, databaseUrl = dependencies.databaseUrl) {
  const connection = connectDatabase(databaseUrl, dependencies.logger, {
    ...REQUEST_POOL_LIMITS,
    ...limits,
  });
  onTestFinished(() => connection.pool.end());
  return connection.database;
}

async function selectValue(executor, expression) {
  const { rows } = await sql`SELECT ${sql.raw(expression)} AS value`.execute(executor);
  return rows[0].value;
}

describe('a request', () => {
  it('gets status 503 when a row stays locked', async () => {
    const member = await createUser();
    const transaction = await startTransaction();
    await transaction.selectFrom('users').select('id').forUpdate().execute();

    const response = await member.api.patch('/me').send({ displayName: 'Reem' });

    expect(response.body).toMatchObject({ status: 503, code: 'service_unavailable' });
  });

  it('has a statement timeout', async () => {
    expect(await selectValue(database, "current_setting('statement_timeout')")).toBe('10s');
  });
});

describe('a slow query', () => {
  it.each(['statementTimeoutMs', 'queryTimeoutMs'])('fails with a timeout error after %s', async limitName => {
    const limitedDatabase = connectWithLimits({ [limitName]: 100 });

    await expect(selectValue(limitedDatabase, 'pg_sleep(1)')).rejects.toSatisfy(isTimeoutError);
  });

  it('has its connection replaced after queryTimeoutMs', async () => {
    const limitedDatabase = connectWithLimits({ queryTimeoutMs: 1000 });
    const backendPid = await selectValue(limitedDatabase, 'pg_backend_pid()');

    await expect(selectValue(limitedDatabase, 'pg_sleep(1.5)')).rejects.toThrow();

    await expect.poll(() => selectValue(limitedDatabase, 'pg_backend_pid()')).not.toBe(backendPid);
  });
});

describe('a maintenance connection', () => {
  it.each(['lock_timeout', 'statement_timeout'])('has no %s', async settingName => {
    expect(await selectValue(connectWithLimits(MAINTENANCE_POOL_LIMITS), `current_setting('${settingName}')`)).toBe(
      '0',
    );
  });
});

describe('a connection whose URL has an options parameter', () => {
  it.each([
    ['work_mem', '5MB'],
    ['statement_timeout', '10s'],
  ])('has %s %s', async (settingName, expected) => {
    const databaseUrl = new URL(dependencies.databaseUrl);
    databaseUrl.searchParams.set('options', '-c work_mem=5MB');

    const configuredDatabase = connectWithLimits({}, databaseUrl.href);

    expect(await selectValue(configuredDatabase, `current_setting('${settingName}')`)).toBe(expected);
  });
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { startHttpServer } from '../src/server.ts';
import { operations } from './contract/operations.ts';
import { createAdmin } from './factories/admins.ts';
import { generateTotpCode, insertTotpSecret } from './factories/secondFactors.ts';
import { createUser } from './factories/users.ts';
import { createDevReceipt } from './factories/wallet.ts';
import { dependencies, smtpSink } from './testServer.ts';

let productionApi;
let serverProcess;
let exitEvent;

async function findFreeUrl() {
  const { url, stopServer } = await startHttpServer(() => {}, { host: '127.0.0.1', port: 0 });
  await stopServer();
  return new URL(url);
}

beforeAll(async () => {
  const url = await findFreeUrl();
  serverProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(import.meta.dirname, '..'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      DATABASE_URL: dependencies.pool.options.connectionString,
      PGPASSWORD: process.env.PGPASSWORD,
      HOST: url.hostname,
      PORT: url.port,
      PUBLIC_URL: url.origin,
      TRUSTED_PROXIES: 'none',
      MEDIA_DIRECTORY: tmpdir(),
      OPERATOR_NAME: 'Qareeb Test',
      OPERATOR_EMAIL: 'support@example.com',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpSink.port),
      MAIL_FROM: 'no-reply@example.com',
      APP_STORE_APP_ID: '1234',
      APPLE_BUNDLE_ID: 'com.qareeb.app',
    },
  });
  exitEvent = once(serverProcess, 'exit');
  productionApi = supertest(url.origin);
  await vi.waitFor(() => productionApi.get('/health').expect(204), { timeout: 50_000, interval: 200 });
});

afterAll(async () => {
  serverProcess.kill();
  await exitEvent;
});

describe('the production entry', () => {
  it('refuses a development receipt', async () => {
    const buyer = await createUser();

    const response = await productionApi
      .post('/wallet/purchases')
      .auth(buyer.token, { type: 'bearer' })
      .send({ platform: 'ios', receipt: createDevReceipt(buyer) });

    expect(response.body.code).toBe('receipt_invalid');
  });

  it('answers no admin route without the second factor', async () => {
    const admin = await createAdmin();
    const adminOperations = operations.filter(
      operation => operation.path.startsWith('/admin') || operation['x-access'] === 'admin',
    );
    expect(adminOperations).not.toHaveLength(0);

    for (const operation of adminOperations) {
      const url = operation.path.replaceAll(/{\w+}/g, admin.id);
      const { body } = await productionApi[operation.method](url).auth(admin.token, { type: 'bearer' });

      expect(body, operation.operationId).toMatchObject({ status: 403, code: 'second_factor_required' });
    }
  });

  it('answers an admin route after the second factor', async () => {
    const admin = await createAdmin();
    const code = generateTotpCode(await insertTotpSecret(admin));
    await productionApi.post('/auth/second-factor/verify').auth(admin.token, { type: 'bearer' }).send({ code });

    const response = await productionApi.get('/admin/api/overview').auth(admin.token, { type: 'bearer' });

    expect(response.status).toBe(200);
  });

  it('has no stand-in for an identity provider', async () => {
    const response = await productionApi.get('/auth/providers');

    expect(response.body).toEqual({ google: false, apple: false });
  });

  it('does not list the sent mail', async () => {
    const response = await productionApi.get('/dev/mail');

    expect(response.status).toBe(404);
  });
});

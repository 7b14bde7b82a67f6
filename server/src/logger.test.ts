import { Console } from 'node:console';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createMemberApi, visitorApi } from '../test/apiClient.ts';
import { postReset, postSignIn, requestResetCode } from '../test/factories/credentials.ts';
import { createUser, signUpUser } from '../test/factories/users.ts';
import { createDevReceipt, postReceipt } from '../test/factories/wallet.ts';
import { database, dependencies, logLines, onMail, runQueuedJobs } from '../test/testServer.ts';
import { redirectConsoleErrors } from './logger.ts';

const POSITION = { lat: 52.516274, lng: 13.377704 };
const POSITION_PATTERN = /52\.516274|13\.377704/;

/** Omits the numbers of each entry, such as its time, whose digits could equal a code by chance. */
function readLogText() {
  expect(logLines).not.toEqual([]);
  return logLines.join('').replaceAll(/"(time|pid)":\d+/g, '');
}

/** PostgreSQL attaches the whole row to the error of a violated constraint. */
async function failUserWrites() {
  await sql`ALTER TABLE users ADD CONSTRAINT failing_check CHECK (false) NOT VALID`.execute(database);
  onTestFinished(() => sql`ALTER TABLE users DROP CONSTRAINT failing_check`.execute(database));
}

describe('the log of a server error', () => {
  it("carries the response's request id", async () => {
    const member = await createUser();
    await failUserWrites();

    const response = await member.api.patch('/me').send(POSITION).expect(500);

    expect(JSON.parse(logLines[0])).toMatchObject({
      req: { id: response.get('X-Request-Id') },
      err: { code: '23514' },
    });
  });

  it('omits the coordinates in the failing row', async () => {
    const member = await createUser();
    await failUserWrites();

    await member.api.patch('/me').send(POSITION).expect(500);

    expect(readLogText()).not.toMatch(POSITION_PATTERN);
  });

  it('omits the password, its hash and the code of a failing reset', async () => {
    const { email } = await signUpUser();
    const code = await requestResetCode(email);
    await failUserWrites();

    await postReset(email, code, 'another horse').expect(500);

    expect(readLogText()).not.toMatch(new RegExp(`horse|\\$argon2|${code}`));
  });

  it('omits a value that PostgreSQL quotes in its message', async () => {
    const error = await sql`SELECT ${POSITION.lat}::integer`.execute(database).catch(queryError => queryError);

    dependencies.logger.error({ err: error }, 'Query failed');

    expect(error.message).toMatch(POSITION_PATTERN);
    expect(readLogText()).not.toMatch(POSITION_PATTERN);
  });
});

describe('the log', () => {
  it("receives a library's console.trace as one JSON line", () => {
    const libraryConsole = new Console(process.stderr);
    redirectConsoleErrors(dependencies.logger, libraryConsole);

    libraryConsole.trace(new Error('Worker failed'));

    expect(logLines.map(line => JSON.parse(line).msg)).toEqual([expect.stringContaining('Worker failed')]);
  });

  it('omits a correct, a wrong and an unparsable password', async () => {
    const { email } = await signUpUser({ password: 'correct horse' });

    await postSignIn(email, 'wrong horse').expect(422);
    await visitorApi.post('/auth/login').type('json').send('{"password":horse}').expect(400);

    expect(readLogText()).not.toContain('horse');
  });

  it('omits a valid and an invalid bearer token', async () => {
    const member = await createUser();

    await member.api.get('/me').expect(200);
    await createMemberApi(`${member.token}x`).get('/me').expect(401);

    expect(readLogText()).not.toContain(member.token);
  });

  it('omits a code that a refusing SMTP server quotes', async () => {
    onMail.mockImplementation(({ text }) => {
      throw Object.assign(new Error(/\d{6}/.exec(text)[0]), { responseCode: 451 });
    });
    await signUpUser();

    await runQueuedJobs();

    expect(readLogText()).toContain('SMTP delivery failed');
    expect(readLogText()).not.toContain(onMail.mock.results[0].value.message);
  });

  it('omits an accepted and a rejected receipt', async () => {
    const buyer = await createUser();
    const receipt = createDevReceipt(buyer);

    await postReceipt(buyer, receipt, { platform: 'android' }).expect(200);
    await postReceipt(buyer, `${receipt}!`).expect(422);
    await runQueuedJobs();

    expect(readLogText()).not.toContain(receipt);
  });

  it.each(['/stores', '/unknown'])('omits the coordinates in a query string of %s', async path => {
    await visitorApi.get(path).query(POSITION);

    expect(readLogText()).not.toMatch(POSITION_PATTERN);
  });
});

import { runEntryPoint } from '../src/environment.ts';
import { waitForShutdownSignal } from '../src/server.ts';
import { readDevConfig } from './devConfig.ts';
import { startDevServer } from './devServer.ts';

await runEntryPoint(async () => {
  const server = await startDevServer(readDevConfig());
  console.log(`API: ${server.url} (test logins: server/dev/testLogins.ts)`);

  await waitForShutdownSignal();
  await server.stopServer();
});

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Dependencies } from './dependencies.ts';
import { startPushServer, type UpgradeListener } from './features/content/notifications/push/pushServer.ts';
import { enqueueTimeZoneCorrectionIfOutdated } from './features/owner/storeManagement/timeZoneCorrection.ts';
import { enqueueReindexIfOutdated } from './features/platform/textSearch/reindexing.ts';
import { jobs } from './jobList.ts';
import { startJobRunners } from './jobs/jobRunner.ts';

const HTTP_TIMEOUTS = {
  // Longer than a load balancer's usual 60 seconds, so that it never reuses a connection that is being closed.
  keepAliveTimeout: 65_000,
  headersTimeout: 70_000,
  // Enough to receive the largest photo at 1 Mbit/s.
  requestTimeout: 180_000,
  connectionsCheckingInterval: 5000,
};

/** A burst that overflows Node's default of 511 has its other connections delayed or reset. */
const CONNECTION_BACKLOG = 4096;

/** How long a shutdown waits for the requests in flight. */
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface RunningServer {
  url: string;
  /** Stops accepting work, and resolves when the work in flight has finished. */
  stopServer: () => Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  address: ListenAddress,
  handleUpgrade?: UpgradeListener,
): Promise<RunningServer> {
  const httpServer = createServer(HTTP_TIMEOUTS, app).listen({ ...address, backlog: CONNECTION_BACKLOG });
  if (handleUpgrade) {
    httpServer.on('upgrade', handleUpgrade);
  }
  await once(httpServer, 'listening');

  return {
    url: `http://${address.host}:${(httpServer.address() as AddressInfo).port}`,
    async stopServer() {
      // close() ends idle connections only, and a busy keep-alive connection would be served indefinitely.
      httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(httpServer.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}

/** Starts one instance: the HTTP server, its push WebSocket and the job runner. */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  address: ListenAddress,
): Promise<RunningServer> {
  await enqueueReindexIfOutdated(dependencies.database);
  await enqueueTimeZoneCorrectionIfOutdated(dependencies.database);
  const pushServer = await startPushServer(dependencies);
  const httpServer = await startHttpServer(app, address, pushServer.handleUpgrade);
  const stopJobRunners = startJobRunners(dependencies, jobs);

  return {
    url: httpServer.url,
    async stopServer() {
      await Promise.all([pushServer.stopServer(), httpServer.stopServer(), stopJobRunners()]);
    },
  };
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}

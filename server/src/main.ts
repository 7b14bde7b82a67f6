import type { Disk } from 'flydrive';

import { createApp } from './app.ts';
import { type Config, readConfig } from './config.ts';
import { connectDatabase, withMaintenanceConnection } from './database/connection.ts';
import { migrateDatabase } from './database/migrator.ts';
import type { Dependencies } from './dependencies.ts';
import { runEntryPoint } from './environment.ts';
import { isSecondFactorSatisfied } from './features/operations/admin/secondFactor/totp.ts';
import { createIdentityVerifiers } from './integrations/identity/identityVerifiers.ts';
import { createSmtpMailer } from './integrations/mailer.ts';
import { createDirectoryStorage, createS3Storage } from './integrations/mediaStorage.ts';
import { createReceiptVerifiers } from './integrations/receipts/receiptConfig.ts';
import { createLogger, redirectConsoleErrors } from './logger.ts';
import { startServer, waitForShutdownSignal } from './server.ts';

/** Shorter than the 30 seconds after which Kubernetes and ECS send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function createMediaStorage(config: Config): Promise<Disk> {
  if ('MEDIA_DIRECTORY' in config) {
    return createDirectoryStorage(config.MEDIA_DIRECTORY);
  }
  return createS3Storage({
    bucket: config.S3_BUCKET,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}

async function createDependencies(config: Config): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);

  return {
    ...connectDatabase(config.DATABASE_URL, logger),
    logger,
    settings: {
      publicUrl: config.PUBLIC_URL,
      trustedProxies: config.TRUSTED_PROXIES,
      operator: { name: config.OPERATOR_NAME, address: config.OPERATOR_ADDRESS, email: config.OPERATOR_EMAIL },
      apps: {
        appStoreUrl: config.APP_STORE_URL,
        googlePlayUrl: config.GOOGLE_PLAY_URL,
        iosAppId: config.IOS_APP_ID,
        androidPackageName: config.ANDROID_PACKAGE_NAME,
        androidFingerprints: config.ANDROID_FINGERPRINTS,
      },
      totpEncryptionKey: config.TOTP_ENCRYPTION_KEY,
    },
    mailer: createSmtpMailer({
      host: config.SMTP_HOST,
      port: config.SMTP_PORT,
      security: config.SMTP_SECURITY,
      user: config.SMTP_USER,
      password: config.SMTP_PASSWORD,
      from: config.MAIL_FROM,
    }),
    mediaStorage: await createMediaStorage(config),
    identityVerifiers: createIdentityVerifiers(config),
    receiptVerifiers: await createReceiptVerifiers(config),
    isSecondFactorSatisfied,
    getCurrentTime: () => new Date(),
  };
}

/** A long job or a frozen database can block the shutdown. Another instance repeats an interrupted job. */
function scheduleForcedExit({ logger }: Dependencies): void {
  setTimeout(() => {
    logger.error(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  const dependencies = await createDependencies(config);
  redirectConsoleErrors(dependencies.logger);
  await withMaintenanceConnection(config.DATABASE_URL, dependencies.logger, migrateDatabase);

  const server = await startServer(createApp(dependencies), dependencies, { host: config.HOST, port: config.PORT });
  dependencies.logger.info({ url: server.url }, 'Server listening');

  await waitForShutdownSignal();
  scheduleForcedExit(dependencies);
  await server.stopServer();
  await dependencies.pool.end();
});

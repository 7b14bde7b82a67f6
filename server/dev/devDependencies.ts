import type { Logger } from 'pino';

import { connectDatabase } from '../src/database/connection.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createSmtpMailer } from '../src/integrations/mailer.ts';
import { createDirectoryStorage } from '../src/integrations/mediaStorage.ts';
import { fakeIdentityVerifiers } from './fakeIdentityVerifiers.ts';
import { fakeReceiptVerifiers } from './fakeReceiptVerifiers.ts';

interface DevDependencyOptions {
  databaseUrl: string;
  mediaDirectory: string;
  smtpPort: number;
  logger: Logger;
}

/** The real database, mailer and storage on local resources, and stand-ins for the services of other companies. */
export function createDevDependencies({
  databaseUrl,
  mediaDirectory,
  smtpPort,
  logger,
}: DevDependencyOptions): Dependencies {
  return {
    ...connectDatabase(databaseUrl, logger),
    logger,
    settings: {
      trustedProxies: [],
      operator: { name: 'Qareeb Development', address: 'Musterstraße 1, 12045 Berlin', email: 'support@example.com' },
      apps: {
        appStoreUrl: 'https://example.com/app-store',
        googlePlayUrl: 'https://example.com/google-play',
        androidPackageName: 'com.qareeb.app',
      },
    },
    mailer: createSmtpMailer({
      host: '127.0.0.1',
      port: smtpPort,
      security: 'none',
      from: 'Qareeb <no-reply@example.com>',
    }),
    mediaStorage: createDirectoryStorage(mediaDirectory),
    identityVerifiers: fakeIdentityVerifiers,
    receiptVerifiers: fakeReceiptVerifiers,
    isSecondFactorSatisfied: () => true,
    getCurrentTime: () => new Date(),
  };
}

import type { Disk } from 'flydrive';
import type { Logger } from 'pino';

import type { DatabaseConnection } from './database/connection.ts';
import type { IdentityVerifiers } from './integrations/identity/identityVerifiers.ts';
import type { Mailer } from './integrations/mailer.ts';
import type { ReceiptVerifiers } from './integrations/receipts/receiptVerifiers.ts';

/** The published phone apps. An absent value turns its feature off. */
interface AppSettings {
  appStoreUrl?: string;
  googlePlayUrl?: string;
  /** `<team id>.<bundle id>`, for universal links. */
  iosAppId?: string;
  androidPackageName: string;
  /** The SHA-256 fingerprints of the signing certificates, for App Links. */
  androidFingerprints?: string[];
}

interface Settings {
  /** The origin of media and share URLs. When it is absent, each request's own origin is used. */
  publicUrl?: string;
  /** Addresses or subnets of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** The legal entity that the terms and privacy pages name. */
  operator: { name: string; address?: string; email: string };
  apps: AppSettings;
  /** 32 bytes. Without it, the administrators' TOTP secrets are stored unencrypted. */
  totpEncryptionKey?: Uint8Array;
}

/** Everything that an entry point hands to the routes and jobs. */
export interface Dependencies extends DatabaseConnection {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  mediaStorage: Disk;
  identityVerifiers: IdentityVerifiers;
  receiptVerifiers: ReceiptVerifiers;
  /** Whether a session may call admin routes. `passedAt` is the time of its last valid TOTP code. */
  isSecondFactorSatisfied: (passedAt: Date | null, now: Date) => boolean;
  getCurrentTime: () => Date;
}

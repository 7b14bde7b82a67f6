import { z } from 'zod';

import { parseEnvironment } from './environment.ts';
import { identityConfigShape } from './integrations/identity/identityVerifiers.ts';
import { receiptConfigShape } from './integrations/receipts/receiptConfig.ts';

export const portSchema = z.coerce.number().int().min(1).max(65_535);

export const databaseConfigSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const commonConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  // No default is safe: behind an unlisted proxy, all clients share one address and its limits.
  TRUSTED_PROXIES: z
    .string('Not set. List the addresses or subnets of the reverse proxies, or set it to "none"')
    .transform(list => (list === 'none' ? [] : list.split(',').map(address => address.trim())))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or a subnet'))),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z.email(),
  SMTP_HOST: z.string(),
  SMTP_PORT: portSchema.default(587),
  SMTP_SECURITY: z.enum(['tls', 'starttls', 'none']).default('starttls'),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  MAIL_FROM: z.string(),
  TOTP_ENCRYPTION_KEY: z
    .string()
    .regex(/^[\da-f]{64}$/i, 'Expected 64 hexadecimal digits')
    .transform(digits => Buffer.from(digits, 'hex'))
    .optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  GOOGLE_PLAY_URL: z.url({ protocol: /^https$/ }).optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'Expected <team id>.<bundle id>')
    .optional(),
  ANDROID_PACKAGE_NAME: z.string().default('com.qareeb.app'),
  ANDROID_FINGERPRINTS: z
    .string()
    .transform(list => list.split(',').map(fingerprint => fingerprint.trim().toUpperCase()))
    .pipe(z.array(z.string().regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'Expected a SHA-256 fingerprint with colons')))
    .optional(),
  ...identityConfigShape,
  ...receiptConfigShape,
});

const directoryConfigSchema = commonConfigSchema.extend({ MEDIA_DIRECTORY: z.string() });

const s3ConfigSchema = commonConfigSchema.extend({
  S3_BUCKET: z.string(),
  S3_REGION: z.string(),
  S3_ENDPOINT: z.url().optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export type Config = z.infer<typeof directoryConfigSchema | typeof s3ConfigSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment<Config>(environment.S3_BUCKET ? s3ConfigSchema : directoryConfigSchema, environment);
}

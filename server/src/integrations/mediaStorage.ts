import path from 'node:path';

import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export interface S3Options {
  bucket: string;
  region: string;
  /** The address of an S3-compatible server. AWS is used when it is absent. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The AWS SDK has no timeout by default. Its three attempts end before the app's 15-second timeout. */
const S3_TIMEOUTS = { connectionTimeout: 3000, requestTimeout: 4000, throwOnRequestTimeout: true };

/** Some S3-compatible servers reject the CRC32 checksum that the AWS SDK sends by default. */
const COMPATIBLE_SERVER_OPTIONS = {
  forcePathStyle: true,
  requestChecksumCalculation: 'WHEN_REQUIRED',
  responseChecksumValidation: 'WHEN_REQUIRED',
} as const;

export function createDirectoryStorage(directory: string): Disk {
  return new Disk(new FSDriver({ location: path.resolve(directory), visibility: 'private' }));
}

export async function createS3Storage({ bucket, region, endpoint, ...credentials }: S3Options): Promise<Disk> {
  // The AWS SDK is large, so a server that stores media in a directory does not load it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket,
      region,
      endpoint,
      credentials,
      ...(endpoint && COMPATIBLE_SERVER_OPTIONS),
      requestHandler: S3_TIMEOUTS,
      visibility: 'private',
      supportsACL: false,
    }),
  );
}

import { analyticsJobs } from './features/analytics/jobs.ts';
import { codeMailJob } from './features/auth/codeMailJob.ts';
import { appleRevocationJob } from './features/auth/identityRemoval.ts';
import { expiredRowPruningJob } from './features/maintenance/expiredRowPruning.ts';
import { mediaDeletionJob } from './features/media/mediaDeletion.ts';
import { mediaPruningJob } from './features/media/mediaPruning.ts';
import { notificationJobs } from './features/notifications/jobs.ts';
import { walletJobs } from './features/wallet/jobs.ts';
import type { Job } from './jobs/job.ts';

export const jobs: Job[] = [
  codeMailJob,
  appleRevocationJob,
  mediaDeletionJob,
  mediaPruningJob,
  expiredRowPruningJob,
  ...walletJobs,
  ...analyticsJobs,
  ...notificationJobs,
];

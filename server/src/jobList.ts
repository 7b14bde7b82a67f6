import { codeMailJob } from './features/auth/codeMailJob.ts';
import { appleRevocationJob } from './features/auth/identityRemoval.ts';
import type { Job } from './jobs/job.ts';

export const jobs: Job[] = [codeMailJob, appleRevocationJob];

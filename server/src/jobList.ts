import { codeMailJob } from './features/auth/codeMailJob.ts';
import type { Job } from './jobs/job.ts';

export const jobs: Job[] = [codeMailJob];

import type { Job } from '../../jobs/job.ts';
import { fanOutJob } from './fanOutJob.ts';
import { pruningJob } from './pruningJob.ts';

export const notificationJobs: Job[] = [fanOutJob, pruningJob];

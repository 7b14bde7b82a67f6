import type { Job } from '../../../jobs/job.ts';
import { fanOutJob } from './fanOutJob.ts';
import { notificationPruningJob } from './pruningJob.ts';

export const notificationJobs: Job[] = [fanOutJob, notificationPruningJob];

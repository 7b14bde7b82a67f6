import type { Job } from '../../../jobs/job.ts';
import { fanOutJob } from './fanOutJob.ts';
import { notificationPruningJob } from './pruningJob.ts';
import { ramadanReminderJob } from './ramadanReminderJob.ts';

export const notificationJobs: Job[] = [fanOutJob, notificationPruningJob, ramadanReminderJob];

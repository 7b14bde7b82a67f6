import { notificationJobs } from './features/content/notifications/jobs.ts';
import { invitationMailJob } from './features/marketplace/staff/invitationMailJob.ts';
import { accountDeletionJob } from './features/operations/accountData/accountDeletion.ts';
import { expiredRowPruningJob } from './features/operations/maintenance/expiredRowPruning.ts';
import { noticeMailJob } from './features/operations/reports/noticeMailJob.ts';
import { storeImportJob } from './features/operations/storeImport/storeImportJob.ts';
import { importUndoJob } from './features/operations/storeImport/undoJob.ts';
import { analyticsJobs } from './features/owner/analytics/jobs.ts';
import { itemImportJob } from './features/owner/itemImport/itemImportJob.ts';
import { timeZoneCorrectionJob } from './features/owner/storeManagement/timeZoneCorrection.ts';
import { walletJobs } from './features/owner/wallet/jobs.ts';
import { codeMailJob } from './features/platform/auth/codeMailJob.ts';
import { appleRevocationJob } from './features/platform/auth/identityRemoval.ts';
import { importPruningJob } from './features/platform/imports/importPruning.ts';
import { mediaDeletionJob } from './features/platform/media/mediaDeletion.ts';
import { mediaPruningJob } from './features/platform/media/mediaPruning.ts';
import { reindexJob } from './features/platform/textSearch/reindexing.ts';
import { termPruningJob } from './features/platform/textSearch/termPruning.ts';
import { storeIndexingJob } from './features/platform/textSearch/textIndex.ts';
import type { Job } from './jobs/job.ts';

export const jobs: Job[] = [
  codeMailJob,
  appleRevocationJob,
  accountDeletionJob,
  mediaDeletionJob,
  mediaPruningJob,
  expiredRowPruningJob,
  reindexJob,
  timeZoneCorrectionJob,
  itemImportJob,
  storeIndexingJob,
  termPruningJob,
  storeImportJob,
  importUndoJob,
  noticeMailJob,
  invitationMailJob,
  importPruningJob,
  ...walletJobs,
  ...analyticsJobs,
  ...notificationJobs,
];

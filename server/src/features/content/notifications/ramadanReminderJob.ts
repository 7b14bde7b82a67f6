import { z } from 'zod';

import { defineJob } from '../../../jobs/job.ts';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { addDays, formatLocalDate } from '../../../localTime.ts';
import { getNextHoliday } from '../../marketplace/stores/holidays.ts';

const REMINDER_LEAD_DAYS = 7;

/** Enqueues the same event on each day of the week before Ramadan, so that an outage only delays the one reminder. */
export const ramadanReminderJob = defineJob({
  name: 'sendRamadanReminders',
  payloadSchema: z.object({}),
  schedule: '0 15 * * *',
  async runJob({ database, getCurrentTime }) {
    const today = formatLocalDate(getCurrentTime(), 'UTC');
    const { startDate, endDate } = getNextHoliday('ramadan', today);
    if (addDays(startDate, -REMINDER_LEAD_DAYS) <= today && today < startDate) {
      await enqueueNotification(database, { type: 'ramadanApproaching', startDate, endDate });
    }
  },
});

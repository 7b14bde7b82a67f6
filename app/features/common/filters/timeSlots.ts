import { addDays } from 'date-fns/addDays';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

const DAY_COUNT = 7;
const SLOT_MINUTES = 30;

interface DaySlots {
  /** 0 is today. */
  dayOffset: number;
  dayStart: string;
  timestamps: string[];
}

/** The half hours after `now` for a week, by day of the phone's time zone. A day with none left is omitted. */
export function listTimeSlots(now: Date): DaySlots[] {
  return Array.from({ length: DAY_COUNT }, (_, dayOffset) => {
    const start = startOfDay(addDays(now, dayOffset));
    const times = eachMinuteOfInterval({ start, end: endOfDay(start) }, { step: SLOT_MINUTES });
    const timestamps = times.filter(time => time > now).map(time => time.toISOString());
    return { dayOffset, dayStart: start.toISOString(), timestamps };
  }).filter(({ timestamps }) => timestamps.length > 0);
}

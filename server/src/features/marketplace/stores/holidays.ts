import { CalendarDate, IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';
import { z } from 'zod';

import { sortByStartDate } from './specialHours.ts';

const CALENDAR = new IslamicUmalquraCalendar();

export const holidaySchema = z
  .object({ name: z.enum(['ramadan', 'eid_al_fitr', 'eid_al_adha']), startDate: z.iso.date(), endDate: z.iso.date() })
  .meta({ id: 'Holiday', description: 'Inclusive Umm al-Qura dates. A local moon sighting can differ by a day.' });

type Holiday = z.infer<typeof holidaySchema>;

/** CalendarDate clamps `lastDay` in a month of 29 days. */
const HIJRI_DATES: Record<Holiday['name'], { month: number; firstDay: number; lastDay: number }> = {
  ramadan: { month: 9, firstDay: 1, lastDay: 30 },
  eid_al_fitr: { month: 10, firstDay: 1, lastDay: 3 },
  eid_al_adha: { month: 12, firstDay: 10, lastDay: 13 },
};

function getHoliday(name: Holiday['name'], hijriYear: number): Holiday {
  const { month, firstDay, lastDay } = HIJRI_DATES[name];
  const formatGregorianDate = (day: number): string => new CalendarDate(CALENDAR, hijriYear, month, day).toString();
  return { name, startDate: formatGregorianDate(firstDay), endDate: formatGregorianDate(lastDay) };
}

/** Returns the first occurrence that ends on `date` or later. */
export function getNextHoliday(name: Holiday['name'], date: string): Holiday {
  const hijriYear = toCalendar(parseDate(date), CALENDAR).year;
  const holiday = getHoliday(name, hijriYear);
  return holiday.endDate >= date ? holiday : getHoliday(name, hijriYear + 1);
}

export function listNextHolidays(date: string): Holiday[] {
  return sortByStartDate(holidaySchema.shape.name.options.map(name => getNextHoliday(name, date)));
}

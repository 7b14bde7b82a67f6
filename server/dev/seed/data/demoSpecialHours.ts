import { getNextHoliday } from '../../../src/features/marketplace/stores/holidays.ts';
import type { SpecialHours } from '../../../src/features/marketplace/stores/specialHours.ts';
import { addDays, formatLocalDate } from '../../../src/localTime.ts';

/** Returns the special hours by store name: those of the current or next Ramadan, and two ranges that show at once. */
export function createDemoSpecialHours(now: Date): Record<string, SpecialHours[]> {
  const today = formatLocalDate(now, 'Europe/Berlin');
  const { startDate, endDate } = getNextHoliday('ramadan', today);
  const ramadan = { startDate, endDate, label: 'ساعات رمضان' };
  const firstEidDay = { startDate: addDays(endDate, 1), endDate: addDays(endDate, 1), label: 'عيد الفطر' };

  return {
    'مطعم بيت الياسمين': [
      { ...ramadan, hours: '16:00-04:30' },
      { ...firstEidDay, hours: null },
    ],
    'حلويات قمر الشام': [
      { ...ramadan, hours: '12:00-01:00' },
      { ...firstEidDay, hours: '07:00-23:00' },
    ],
    'مطبخ ليالي دجلة': [{ ...ramadan, hours: '02:00-05:00,17:00-23:30' }],
    'مطبخ أم سليم': [{ ...ramadan, hours: '13:00-21:00' }],
    'بقالة ملتقى النيلين': [
      { startDate: addDays(today, -3), endDate: addDays(today, 17), label: 'إجازة سنوية', hours: null },
    ],
    'محمصة الشهباء': [
      { startDate: addDays(today, 5), endDate: addDays(today, 6), label: 'جرد المخزون', hours: '14:00-18:00' },
    ],
  };
}

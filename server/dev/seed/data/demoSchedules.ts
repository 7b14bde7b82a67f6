import type { OpeningHours } from '../../../src/features/marketplace/stores/openingHours.ts';

function repeatMondayToFriday(dayHours: string): OpeningHours {
  return { mon: dayHours, tue: dayHours, wed: dayHours, thu: dayHours, fri: dayHours };
}

function repeatEveryDay(dayHours: string): OpeningHours {
  return { ...repeatMondayToFriday(dayHours), sat: dayHours, sun: dayHours };
}

export const schedules = {
  allDay: repeatEveryDay('00:00-24:00'),
  bakery: { ...repeatEveryDay('06:30-19:00'), sun: '08:00-16:00' },
  breakfastToLate: repeatEveryDay('08:00-23:00'),
  clinic: { ...repeatMondayToFriday('08:30-12:30,15:00-18:00'), wed: '08:30-13:00', fri: '08:30-12:00' },
  dailyUntilTen: repeatEveryDay('09:00-22:00'),
  lunchAndDinner: repeatEveryDay('12:00-23:00'),
  lunchThenDinner: repeatEveryDay('12:00-15:00,18:30-23:00'),
  office: repeatMondayToFriday('09:00-18:00'),
  overnight: { ...repeatEveryDay('11:00-02:00'), fri: '14:00-04:00', sat: '11:00-04:00' },
  prayerTimes: repeatEveryDay('05:00-22:30'),
  retail: { ...repeatMondayToFriday('10:00-20:00'), sat: '10:00-20:00' },
  splitShift: { ...repeatMondayToFriday('09:00-13:00,14:30-19:00'), sat: '10:00-18:00' },
  supermarket: { ...repeatMondayToFriday('08:00-20:00'), sat: '08:00-20:00' },
  weekend: { sat: '09:30-17:00', sun: '09:30-14:00' },
  workshop: { ...repeatMondayToFriday('08:00-18:00'), sat: '09:00-14:00' },
} satisfies Record<string, OpeningHours>;

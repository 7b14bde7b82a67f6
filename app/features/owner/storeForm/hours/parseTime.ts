import { normalizeNumericText } from '../normalizeNumericText';

/** The hour is lazy, so that 930 is read as 9:30. */
const TIME_PATTERN = /^(\d{1,2}?)[:.,،٫h]?([0-5]\d)?(am|ص|pm|م)?$/;

function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined || hour > 12) {
    return hour;
  }
  return (hour % 12) + (['pm', 'م'].includes(meridiem) ? 12 : 0);
}

/** Reads `9`, `930`, `9.30`, `٩:٣٠` or `9:30 pm` as HH:MM, up to 24:00. Returns `null` for text that is not a time. */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(normalizeNumericText(text).replace(/\s/g, '').toLowerCase());
  if (!match) {
    return null;
  }
  const [, hour, minute = '00', meridiem] = match;
  const time = `${String(convertTo24Hour(Number(hour), meridiem)).padStart(2, '0')}:${minute}`;
  return time <= '24:00' ? time : null;
}

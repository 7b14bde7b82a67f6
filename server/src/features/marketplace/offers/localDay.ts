import type { LocalDay } from './schemas.ts';
import { formatLocalTime, resolveEnd } from './storeLocalTime.ts';

export function computeLocalDay(now: Date, timeZone: string): LocalDay {
  const date = formatLocalTime(now, timeZone, 'yyyy-MM-dd');
  return { date, endsAt: resolveEnd(date, timeZone) };
}

import { formatLocalDate } from '../../../localTime.ts';
import type { LocalDay } from './schemas.ts';
import { resolveEnd } from './storeLocalTime.ts';

export function computeLocalDay(now: Date, timeZone: string): LocalDay {
  const date = formatLocalDate(now, timeZone);
  return { date, endsAt: resolveEnd(date, timeZone) };
}

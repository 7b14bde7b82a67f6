import { formatCount } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';

export type AnalyticsDay = Schemas['AnalyticsDay'];

/** An average below this keeps one decimal place. */
const MIN_WHOLE_AVERAGE = 10;

export function computeAverageViews(days: AnalyticsDay[]): number {
  const average = days.reduce((total, day) => total + day.views, 0) / days.length;
  if (average < 1) {
    // One decimal place would round one view in 30 days to 0.
    return Number(average.toPrecision(1));
  }
  return Number(average.toFixed(average < MIN_WHOLE_AVERAGE ? 1 : 0));
}

/** The latest day wins a tie. */
export function findPeakDay(days: AnalyticsDay[]): AnalyticsDay {
  return days.reduce((peakDay, day) => (day.views >= peakDay.views ? day : peakDay));
}

/** Returns the average views with and without a promotion, or `null` unless `days` has both kinds and a view. */
export function comparePromotedDays(days: AnalyticsDay[]): { promoted: number; regular: number } | null {
  // Today is incomplete, so it would lower the average of its group.
  const completeDays = days.slice(0, -1);
  const promotedDays = completeDays.filter(day => day.isPromoted);
  const regularDays = completeDays.filter(day => !day.isPromoted);

  if (promotedDays.length === 0 || regularDays.length === 0 || completeDays.every(day => day.views === 0)) {
    return null;
  }
  return { promoted: computeAverageViews(promotedDays), regular: computeAverageViews(regularDays) };
}

/** The unsigned change as a percentage, or as a count where the percentage would be infinite or round to 0. */
export function formatChange(count: number, previousCount: number): string {
  const difference = Math.abs(count - previousCount);
  const percentage = Math.round((100 * difference) / previousCount);
  return previousCount === 0 || percentage === 0 ? formatCount(difference) : `${formatCount(percentage)}%`;
}

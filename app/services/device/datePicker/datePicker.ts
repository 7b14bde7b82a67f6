import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

/** The picker is open for as long as it is mounted. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  value: string;
  minDate?: string;
  /** A language code. Android's dialog follows the phone's language instead. */
  locale: string;
  onChange: (date: string) => void;
  onClose: () => void;
  /** Presents the calendar on iOS, which has no date dialog of its own. */
  renderSheet: (calendar: ReactElement) => ReactElement;
}

/** The day of `date` in the phone's time zone; `toISOString` would give the day in UTC. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

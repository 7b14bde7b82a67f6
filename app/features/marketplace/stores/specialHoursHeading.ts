import type { TFunction } from 'i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import type { IconName } from '../../../ui/Icon';

type HolidayName = Schemas['Holiday']['name'];

export const SPECIAL_HOURS_ICONS = {
  ramadan: 'weather-night',
  eid_al_fitr: 'star-crescent',
  eid_al_adha: 'star-crescent',
  closure: 'calendar-remove-outline',
  other: 'calendar-clock-outline',
} as const satisfies Record<HolidayName | 'closure' | 'other', IconName>;

const HOLIDAY_NAMES: HolidayName[] = ['ramadan', 'eid_al_fitr', 'eid_al_adha'];

/** Recognizes the `label` of a preset in either language. */
export function findHolidayName(t: TFunction, label: string | null | undefined): HolidayName | undefined {
  return HOLIDAY_NAMES.find(name => ['ar', 'en'].some(lng => t(`specialHours.holidays.${name}`, { lng }) === label));
}

/** A `label` that a preset wrote in the owner's language is shown in the reader's. */
export function getSpecialHoursHeading(
  t: TFunction,
  label: string | null | undefined,
  isClosed: boolean,
): { icon: IconName; title: string } {
  const holidayName = findHolidayName(t, label);
  if (holidayName) {
    return { icon: SPECIAL_HOURS_ICONS[holidayName], title: t(`specialHours.holidays.${holidayName}`) };
  }
  return isClosed
    ? { icon: SPECIAL_HOURS_ICONS.closure, title: label || t('specialHours.temporaryClosure') }
    : { icon: SPECIAL_HOURS_ICONS.other, title: label || t('specialHours.title') };
}

import type { Schemas } from '../../../services/api/apiTypes';

export const WEEKDAYS: Schemas['Weekday'][] = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const ALL_DAY_HOURS = '00:00-24:00';

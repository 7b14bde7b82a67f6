import type { ArabicStrings } from '../stringTypes';

export const en = {
  message: 'Too many attempts. Try again in {{duration}}.',
  minute_one: '{{count}} minute',
  minute_other: '{{count}} minutes',
  hour_one: '{{count}} hour',
  hour_other: '{{count}} hours',
};

export const ar: ArabicStrings<typeof en> = {
  message: 'محاولات كثيرة. أعد المحاولة بعد {{duration}}.',
  minute_zero: 'قليل',
  minute_one: 'دقيقة',
  minute_two: 'دقيقتين',
  minute_few: '{{count}} دقائق',
  minute_many: '{{count}} دقيقة',
  minute_other: '{{count}} دقيقة',
  hour_zero: 'قليل',
  hour_one: 'ساعة',
  hour_two: 'ساعتين',
  hour_few: '{{count}} ساعات',
  hour_many: '{{count}} ساعة',
  hour_other: '{{count}} ساعة',
};

import type { ArabicStrings } from '../stringTypes';

export const en = {
  filters: 'Filters',
  activeFilters: 'Filters, {{activeCount}} active',
  openNow: 'Open now',
  hasOffer: 'Has offer',
  clearFilters: 'Clear filters',
  showResults: 'Show results',
  emptyTitle: 'No stores nearby.',
  emptyMessage: 'Widen the radius.',
  emptyFilteredMessage: 'Nothing within {{radiusKm}} km matches your filters.',
  emptyWidestMessage: 'We found nothing within {{radiusKm}} km. Try another city.',
  widenRadius: 'Widen to {{radiusKm}} km',
  changeCity: 'Change city',
};

export const ar: ArabicStrings<typeof en> = {
  filters: 'تصفية النتائج',
  activeFilters: 'تصفية النتائج، الخيارات المفعّلة: {{activeCount}}',
  openNow: 'مفتوح الآن',
  hasOffer: 'لديه عرض',
  clearFilters: 'امسح التصفية',
  showResults: 'اعرض النتائج',
  emptyTitle: 'لا توجد متاجر قريبة',
  emptyMessage: 'وسّع نطاق البحث لترى المزيد.',
  emptyFilteredMessage: 'لم نجد ما يطابق اختياراتك ضمن {{radiusKm}} كم.',
  emptyWidestMessage: 'لم نجد متاجر ضمن {{radiusKm}} كم. جرّب مدينة أخرى.',
  widenRadius: 'وسّع النطاق إلى {{radiusKm}} كم',
  changeCity: 'غيّر المدينة',
};

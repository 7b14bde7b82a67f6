import type { ArabicStrings } from '../stringTypes';

export const en = {
  title: 'Landmarks',
  landmark: 'Landmark',
  pinLabel: '{{name}}, landmark',
  worthVisiting: 'Worth a visit',
  arabicGuide: 'Arabic guide',
  showMap: 'Show landmarks on the map',
  showList: 'Show landmarks as a list',
  readGuide: 'Read guide',
  guide: 'Visitor’s guide',
  location: 'Location',
  openInMaps: 'Open in the maps app',
  nearbyStores: 'Arabic stores nearby',
  emptyTitle: 'No landmarks yet',
  emptyMessage: 'Guides will appear here as they are published. Check back soon.',
};

export const ar: ArabicStrings<typeof en> = {
  title: 'المعالم',
  landmark: 'مَعلم',
  pinLabel: '{{name}}، مَعلم',
  worthVisiting: 'معالم تستحق الزيارة',
  arabicGuide: 'دليل بالعربية',
  showMap: 'اعرض المعالم على الخريطة',
  showList: 'اعرض المعالم في قائمة',
  readGuide: 'اقرأ الدليل',
  guide: 'دليل الزائر',
  location: 'الموقع',
  openInMaps: 'افتح في تطبيق الخرائط',
  nearbyStores: 'متاجر عربية بالجوار',
  emptyTitle: 'لا توجد معالم بعد',
  emptyMessage: 'ستظهر الأدلة هنا فور نشرها. عُد قريبًا.',
};

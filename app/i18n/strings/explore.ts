import type { ArabicStrings } from '../stringTypes';

export const en = {
  title: 'Explore {{city}}',
  changeCity: 'Browse another city',
  sections: { all: 'All', landmarks: 'Landmarks', articles: 'News', videos: 'Videos' },
  emptyTitle: 'Nothing to explore yet',
  emptyMessage: 'Landmark guides, news and videos will appear here. Check back soon.',
};

export const ar: ArabicStrings<typeof en> = {
  title: 'استكشف {{city}}',
  changeCity: 'تصفّح مدينة أخرى',
  sections: { all: 'الكل', landmarks: 'معالم', articles: 'أخبار', videos: 'فيديو' },
  emptyTitle: 'لا جديد هنا بعد',
  emptyMessage: 'ستظهر هنا أدلة المعالم والأخبار ومقاطع الفيديو. عُد قريبًا.',
};

import type { ArabicStrings } from '../stringTypes';

export const en = {
  feedTitle: 'News and videos',
  latestTitle: 'Latest news',
  kinds: { article: 'News', video: 'Video' },
  emptyTitles: { article: 'No news yet', video: 'No videos yet' },
  emptyMessage: 'New stories will appear here. Check back soon.',
  sponsoredBy: 'Sponsored by {{advertiser}}',
  playVideo: 'Play video',
  watchOnYouTube: 'Watch on YouTube',
  videoFailed: 'This video cannot be played here.',
};

export const ar: ArabicStrings<typeof en> = {
  feedTitle: 'أخبار وفيديو',
  latestTitle: 'آخر الأخبار',
  kinds: { article: 'خبر', video: 'فيديو' },
  emptyTitles: { article: 'لا توجد أخبار بعد', video: 'لا توجد مقاطع بعد' },
  emptyMessage: 'سيظهر هنا كل جديد فور نشره. عُد قريبًا.',
  sponsoredBy: 'برعاية {{advertiser}}',
  playVideo: 'شغّل الفيديو',
  watchOnYouTube: 'شاهد على يوتيوب',
  videoFailed: 'تعذّر تشغيل الفيديو هنا.',
};

export const englishOverviewMessages = {
  overview: {
    description: 'What needs your attention, and how Qareeb is growing.',
    waiting: 'Waiting for you',
    firstImport: 'No stores are listed yet',
    nothingWaiting: 'Nothing needs a decision right now.',
    reports: 'Latest open reports',
    stores: 'Newest stores',
    seeAll: 'See all',
  },
  statistics: {
    title: 'The last 30 days',
    description: 'Days are in UTC. Sandbox purchases are left out.',
    members: 'New members',
    stores: 'New stores',
    claims: 'Offers claimed',
    coinsSold: 'Coins sold',
    coinsSpent: 'Coins spent',
  },
};

export const arabicOverviewMessages: typeof englishOverviewMessages = {
  overview: {
    description: 'ما يحتاج إلى انتباهك، وكيف ينمو قريب.',
    waiting: 'بانتظار قرارك',
    firstImport: 'لا متاجر في الدليل بعد',
    nothingWaiting: 'لا شيء ينتظر قرارك الآن.',
    reports: 'أحدث البلاغات المفتوحة',
    stores: 'أحدث المتاجر',
    seeAll: 'عرض الكل',
  },
  statistics: {
    title: 'آخر 30 يومًا',
    description: 'الأيام بالتوقيت العالمي، ولا تُحتسب المشتريات التجريبية.',
    members: 'أعضاء جدد',
    stores: 'متاجر جديدة',
    claims: 'مرات الحصول على العروض',
    coinsSold: 'عملات مبيعة',
    coinsSpent: 'عملات مصروفة',
  },
};

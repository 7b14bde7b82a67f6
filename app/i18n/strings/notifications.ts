import type { ArabicStrings } from '../stringTypes';

export const en = {
  title: 'Notifications',
  bellLabel_one: 'Notifications, {{count}} unread',
  bellLabel_other: 'Notifications, {{count}} unread',
  signInReason: 'Hear first about offers from your favourite stores and replies to your reviews.',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  periods: { today: 'Today', week: 'Last 7 days', earlier: 'Earlier' },
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Reviews and replies will appear here, along with the offers and news that you choose.',
  settingsTitle: 'Notification settings',
  chooseNotifications: 'Choose what you get',
  toggles: {
    offers: 'Offers from favourite stores',
    news: 'News and videos',
    activity: 'Reviews, replies and promotions',
  },
  settingsLoadFailed: 'Your notification settings could not be loaded.',
  permissionRefused: 'Notifications for Qareeb are turned off on this phone.',
};

export const ar: ArabicStrings<typeof en> = {
  title: 'الإشعارات',
  bellLabel_zero: 'الإشعارات',
  bellLabel_one: 'الإشعارات، إشعار واحد غير مقروء',
  bellLabel_two: 'الإشعارات، إشعاران غير مقروءين',
  bellLabel_few: 'الإشعارات، {{count}} إشعارات غير مقروءة',
  bellLabel_many: 'الإشعارات، {{count}} إشعارًا غير مقروء',
  bellLabel_other: 'الإشعارات، {{count}} إشعار غير مقروء',
  signInReason: 'كن أول من يعرف بعروض متاجرك المفضلة والردود على تقييماتك.',
  unread: 'غير مقروء',
  markAllRead: 'تحديد الكل كمقروء',
  periods: { today: 'اليوم', week: 'آخر 7 أيام', earlier: 'الأقدم' },
  emptyTitle: 'لا إشعارات بعد',
  emptyMessage: 'ستظهر هنا التقييمات والردود، وما تختاره من العروض والأخبار.',
  settingsTitle: 'إعدادات الإشعارات',
  chooseNotifications: 'اختر ما يصلك',
  toggles: {
    offers: 'عروض المتاجر المفضلة',
    news: 'الأخبار والفيديو',
    activity: 'التقييمات والردود والترويج',
  },
  settingsLoadFailed: 'تعذّر تحميل إعدادات الإشعارات.',
  permissionRefused: 'إشعارات قريب متوقفة على هذا الهاتف.',
};

import { arabicActivityMessages } from './activityMessages.ts';
import { arabicAdvertisingMessages } from './advertisingMessages.ts';
import { arabicAppealMessages } from './appealMessages.ts';
import { arabicImportMessages } from './arabicImportMessages.ts';
import { arabicStoreMessages } from './arabicStoreMessages.ts';
import { arabicContentMessages } from './contentMessages.ts';
import type { englishMessages } from './englishMessages.ts';
import { arabicErrorMessages } from './errorMessages.ts';
import { arabicMemberMessages } from './memberMessages.ts';
import { arabicModerationMessages } from './moderationMessages.ts';
import { arabicOverviewMessages } from './overviewMessages.ts';
import { arabicReportMessages } from './reportMessages.ts';
import { arabicSignInMessages } from './signInMessages.ts';
import { arabicSuggestionMessages } from './suggestionMessages.ts';

export const arabicMessages: typeof englishMessages = {
  ...arabicImportMessages,
  ...arabicStoreMessages,
  ...arabicSignInMessages,
  ...arabicOverviewMessages,
  ...arabicModerationMessages,
  ...arabicReportMessages,
  ...arabicContentMessages,
  ...arabicActivityMessages,
  ...arabicErrorMessages,
  users: arabicMemberMessages,
  appeals: arabicAppealMessages,
  advertising: arabicAdvertisingMessages,
  suggestions: arabicSuggestionMessages,
  consoleName: 'إدارة قريب',
  brandName: 'قريب',
  brandSuffix: 'الإدارة',
  navigation: {
    overview: 'نظرة عامة',
    moderation: 'الإشراف',
    content: 'المحتوى',
    activity: 'المتابعة',
    signOut: 'خروج',
    signOutWarning: 'هل تريد تسجيل الخروج الآن؟ ستفقد ما لم تحفظه في هذا النموذج.',
  },
  list: {
    all: 'الكل',
    loadMore: 'عرض المزيد',
    emptyQueueTitle: 'لا شيء بانتظار المراجعة',
    emptyQueueMessage: 'ينتظرك هنا كل تقييم أو ردّ فيه رابط أو كلمة مسيئة.',
    noResultsTitle: 'لا توجد نتائج',
    noResultsMessage: 'جرّب كلمات أخرى، أو امسح البحث والتصفية.',
    clearFilters: 'امسح البحث والتصفية',
    errorTitle: 'تعذّر التحميل',
    retry: 'حاول مجددًا',
    openPhoto: 'افتح الصورة',
    visitor: 'زائر',
  },
  notFound: {
    title: 'الصفحة غير موجودة',
    message: 'ربما حُذفت، أو أن الرابط غير صحيح.',
    openOverview: 'انتقل إلى النظرة العامة',
  },
  form: {
    publish: 'انشر',
    schedule: 'جدوِل النشر',
    save: 'احفظ التعديلات',
    saved: 'تم الحفظ',
    deleted: 'تم الحذف',
    deleteTitle: 'هل تريد الحذف نهائيًا؟',
    deleteMessage: 'سيختفي من التطبيق، ولا يمكن التراجع عن ذلك.',
    paragraphsHint: 'اترك سطرًا فارغًا بين الفقرات.',
    startHint: 'بتوقيتك المحلي. اتركه فارغًا للنشر الآن.',
    addImage: 'أضف صورة',
    removeImage: 'احذف الصورة',
    uploading: 'جارٍ الرفع',
    cover: 'الغلاف',
    makeCover: 'اجعلها الغلاف',
    imagesOmitted: 'الحد الأقصى %{maxCount} صور. لم تُضف: %{fileNames}',
    draftRestored: 'استعدنا تعديلاتك غير المحفوظة',
    conflict: 'تغيّر هذا المحتوى أثناء تعديلك له. يعرض النموذج الآن أحدث نسخة ومعها تعديلاتك. راجعه ثم احفظ من جديد.',
  },
};

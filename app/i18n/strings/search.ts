import type { ArabicStrings } from '../stringTypes';

export const en = {
  placeholder: 'Search stores, products, services',
  shortPlaceholder: 'Store, item, service',
  searching: 'Searching…',
  partialMatch: 'No store matches every word. These match only some of them.',
  noResultsTitle: 'No results for “{{searchText}}”',
  spellingHint: 'Check the spelling.',
  recentTitle: 'Recent searches',
  clearRecent: 'Clear all',
  removeRecent: 'Remove “{{searchText}}”',
  categoriesTitle: 'Browse by category',
  voice: {
    title: 'Search by voice',
    disabled: 'Voice search is off',
    deniedMessage: 'Voice search needs permission to use the microphone and speech recognition. You can still type.',
    listening: 'Listening…',
    prompt: 'What are you looking for?',
    examplesTitle: 'Try saying',
    examples: { bread: 'Arabic bread', dentist: 'Dentist', translator: 'Translator' },
    searchNow: 'Search now',
    typeInstead: 'Type instead',
    failures: {
      unavailable: {
        title: 'Voice search is not available',
        message: 'This phone has no speech recognition for English. Type what you are looking for.',
      },
      silence: { title: 'We did not hear anything', message: 'Hold the phone closer and try again.' },
      network: { title: 'Voice search needs the internet', message: 'Check your connection and try again.' },
      error: { title: 'Voice search stopped', message: 'Speech recognition had a problem. Try again, or type.' },
    },
  },
};

export const ar: ArabicStrings<typeof en> = {
  placeholder: 'ابحث عن متجر أو منتج أو خدمة',
  shortPlaceholder: 'متجر أو منتج أو خدمة',
  searching: 'جارٍ البحث…',
  partialMatch: 'لا متجر يطابق كل الكلمات. هذه النتائج تطابق بعضها فقط.',
  noResultsTitle: 'لا نتائج عن «{{searchText}}»',
  spellingHint: 'تحقّق من الكتابة.',
  recentTitle: 'بحثت مؤخرًا',
  clearRecent: 'امسح الكل',
  removeRecent: 'احذف «{{searchText}}»',
  categoriesTitle: 'تصفّح حسب الفئة',
  voice: {
    title: 'البحث بالصوت',
    disabled: 'البحث بالصوت متوقف',
    deniedMessage: 'يحتاج البحث بالصوت إلى إذن الميكروفون والتعرّف على الكلام. ما زال بإمكانك الكتابة.',
    listening: 'نستمع إليك…',
    prompt: 'عمّ تبحث؟',
    examplesTitle: 'جرّب أن تقول',
    examples: { bread: 'خبز عربي', dentist: 'طبيب أسنان', translator: 'مترجم محلّف' },
    searchNow: 'ابحث الآن',
    typeInstead: 'ابحث بالكتابة',
    failures: {
      unavailable: {
        title: 'البحث بالصوت غير متاح',
        message: 'لا يتوفر على هذا الهاتف التعرّف على الكلام بالعربية. اكتب ما تبحث عنه.',
      },
      silence: { title: 'لم نسمع شيئًا', message: 'قرّب الهاتف منك وحاول مرة أخرى.' },
      network: { title: 'البحث بالصوت يحتاج إلى الإنترنت', message: 'تحقق من اتصالك وحاول مرة أخرى.' },
      error: { title: 'توقف البحث بالصوت', message: 'حدث خطأ في التعرّف على الكلام. حاول مرة أخرى أو اكتب.' },
    },
  },
};

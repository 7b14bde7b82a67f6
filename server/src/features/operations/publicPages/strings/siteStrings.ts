export const ENGLISH_SITE_STRINGS = {
  getApp: 'Get the app',
  bannerTitle: 'The Qareeb app',
  bannerMessage: 'Stores and offers near you',
  errorTitle: 'This page did not load',
  errorMessage: 'Please wait a moment, then try again.',
  retry: 'Try again',
  startPage: {
    lead: 'Find the bread, the doctor and the barber that feel like home, wherever you live. Free, and no account is needed.',
    categoriesTitle: 'Everything in your neighbourhood',
    features: {
      search: { title: 'Search in your own words', text: 'Type or speak, in your dialect or in Latin letters.' },
      offer: { title: 'Save with offers', text: 'Claim an offer and show its code at the till.' },
      address: { title: 'Know your city', text: 'A map of what is open now, with guides and local news.' },
    },
    ownerTitle: 'Do you run a store?',
    ownerText:
      'Add it in the app for free, with your hours, products and offers. It gets its own page and a QR poster.',
  },
  poster: {
    title: 'Poster',
    hint: 'Print it on A4, and put it in your window or beside the till.',
    print: 'Print or save as PDF',
    share: 'Share',
  },
};

export const ARABIC_SITE_STRINGS: typeof ENGLISH_SITE_STRINGS = {
  getApp: 'حمّل التطبيق',
  bannerTitle: 'تطبيق قريب',
  bannerMessage: 'متاجر وعروض عربية حولك',
  errorTitle: 'تعذّر تحميل الصفحة',
  errorMessage: 'انتظر قليلًا ثم أعد المحاولة.',
  retry: 'أعد المحاولة',
  startPage: {
    lead: 'اعثر على الخبز والطبيب والحلاق كما عرفتهم في بلدك، أينما سكنت. مجانًا ودون حساب.',
    categoriesTitle: 'كل ما تحتاجه في حيّك',
    features: {
      search: { title: 'ابحث بكلماتك', text: 'اكتب أو تكلّم، بلهجتك أو بحروف لاتينية.' },
      offer: { title: 'وفّر مع العروض', text: 'احصل على العرض وأظهر رمزه عند الدفع.' },
      address: { title: 'اعرف مدينتك', text: 'خريطة بما هو مفتوح الآن، مع أدلّة وأخبار محلية.' },
    },
    ownerTitle: 'هل لديك متجر؟',
    ownerText: 'أضفه في التطبيق مجانًا مع ساعات عملك ومنتجاتك وعروضك، واحصل على صفحة خاصة به وملصق برمز QR.',
  },
  poster: {
    title: 'ملصق',
    hint: 'اطبعه على ورقة A4، وعلّقه على الواجهة أو قرب صندوق الدفع.',
    print: 'اطبع أو احفظ PDF',
    share: 'مشاركة',
  },
};

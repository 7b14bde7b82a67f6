import type { ArabicStrings } from '../stringTypes';

export const en = {
  skip: 'Skip',
  next: 'Next',
  nearby: {
    title: 'A taste of home, close by',
    message:
      'Restaurants, grocers and services that speak your language. Find them on the map and radar, wherever you are.',
    storeName: 'Jasmine House',
  },
  search: {
    title: 'Ask in your own dialect',
    message: 'Type it or say it, in Arabic or in Latin letters. Qareeb knows what you mean.',
    levantineWord: 'ملحمة',
    iraqiWord: 'قصّاب',
    egyptianWord: 'gazzar',
    germanWord: 'Metzgerei',
    query: 'Halal butcher near me',
  },
  offers: {
    title: 'Discounts and free treats',
    message: 'Claim an offer with one tap, then show your code at the store.',
    discount: '{{percent}} off',
    free: 'Free',
    codeHint: 'Show this code at the store',
  },
  owners: {
    title: 'Own a store? List it for free',
    message: 'Put it on the map, post your offers and watch your views grow.',
    visits: 'Views this week',
  },
};

export const ar: ArabicStrings<typeof en> = {
  skip: 'تخطَّ',
  next: 'التالي',
  nearby: {
    title: 'كل ما تشتاق إليه قريب منك',
    message: 'مطاعم وبقالات وخدمات تتحدث لغتك. اعثر عليها حولك بالخريطة والرادار، أينما كنت.',
    storeName: 'مطعم بيت الياسمين',
  },
  search: {
    title: 'اسأل بلهجتك',
    message: 'اكتب ما تريد أو قله بصوتك، بالعربية أو بحروف لاتينية، و«قريب» يفهم قصدك.',
    levantineWord: 'ملحمة',
    iraqiWord: 'قصّاب',
    egyptianWord: 'جزّار',
    germanWord: 'Metzgerei',
    query: 'وين في ملحمة قريبة؟',
  },
  offers: {
    title: 'خصومات وهدايا من جيرانك',
    message: 'احصل على العرض بلمسة واحدة، ثم أظهر رمزك في المتجر.',
    discount: 'خصم {{percent}}',
    free: 'مجانًا',
    codeHint: 'أظهر هذا الرمز في المتجر',
  },
  owners: {
    title: 'لديك متجر؟ أضفه مجانًا',
    message: 'ضع متجرك على الخريطة، وانشر عروضك، وتابع زياراتك يومًا بيوم.',
    visits: 'زيارات هذا الأسبوع',
  },
};

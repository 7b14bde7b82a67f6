import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const healthStores: DemoStore[] = [
  {
    name: 'صيدلية ابن سينا',
    category: 'health',
    description: 'نشرح لك الوصفة والجرعة بالعربية. مفتوحة ليلًا ونهارًا.',
    address: 'Hermannplatz 5, 10967 Berlin',
    lat: 52.4868,
    lng: 13.4243,
    phone: '+493023125805',
    hours: schedules.allDay,
    pictures: [pictures.pharmacy],
    items: [
      { title: 'قياس الضغط والسكر', price: 3, currency: 'EUR', picture: pictures.familyDoctor },
      { title: 'ميزان حرارة رقمي', price: 7.95, currency: 'EUR', picture: pictures.pharmacy },
    ],
  },
  {
    name: 'عيادة د. رنا الحكيم للأسنان',
    category: 'health',
    description: 'طبيبة أسنان للكبار والأطفال، تتحدث العربية والألمانية. نقبل كل صناديق التأمين.',
    address: 'Kochstraße 22, 10969 Berlin',
    lat: 52.5066,
    lng: 13.3895,
    phone: '+493023125822',
    hours: schedules.clinic,
    pictures: [pictures.dentalClinic],
    items: [
      { title: 'تنظيف أسنان', price: 85, currency: 'EUR', picture: pictures.dentalClinic },
      { title: 'تبييض أسنان', description: 'جلسة واحدة مدتها ساعة ونصف.', price: 260, currency: 'EUR' },
    ],
  },
  {
    name: 'نظارات زرقاء اليمامة',
    category: 'health',
    description: 'فحص نظر ونظارات طبية وشمسية وعدسات لاصقة.',
    address: 'Schloßstraße 96, 12163 Berlin',
    lat: 52.4588,
    lng: 13.3233,
    phone: '+493023125896',
    hours: schedules.retail,
    pictures: [pictures.optician],
    items: [
      { title: 'نظارة طبية كاملة', price: 89, currency: 'EUR', picture: pictures.optician },
      { title: 'فحص نظر لرخصة القيادة', price: 7, currency: 'EUR' },
    ],
  },
  {
    name: 'عيادة د. مازن العاني',
    category: 'health',
    description: 'طبيب أسرة يتحدث العربية والكردية والألمانية. المواعيد بالهاتف.',
    address: 'Schwanthalerstraße 91, 80336 München',
    lat: 48.1375,
    lng: 11.5512,
    phone: '+498999998391',
    hours: schedules.clinic,
    pictures: [pictures.familyDoctor],
    items: [
      { title: 'فحص طبي شامل', price: 120, currency: 'EUR', picture: pictures.familyDoctor },
      { title: 'لقاحات الحج والعمرة', price: 65, currency: 'EUR', picture: pictures.pharmacy },
    ],
  },
];

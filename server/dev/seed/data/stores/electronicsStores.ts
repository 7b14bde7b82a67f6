import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const electronicsStores: DemoStore[] = [
  {
    name: 'موبايلات ألو',
    category: 'electronics',
    description: 'تصليح هواتف وأنت تنتظر، وأجهزة مستعملة بكفالة، وشرائح للاتصال بالبلد.',
    address: 'Wrangelstraße 47, 10997 Berlin',
    lat: 52.4993,
    lng: 13.4402,
    phone: '+493023125647',
    hours: schedules.retail,
    pictures: [pictures.phoneShop],
    items: [
      { title: 'تبديل شاشة', price: 79, currency: 'EUR', picture: pictures.phoneRepair },
      { title: 'تبديل بطارية', price: 39, currency: 'EUR', picture: pictures.phoneShop },
      { title: 'نقل البيانات إلى هاتف جديد', price: 15, currency: 'EUR', picture: pictures.computerRepair },
    ],
  },
  {
    name: 'الفضاء للستلايت والكمبيوتر',
    category: 'electronics',
    description: 'تركيب صحون وضبط القنوات العربية، وصيانة لابتوبات.',
    address: 'Bahnhofstraße 24, 12555 Berlin',
    lat: 52.4562,
    lng: 13.5775,
    phone: '+493023125624',
    hours: schedules.splitShift,
    pictures: [pictures.satelliteTv],
    items: [
      { title: 'تركيب صحن مع رسيفر', price: 140, currency: 'EUR', picture: pictures.satelliteTv },
      { title: 'لوحة مفاتيح عربية للابتوب', price: 45, currency: 'EUR', picture: pictures.computerRepair },
    ],
  },
  {
    name: 'Sinbad Tech',
    category: 'electronics',
    description: 'Laptop and phone repairs, usually the same day. تصليح لابتوبات وهواتف.',
    address: '142 Kilburn High Road, London NW6 4JD',
    lat: 51.5397,
    lng: -0.1952,
    phone: '+442079460542',
    hours: schedules.retail,
    pictures: [pictures.computerRepair],
    items: [
      { title: 'Laptop service', price: 45, currency: 'GBP', picture: pictures.computerRepair },
      { title: 'تبديل شاشة هاتف', price: 65, currency: 'GBP', picture: pictures.phoneRepair },
    ],
  },
];

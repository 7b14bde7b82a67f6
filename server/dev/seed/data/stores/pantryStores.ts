import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

/** Grocers within walking distance of each other, so that a product search has prices to compare. */
export const pantryStores: DemoStore[] = [
  {
    name: 'بقالة السنابل',
    category: 'grocery',
    description: 'حبوب وبقوليات وبهارات، بالمفرّق وبالجملة.',
    address: 'Sonnenallee 104, 12045 Berlin',
    lat: 52.4826,
    lng: 13.4392,
    phone: '+493023125471',
    whatsapp: '+491713920061',
    hours: schedules.supermarket,
    pictures: [pictures.pantry],
    items: [],
    groceryShare: 0.9,
  },
  {
    name: 'سوق الرمّانة',
    category: 'grocery',
    description: 'سوبرماركت الحيّ: مونة وألبان وخضار تصل كل صباح.',
    address: 'Hermannstraße 52, 12049 Berlin',
    lat: 52.4772,
    lng: 13.4262,
    phone: '+493023125472',
    whatsapp: '+491713920062',
    hours: schedules.dailyUntilTen,
    pictures: [pictures.freshFruit],
    items: [{ title: 'بندورة بلدية', section: 'خضار', price: 2.49, priceUnit: 'kg', currency: 'EUR' }],
    groceryShare: 0.8,
  },
  {
    name: 'مونة الضيعة',
    category: 'grocery',
    description: 'مونة بلدية من مزارع صغيرة في بلاد الشام.',
    address: 'Reichenberger Straße 71, 10999 Berlin',
    lat: 52.4945,
    lng: 13.4331,
    phone: '+493023125473',
    whatsapp: '+491713920063',
    hours: schedules.retail,
    pictures: [pictures.pickles],
    items: [{ title: 'سلّة مونة للهدايا', price: 0, priceKind: 'on_request', currency: 'EUR' }],
    groceryShare: 0.6,
  },
];

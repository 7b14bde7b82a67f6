import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const groceryStores: DemoStore[] = [
  {
    name: 'محمصة الشهباء',
    category: 'grocery',
    description: 'بنّ يُطحن عند الطلب، ومكسّرات وبزر نحمّصها كل صباح.',
    address: 'Karl-Marx-Straße 118, 12043 Berlin',
    lat: 52.4785,
    lng: 13.4381,
    phone: '+493023125418',
    hours: schedules.retail,
    pictures: [pictures.roastedNuts],
    items: [
      { title: 'نصف كيلو بنّ بالهيل', price: 9.5, currency: 'EUR', picture: pictures.arabicCoffee },
      { title: 'كيلو مكسّرات مشكّلة', price: 19.9, currency: 'EUR', picture: pictures.roastedNuts },
      { title: 'زعتر حلبي', price: 4.5, currency: 'EUR', picture: pictures.spices },
    ],
  },
  {
    name: 'بقالة ملتقى النيلين',
    category: 'grocery',
    description: 'منتجات سودانية ومصرية: كركديه، ويكة، دكوة وفول. حبابكم عشرة.',
    address: 'Müllerstraße 134, 13349 Berlin',
    lat: 52.5507,
    lng: 13.3515,
    phone: '+493023125434',
    hours: schedules.supermarket,
    pictures: [pictures.spices],
    items: [
      { title: 'كركديه مجفّف', price: 3.9, currency: 'EUR', picture: pictures.spices },
      { title: 'دكوة فول سوداني', price: 4.9, currency: 'EUR', picture: pictures.roastedNuts },
      { title: 'جبنة مضفّرة', price: 6.5, currency: 'EUR', picture: pictures.dairy },
    ],
  },
  {
    name: 'سوبرماركت خيرات الفرات',
    category: 'grocery',
    description: 'كل لوازم المطبخ العربي تحت سقف واحد، مع موقف سيارات مجاني.',
    address: 'Marzahner Promenade 29, 12679 Berlin',
    lat: 52.5448,
    lng: 13.5508,
    phone: '+493023125429',
    hours: schedules.supermarket,
    pictures: [pictures.freshFruit],
    groceryShare: 0.5,
    items: [
      { title: 'خمسة كيلو رز بسمتي', price: 13.9, currency: 'EUR', picture: pictures.riceDish },
      { title: 'ورق عنب', price: 4.29, currency: 'EUR', picture: pictures.pickles },
      { title: 'صندوق مانجو مصري', price: 14.5, currency: 'EUR', picture: pictures.freshFruit },
    ],
  },
  {
    name: 'Al Baraka Markt',
    category: 'grocery',
    description: 'بقالة البركة: مواد غذائية عربية وخضار طازجة. Arabische Lebensmittel.',
    address: 'Goethestraße 21, 80336 München',
    lat: 48.1359,
    lng: 11.5591,
    phone: '+498999998221',
    hours: schedules.supermarket,
    pictures: [pictures.pantry],
    items: [
      { title: 'لبنة بلدية', price: 3.79, currency: 'EUR', picture: pictures.dairy },
      { title: 'طحينة', price: 5.49, currency: 'EUR', picture: pictures.pickles },
      { title: 'تمر سكّري', price: 8.9, currency: 'EUR', picture: pictures.dates },
    ],
  },
];

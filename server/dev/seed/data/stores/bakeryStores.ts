import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const bakeryStores: DemoStore[] = [
  {
    name: 'فرن الضيعة',
    category: 'bakery_sweets',
    description: 'مناقيش وفطاير من فرن الحجر، بزعتر بلدي من جنوب لبنان.',
    address: 'Donaustraße 102, 12043 Berlin',
    lat: 52.4826,
    lng: 13.4335,
    phone: '+493023125302',
    hours: schedules.bakery,
    pictures: [pictures.manakish, pictures.freshBread, pictures.dairy],
    items: [
      { title: 'منقوشة زعتر', price: 2, currency: 'EUR', picture: pictures.manakish },
      { title: 'منقوشة جبنة عكاوي', price: 3, currency: 'EUR', picture: pictures.dairy },
      { title: 'كعك بالسمسم', price: 1.8, currency: 'EUR', picture: pictures.freshBread },
    ],
  },
  {
    name: 'كنافة جبل النار',
    category: 'bakery_sweets',
    description: 'كنافة نابلسية خشنة وناعمة، تخرج ساخنة من السدر كل نصف ساعة.',
    address: 'Oranienstraße 172, 10999 Berlin',
    lat: 52.5013,
    lng: 13.4188,
    phone: '+493023125372',
    hours: schedules.dailyUntilTen,
    pictures: [pictures.kunafa],
    items: [
      { title: 'صحن كنافة نابلسية', price: 5, currency: 'EUR', picture: pictures.kunafa },
      {
        title: 'سدر كنافة للمناسبات',
        description: 'يكفي 20 شخصًا.',
        price: 55,
        currency: 'EUR',
        picture: pictures.damasceneSweets,
      },
      { title: 'هريسة باللوز', price: 3, currency: 'EUR', picture: pictures.maamoul },
    ],
  },
  {
    name: 'أفران صمّون الكرّادة',
    category: 'bakery_sweets',
    description: 'صمّون حجري وخبز تنّور طوال اليوم، وكاهي وقيمر صباح العطلة.',
    address: 'Pichelsdorfer Straße 71, 13595 Berlin',
    lat: 52.5222,
    lng: 13.1985,
    phone: '+493023125371',
    hours: schedules.bakery,
    pictures: [pictures.freshBread],
    items: [
      { title: 'خمس صمّونات', price: 2.5, currency: 'EUR', picture: pictures.freshBread },
      { title: 'كاهي وقيمر', price: 6, currency: 'EUR', picture: pictures.kunafa },
      { title: 'كيلو كليجة بالتمر', price: 15, currency: 'EUR', picture: pictures.maamoul },
    ],
  },
  {
    name: 'Pâtisserie El Bahdja',
    category: 'bakery_sweets',
    description: 'حلويات جزائرية باللوز والعسل: مقروط، دزيريات وقلب اللوز. Commandes pour mariages.',
    address: '19 rue de la Goutte d’Or, 75018 Paris',
    lat: 48.8851,
    lng: 2.3541,
    phone: '+33199001819',
    hours: schedules.bakery,
    pictures: [pictures.almondPastries],
    items: [
      { title: 'مقروط بالعسل', price: 1.8, currency: 'EUR', picture: pictures.maamoul },
      { title: 'قلب اللوز', price: 2.5, currency: 'EUR', picture: pictures.almondPastries },
      { title: 'علبة حلويات مشكّلة', price: 22, currency: 'EUR', picture: pictures.giftBoxes },
    ],
  },
];

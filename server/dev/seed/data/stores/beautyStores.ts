import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const beautyStores: DemoStore[] = [
  {
    name: 'صالون البرنس للحلاقة',
    category: 'beauty',
    description: 'حلاقة رجالية وتحديد لحية بالموس والخيط، من دون موعد.',
    address: 'Pannierstraße 12, 12047 Berlin',
    lat: 52.4881,
    lng: 13.4322,
    phone: '+493023125712',
    hours: schedules.retail,
    pictures: [pictures.barberShop],
    items: [
      { title: 'قصّ شعر', price: 15, currency: 'EUR', picture: pictures.barberShop },
      { title: 'تحديد لحية بالمنشفة الساخنة', price: 10, currency: 'EUR', picture: pictures.beardCare },
      { title: 'قصّ شعر للأطفال', price: 11, currency: 'EUR', picture: pictures.hairStyling },
    ],
  },
  {
    name: 'صالون ست الحسن',
    category: 'beauty',
    description: 'صالون للسيدات فقط، بقسم مغلق للمحجّبات. تسريحات ومكياج عرائس ونقش حنّاء.',
    address: 'Tempelhofer Damm 152, 12099 Berlin',
    lat: 52.4643,
    lng: 13.3852,
    phone: '+493023125752',
    hours: schedules.retail,
    pictures: [pictures.beautySalon, pictures.hairStyling, pictures.hammam],
    items: [
      { title: 'قصّ وسيشوار', price: 35, currency: 'EUR', picture: pictures.hairStyling },
      { title: 'مكياج عروس', price: 180, currency: 'EUR', picture: pictures.beautySalon },
      { title: 'تنظيف بشرة', price: 45, currency: 'EUR', picture: pictures.hammam },
    ],
  },
  {
    name: 'عطور دهن العود',
    category: 'beauty',
    description: 'عود ومسك وبخور، وخلطات نركّبها على ذوقك.',
    address: 'Karl-Marx-Allee 88, 10243 Berlin',
    lat: 52.5172,
    lng: 13.4385,
    phone: '+493023125788',
    hours: schedules.retail,
    pictures: [pictures.perfumes],
    items: [
      { title: 'تولة مسك أبيض', price: 18, currency: 'EUR', picture: pictures.perfumes },
      { title: 'صابون غار حلبي', price: 4.5, currency: 'EUR', picture: pictures.hammam },
      { title: 'طقم بخور للهدايا', price: 39, currency: 'EUR', picture: pictures.giftBoxes },
    ],
  },
  {
    name: 'Hammam Yasmina',
    category: 'beauty',
    description: 'حمّام تونسي تقليدي للنساء، بالطفل والصابون الأخضر. Sur rendez-vous.',
    address: '14 rue Monge, 75005 Paris',
    lat: 48.8477,
    lng: 2.3507,
    phone: '+33199001514',
    hours: schedules.dailyUntilTen,
    pictures: [pictures.hammam],
    items: [
      { title: 'حمّام مع تقشير', price: 45, currency: 'EUR', picture: pictures.hammam },
      { title: 'تدليك بزيت الأرغان', price: 55, currency: 'EUR', picture: pictures.perfumes },
    ],
  },
];

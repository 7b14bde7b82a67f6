import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const butcherStores: DemoStore[] = [
  {
    name: 'ملحمة الأمانة',
    category: 'butcher',
    specialty: 'لحم غنم وعجل',
    halal: 'all',
    attributes: ['delivery', 'card_payment'],
    description: 'لحم غنم وعجل حلال يصل كل صباح، نقطّعه ونفرمه أمامك.',
    address: 'Sonnenallee 139, 12059 Berlin',
    lat: 52.4803,
    lng: 13.4445,
    phone: '+493023125539',
    hours: schedules.supermarket,
    pictures: [pictures.butcherCounter, pictures.lambCuts, pictures.grillMeat],
    items: [
      { title: 'كيلو لحم غنم بالعظم', price: 16.9, currency: 'EUR', picture: pictures.lambCuts },
      { title: 'كيلو كفتة متبّلة', price: 13.5, currency: 'EUR', picture: pictures.grillMeat },
      { title: 'دجاجة كاملة', price: 6.9, currency: 'EUR', picture: pictures.freshChicken },
    ],
  },
  {
    name: 'Metzgerei Al Nour',
    category: 'butcher',
    specialty: 'لحوم وسجق',
    halal: 'all',
    attributes: ['card_payment'],
    description: 'ملحمة النور: لحوم حلال وسجق ومقانق من صنعنا. Halal-Fleisch, täglich frisch.',
    address: 'Baumschulenstraße 14, 12437 Berlin',
    lat: 52.4662,
    lng: 13.4868,
    phone: '+493023125514',
    hours: schedules.supermarket,
    pictures: [pictures.lambCuts],
    items: [
      { title: 'كيلو ريش غنم', price: 22.9, currency: 'EUR', picture: pictures.lambCuts },
      { title: 'كيلو سجق بقري', price: 14.9, currency: 'EUR', picture: pictures.grillMeat },
      { title: 'كيلو لحم عجل للكبّة', price: 17.5, currency: 'EUR', picture: pictures.butcherCounter },
    ],
  },
  {
    name: 'Boucherie de l’Atlas',
    category: 'butcher',
    halal: 'all',
    attributes: ['arabic_spoken'],
    description: 'جزارة الأطلس: لحم غنمي وبقري حلال، ومرقاز الدار كل يوم.',
    address: '46 rue d’Aubervilliers, 75019 Paris',
    lat: 48.8876,
    lng: 2.3681,
    phone: '+33199001946',
    hours: schedules.splitShift,
    pictures: [pictures.grillMeat],
    items: [
      { title: 'كيلو مرقاز', price: 13.9, currency: 'EUR', picture: pictures.grillMeat },
      { title: 'دجاج محمّر', price: 8.5, currency: 'EUR', picture: pictures.charcoalChicken },
    ],
  },
];

import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const legalStores: DemoStore[] = [
  {
    name: 'مكتب الجسر للترجمة',
    category: 'legal_translation',
    specialty: 'مترجم محلّف',
    attributes: ['arabic_spoken'],
    description: 'مترجم محلّف للعربية والألمانية. ترجمات مصدّقة تقبلها المحاكم والدوائر الرسمية.',
    address: 'Urbanstraße 71, 10967 Berlin',
    lat: 52.4903,
    lng: 13.4168,
    phone: '+493023125171',
    hours: schedules.office,
    pictures: [pictures.translation],
    items: [
      {
        title: 'ترجمة شهادة ميلاد',
        description: 'جاهزة خلال يومي عمل.',
        price: 35,
        currency: 'EUR',
        picture: pictures.translation,
      },
      { title: 'ترجمة عقد زواج', price: 50, currency: 'EUR', picture: pictures.paperwork },
      { title: 'ساعة ترجمة فورية', price: 70, currency: 'EUR' },
    ],
  },
  {
    name: 'المحامية هالة منصور',
    category: 'legal_translation',
    specialty: 'محامية إقامة وهجرة',
    attributes: ['arabic_spoken', 'female_staff'],
    description: 'قضايا الإقامة ولمّ الشمل والتجنيس وقانون العمل، باستشارة بلغتك.',
    address: 'Friedrichstraße 121, 10117 Berlin',
    lat: 52.5258,
    lng: 13.3872,
    phone: '+493023125121',
    hours: schedules.office,
    pictures: [pictures.lawOffice],
    items: [
      { title: 'استشارة أولى', price: 90, currency: 'EUR', picture: pictures.lawOffice },
      { title: 'مراجعة ملف التجنيس', price: 190, currency: 'EUR', picture: pictures.paperwork },
    ],
  },
  {
    name: 'Mizan Legal & Translation',
    category: 'legal_translation',
    description: 'Certified Arabic translation and help with official forms. ترجمة معتمدة وتعبئة معاملات.',
    address: '203 Uxbridge Road, London W12 9DH',
    lat: 51.5066,
    lng: -0.2352,
    phone: '+442079460303',
    hours: schedules.office,
    pictures: [pictures.paperwork],
    items: [
      { title: 'ترجمة معتمدة للصفحة', price: 30, currency: 'GBP', picture: pictures.translation },
      { title: 'تصديق وكالة', price: 85, currency: 'GBP', picture: pictures.lawOffice },
    ],
  },
];

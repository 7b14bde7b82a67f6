import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const clothingStores: DemoStore[] = [
  {
    name: 'أزياء لمسة حرير',
    category: 'clothing',
    description: 'عبايات وفساتين سهرة وحجابات بكل الألوان، مع غرفة قياس خاصة.',
    address: 'Karl-Marx-Straße 58, 12043 Berlin',
    lat: 52.4832,
    lng: 13.4308,
    phone: '+493023125658',
    hours: schedules.retail,
    pictures: [pictures.eveningWear, pictures.scarves, pictures.coats],
    items: [
      { title: 'عباية مطرّزة', price: 69, currency: 'EUR', picture: pictures.coats },
      { title: 'شال شيفون', price: 9.9, currency: 'EUR', picture: pictures.scarves },
      { title: 'فستان سهرة', price: 149, currency: 'EUR', picture: pictures.eveningWear },
    ],
  },
  {
    name: 'خياطة أبو سليم',
    category: 'clothing',
    specialty: 'خيّاط',
    attributes: ['arabic_spoken'],
    description: 'تقصير وتضييق وتفصيل بدلات، بخبرة ثلاثين سنة. التعديلات البسيطة في اليوم نفسه.',
    address: 'Hermannstraße 158, 12051 Berlin',
    lat: 52.4678,
    lng: 13.4312,
    hours: schedules.splitShift,
    pictures: [pictures.tailoring],
    items: [
      { title: 'تقصير بنطال', price: 9, currency: 'EUR', picture: pictures.tailoring },
      { title: 'تفصيل بدلة رجالية', price: 320, currency: 'EUR', picture: pictures.coats },
    ],
  },
  {
    name: 'Caftan Lalla Zineb',
    category: 'clothing',
    description: 'قفاطين وتكاشط مغربية بخياطة المعلّم، للبيع وللكراء.',
    address: '63 boulevard Barbès, 75018 Paris',
    lat: 48.8897,
    lng: 2.3494,
    phone: '+33199001863',
    hours: schedules.retail,
    pictures: [pictures.coats],
    items: [
      { title: 'قفطان بالسفيفة', price: 180, currency: 'EUR', picture: pictures.eveningWear },
      { title: 'جلّابة صوف', price: 75, currency: 'EUR', picture: pictures.coats },
    ],
  },
];

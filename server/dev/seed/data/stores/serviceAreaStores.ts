import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const serviceAreaStores: DemoStore[] = [
  {
    name: 'مطبخ أم سليم',
    category: 'restaurant',
    specialty: 'طبخ حلبي وولائم',
    halal: 'all',
    attributes: ['arabic_spoken', 'delivery'],
    description: 'أكل بيتي من مطبخي إلى بابك: كبّة ويبرق ومحاشي. الطلب قبل يوم.',
    address: '',
    lat: 52.48,
    lng: 13.42,
    serviceRadiusKm: 15,
    phone: '+491713920012',
    whatsapp: '+491713920012',
    website: 'example.com/om-salim',
    hours: schedules.dailyUntilTen,
    pictures: [pictures.couscous, pictures.stuffedVegetables],
    items: [
      { title: 'كبّة مقلية، 20 حبة', price: 24, currency: 'EUR', picture: pictures.falafelPlate },
      { title: 'طنجرة يبرق ومحاشي', price: 38, currency: 'EUR', picture: pictures.stuffedVegetables },
      { title: 'وليمة للمناسبات', price: 18, priceKind: 'from', priceUnit: 'person', currency: 'EUR' },
    ],
  },
  {
    name: 'أبو يزن للسباكة والتدفئة',
    category: 'home_services',
    specialty: 'سبّاك',
    attributes: ['arabic_spoken', 'card_payment'],
    description: 'تسليك مجاري وتصليح تسريبات وصيانة سخّانات. أصل إليك في اليوم نفسه.',
    address: '',
    lat: 52.54,
    lng: 13.2,
    serviceRadiusKm: 30,
    phone: '+491713920034',
    whatsapp: '+491713920034',
    hours: schedules.workshop,
    pictures: [pictures.plumber],
    items: [
      { title: 'تسليك مغسلة أو بالوعة', price: 70, priceKind: 'from', currency: 'EUR', picture: pictures.plumber },
      { title: 'صيانة سخّان', price: 55, priceUnit: 'hour', currency: 'EUR' },
      { title: 'تجديد حمّام كامل', price: 0, priceKind: 'on_request', currency: 'EUR' },
    ],
  },
];

import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const communityStores: DemoStore[] = [
  {
    name: 'مسجد السكينة',
    category: 'community',
    specialty: 'مسجد',
    attributes: ['arabic_spoken', 'prayer_space', 'wheelchair_access'],
    description: 'خطبة الجمعة بالعربية والألمانية، ومصلّى للنساء، وإفطار جماعي في رمضان.',
    address: 'Flughafenstraße 70, 12049 Berlin',
    lat: 52.4806,
    lng: 13.4226,
    phone: '+493023125970',
    website: 'example.com/sakina',
    hours: schedules.prayerTimes,
    pictures: [pictures.mosque],
    items: [{ title: 'دروس عربية للأطفال، شهريًا', price: 15, currency: 'EUR', picture: pictures.arabicSchool }],
  },
];

import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const householdStores: DemoStore[] = [
  {
    name: 'أبو علي للكهرباء والصحية',
    category: 'home_services',
    description: 'كهربائي وسبّاك للطوارئ على مدار الساعة في كل أحياء برلين.',
    address: 'Heinrich-Heine-Straße 30, 10179 Berlin',
    lat: 52.5075,
    lng: 13.4135,
    phone: '+493023125730',
    hours: schedules.allDay,
    pictures: [pictures.electrician],
    items: [
      { title: 'كشف وتصليح عطل', price: 60, currency: 'EUR', picture: pictures.electrician },
      { title: 'توصيل فرن أو غسالة', price: 55, currency: 'EUR', picture: pictures.furniture },
    ],
  },
  {
    name: 'نقليات النشامى',
    category: 'home_services',
    description: 'نقل أثاث مع الفكّ والتركيب، ودهان الشقة قبل تسليمها.',
    address: 'Mariendorfer Damm 187, 12107 Berlin',
    lat: 52.4318,
    lng: 13.3905,
    phone: '+493023125787',
    hours: schedules.workshop,
    pictures: [pictures.movers],
    items: [
      { title: 'نقل شقة من غرفتين', price: 390, currency: 'EUR', picture: pictures.movers },
      { title: 'تركيب مطبخ', price: 250, currency: 'EUR', picture: pictures.furniture },
      { title: 'دهان غرفة', price: 160, currency: 'EUR', picture: pictures.renovation },
    ],
  },
  {
    name: 'Rénov’ Carthage',
    category: 'home_services',
    description: 'دهان وجبس وتبليط في باريس وضواحيها. المعاينة مجانية.',
    address: '88 avenue de Clichy, 75017 Paris',
    lat: 48.8893,
    lng: 2.3238,
    phone: '+33199001788',
    hours: schedules.workshop,
    pictures: [pictures.renovation],
    items: [
      { title: 'دهان المتر المربع', price: 22, currency: 'EUR', picture: pictures.renovation },
      { title: 'تركيب أثاث', price: 70, currency: 'EUR', picture: pictures.furniture },
    ],
  },
  {
    name: 'مجوهرات اللؤلؤة',
    category: 'other',
    description: 'ذهب عيار 21 وأطقم عرائس، وقلائد بالاسم بالخط العربي.',
    address: 'Kottbusser Straße 9, 10999 Berlin',
    lat: 52.4975,
    lng: 13.4192,
    phone: '+493023125909',
    hours: schedules.retail,
    pictures: [pictures.jewellery],
    items: [
      { title: 'قلادة فضة بالاسم', price: 49, currency: 'EUR', picture: pictures.jewellery },
      { title: 'تلميع وتصليح خاتم', price: 20, currency: 'EUR' },
    ],
  },
  {
    name: 'زهور الجوري',
    category: 'other',
    description: 'باقات ورد وتنسيق أعراس وخطوبات، وضيافة للمواليد.',
    address: 'Breite Straße 18, 13187 Berlin',
    lat: 52.5708,
    lng: 13.4085,
    phone: '+493023125918',
    hours: schedules.retail,
    pictures: [pictures.flowers],
    items: [
      { title: 'باقة ورد جوري', price: 29, currency: 'EUR', picture: pictures.flowers },
      { title: 'صينية ضيافة مولود', price: 45, currency: 'EUR', picture: pictures.giftBoxes },
    ],
  },
];

import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const educationStores: DemoStore[] = [
  {
    name: 'مدرسة الضاد',
    category: 'education',
    description: 'لغة عربية للأطفال من 5 إلى 14 سنة في عطلة الأسبوع، في صفوف صغيرة.',
    address: 'Britzer Damm 51, 12347 Berlin',
    lat: 52.4551,
    lng: 13.4368,
    phone: '+493023125251',
    hours: schedules.weekend,
    pictures: [pictures.arabicSchool],
    items: [
      { title: 'اشتراك شهري للطفل', price: 40, currency: 'EUR', picture: pictures.arabicSchool },
      { title: 'ورشة خط عربي', price: 18, currency: 'EUR', picture: pictures.translation },
    ],
  },
  {
    name: 'معهد خطوة للغات',
    category: 'education',
    description: 'دورات ألمانية من A1 إلى C1 بشرح عربي، ودروس تقوية لطلاب المدارس.',
    address: 'Greifswalder Straße 208, 10405 Berlin',
    lat: 52.5338,
    lng: 13.4285,
    phone: '+493023125208',
    hours: schedules.office,
    pictures: [pictures.languageCourse],
    items: [
      {
        title: 'دورة ألمانية B1',
        description: 'ثمانية أسابيع، أربعة أيام في الأسبوع.',
        price: 290,
        currency: 'EUR',
        picture: pictures.languageCourse,
      },
      { title: 'درس تقوية رياضيات', price: 22, currency: 'EUR', picture: pictures.tutoring },
    ],
  },
  {
    name: 'بيت المقام للموسيقى',
    category: 'education',
    description: 'دروس عود وقانون وكمان وإيقاع شرقي لكل الأعمار.',
    address: 'Boxhagener Straße 34, 10245 Berlin',
    lat: 52.5113,
    lng: 13.4627,
    phone: '+493023125234',
    hours: schedules.retail,
    pictures: [pictures.musicSchool],
    items: [
      { title: 'درس عود خاص', price: 35, currency: 'EUR', picture: pictures.musicSchool },
      { title: 'ورشة إيقاع جماعية', price: 15, currency: 'EUR' },
    ],
  },
  {
    name: 'أكاديمية القلم',
    category: 'education',
    description: 'Weekend Arabic classes and GCSE tutoring. عربية ودروس تقوية للناشئة.',
    address: '37 The Broadway, London W5 2NP',
    lat: 51.5133,
    lng: -0.3035,
    phone: '+442079460437',
    hours: schedules.weekend,
    pictures: [pictures.tutoring],
    items: [
      { title: 'فصل دراسي في اللغة العربية', price: 160, currency: 'GBP', picture: pictures.arabicSchool },
      { title: 'GCSE Arabic lesson', price: 28, currency: 'GBP', picture: pictures.languageCourse },
    ],
  },
];

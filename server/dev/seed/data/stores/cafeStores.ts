import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';
import type { DemoStore } from '../demoStore.ts';

export const cafeStores: DemoStore[] = [
  {
    name: 'عصائر الروشة',
    category: 'cafe',
    description: 'كوكتيل شقف بالقشطة والعسل، وعصير طازة ينعصر قدّامك.',
    address: 'Weserstraße 165, 12045 Berlin',
    lat: 52.4843,
    lng: 13.4428,
    phone: '+493023125165',
    hours: schedules.dailyUntilTen,
    pictures: [pictures.freshJuice],
    items: [
      { title: 'كوكتيل شقف', price: 6.5, currency: 'EUR', picture: pictures.freshJuice },
      { title: 'ليموناضة بالنعناع', price: 3.9, currency: 'EUR', picture: pictures.mintTea },
      { title: 'سلطة فواكه بالقشطة', price: 6.9, currency: 'EUR', picture: pictures.freshFruit },
    ],
  },
  {
    name: 'قهوة سهرة زمان',
    category: 'cafe',
    description: 'طاولة زهر وأغاني أم كلثوم، والمباريات على شاشة كبيرة حتى الفجر.',
    address: 'Badstraße 21, 13357 Berlin',
    lat: 52.5512,
    lng: 13.3826,
    hours: schedules.overnight,
    pictures: [pictures.backgammon],
    items: [
      { title: 'قهوة على الرمل', price: 3, currency: 'EUR', picture: pictures.arabicCoffee },
      { title: 'سحلب بالمكسّرات', price: 4.5, currency: 'EUR', picture: pictures.pudding },
    ],
  },
  {
    name: 'Café Warraq',
    category: 'cafe',
    description: 'مقهى ومكتبة صغيرة للروايات العربية. نادي قراءة في أول سبت من كل شهر.',
    address: 'Almstadtstraße 9, 10119 Berlin',
    lat: 52.5256,
    lng: 13.4085,
    phone: '+493023125509',
    hours: schedules.dailyUntilTen,
    pictures: [pictures.readingCafe],
    items: [
      { title: 'قهوة بالهيل', price: 3.4, currency: 'EUR', picture: pictures.arabicCoffee },
      { title: 'كعكة التمر والطحينة', price: 4.2, currency: 'EUR', picture: pictures.maamoul },
      { title: 'إبريق زهورات شامية', price: 5, currency: 'EUR', picture: pictures.teaService },
    ],
  },
  {
    name: 'كرك وچباتي الفريج',
    category: 'cafe',
    description: 'شاي كرك وريوق خليجي من الصبح. حيّاكم.',
    address: '54 Queensway, London W2 3RY',
    lat: 51.5119,
    lng: -0.1874,
    phone: '+442079460254',
    hours: schedules.breakfastToLate,
    pictures: [pictures.karakTea],
    items: [
      { title: 'شاي كرك', price: 2.9, currency: 'GBP', picture: pictures.karakTea },
      { title: 'لقيمات بالدبس', price: 5.5, currency: 'GBP', picture: pictures.damasceneSweets },
    ],
  },
];

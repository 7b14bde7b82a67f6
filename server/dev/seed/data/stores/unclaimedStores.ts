import type { StoreInput } from '../../../../src/features/marketplace/stores/schemas.ts';
import type { DemoPicture } from '../../pictures/renderDemoPicture.ts';
import { pictures } from '../demoPictures.ts';
import { schedules } from '../demoSchedules.ts';

export interface DemoOwnershipRequest {
  email: string;
  displayName: string;
  phone: string;
  note: string;
  picture: DemoPicture;
}

export const unclaimedStores: (StoreInput & { request?: DemoOwnershipRequest })[] = [
  {
    name: 'مطعم سوق ساروجة',
    category: 'restaurant',
    specialty: 'مطبخ سوري',
    halal: 'all',
    attributes: ['delivery', 'takeaway', 'wheelchair_access'],
    address: 'Sonnenallee 131, 12059 Berlin',
    lat: 52.4809,
    lng: 13.4441,
    phone: '+493023125131',
    hours: schedules.dailyUntilTen,
  },
  {
    name: 'فرن عين الفيجة',
    category: 'bakery_sweets',
    specialty: 'مناقيش وفطائر',
    attributes: ['takeaway'],
    address: 'Donaustraße 58, 12043 Berlin',
    lat: 52.4789,
    lng: 13.4425,
    phone: '+493023125132',
    website: 'example.com/fijeh',
    hours: schedules.bakery,
    request: {
      email: 'bassam@example.com',
      displayName: 'بسام الحلبي',
      phone: '+493023125132',
      note: 'أنا صاحب الفرن، وتجدونني فيه كل يوم قبل الظهر.',
      picture: pictures.manakish,
    },
  },
  {
    name: 'صالون قاسيون',
    category: 'beauty',
    specialty: 'حلاقة رجالية',
    address: 'Weserstraße 162, 12045 Berlin',
    lat: 52.4842,
    lng: 13.4412,
    phone: '+493023125133',
    hours: schedules.retail,
    request: {
      email: 'firas@example.com',
      displayName: 'فراس الدروبي',
      phone: '+493023125134',
      note: 'اشتريت الصالون الشهر الماضي، وهذا رقمي الجديد.',
      picture: pictures.barberShop,
    },
  },
  {
    name: 'بقالة جبل عامل',
    category: 'grocery',
    address: 'Hermannstraße 112, 12051 Berlin',
    lat: 52.4663,
    lng: 13.4324,
  },
  {
    name: 'مقهى عين المريسة',
    category: 'cafe',
    specialty: 'قهوة وعصائر',
    address: '141 Edgware Road, London W2 2HR',
    lat: 51.5173,
    lng: -0.1664,
    hours: schedules.breakfastToLate,
  },
];

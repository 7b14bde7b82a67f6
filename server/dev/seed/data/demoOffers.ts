import type { OfferInput } from '../../../src/features/marketplace/offers/schemas.ts';
import type { DemoPicture } from '../pictures/renderDemoPicture.ts';
import { pictures } from './demoPictures.ts';

interface DemoClaim {
  holder: 'owner' | 'member' | 'admin' | 'merchant';
  isRedeemed?: boolean;
}

export interface DemoOffer {
  storeName: string;
  title: string;
  conditions?: string;
  picture?: DemoPicture;
  /** An index into the store's items. Without it, the offer is for the whole store. */
  itemIndex?: number;
  discount: Pick<OfferInput, 'discountType' | 'value' | 'currency'>;
  /** The first and the last day, counted from today. */
  days: [number, number];
  maxClaims?: number;
  claims?: DemoClaim[];
}

const FREE: DemoOffer['discount'] = { discountType: 'free' };

function createPercentDiscount(value: number): DemoOffer['discount'] {
  return { discountType: 'percent', value };
}

function createFixedDiscount(value: number, currency = 'EUR'): DemoOffer['discount'] {
  return { discountType: 'fixed', value, currency };
}

export const demoOffers: DemoOffer[] = [
  {
    storeName: 'مطعم بيت الياسمين',
    title: 'الفطور الشامي لشخصين',
    conditions: 'داخل المطعم فقط، حتى الساعة 12 ظهرًا.\nلا يُجمع مع عروض أخرى.',
    itemIndex: 3,
    discount: createPercentDiscount(20),
    days: [-4, 3],
    maxClaims: 50,
    claims: [{ holder: 'admin' }, { holder: 'merchant', isRedeemed: true }],
  },
  {
    storeName: 'مطعم بيت الياسمين',
    title: 'أسبوع المشاوي',
    conditions: 'للطلبات التي تزيد على 20 يورو.',
    picture: pictures.charcoalChicken,
    itemIndex: 4,
    discount: createFixedDiscount(3),
    days: [7, 13],
    maxClaims: 40,
  },
  {
    storeName: 'مطعم بيت الياسمين',
    title: 'شوربة عدس مع كل وجبة',
    itemIndex: 5,
    discount: FREE,
    days: [-20, -6],
    claims: [{ holder: 'member' }, { holder: 'admin', isRedeemed: true }],
  },
  {
    storeName: 'حلويات قمر الشام',
    title: 'كيلو معمول بالفستق',
    itemIndex: 0,
    discount: createFixedDiscount(5),
    days: [-5, 1],
    claims: [{ holder: 'owner' }, { holder: 'member' }],
  },
  {
    storeName: 'أسواق الزيتونة',
    title: 'زيت زيتون بكر ممتاز',
    conditions: 'عبوتان على الأكثر لكل زبون.',
    itemIndex: 0,
    discount: createPercentDiscount(25),
    days: [-2, 12],
    claims: [{ holder: 'member' }],
  },
  {
    storeName: 'مقهى هيل وزعفران',
    title: 'شاي بالنعناع مع كل طلب',
    itemIndex: 0,
    discount: FREE,
    days: [-1, 20],
    maxClaims: 8,
  },
  {
    storeName: 'فلافل أبو نديم',
    title: 'الشطيرة الثانية علينا',
    conditions: 'عند شراء شطيرة بالسعر الكامل.',
    picture: pictures.falafelPlate,
    itemIndex: 0,
    discount: FREE,
    days: [-8, 6],
    maxClaims: 100,
    claims: [
      { holder: 'owner', isRedeemed: true },
      { holder: 'member', isRedeemed: true },
    ],
  },
  {
    storeName: 'مطبخ ليالي دجلة',
    title: 'مسكوف يوم الجمعة',
    itemIndex: 1,
    discount: createPercentDiscount(15),
    days: [-3, 25],
  },
  {
    storeName: 'محمصة الشهباء',
    title: 'بنّ طازج بالهيل',
    itemIndex: 0,
    discount: createFixedDiscount(2),
    days: [-15, -3],
    claims: [{ holder: 'owner' }],
  },
  {
    storeName: 'عصائر الروشة',
    title: 'ليموناضة لأول زيارة',
    itemIndex: 1,
    discount: FREE,
    days: [-1, 9],
    maxClaims: 6,
  },
  {
    storeName: 'كنافة جبل النار',
    title: 'سدر كنافة للمناسبات',
    itemIndex: 1,
    discount: createFixedDiscount(10),
    days: [-6, 18],
  },
  {
    storeName: 'ملحمة الأمانة',
    title: 'كفتة متبّلة للشواء',
    itemIndex: 1,
    discount: createPercentDiscount(10),
    days: [0, 2],
  },
  {
    storeName: 'صالون البرنس للحلاقة',
    title: 'قصّة شعر للطلاب',
    itemIndex: 0,
    discount: createPercentDiscount(30),
    days: [-10, 30],
  },
  { storeName: 'صيدلية ابن سينا', title: 'قياس الضغط والسكر', itemIndex: 0, discount: FREE, days: [-7, 21] },
  {
    storeName: 'مكتب الجسر للترجمة',
    title: 'كل الترجمات للقادمين الجدد',
    discount: createPercentDiscount(15),
    days: [-12, 45],
  },
  {
    storeName: 'سنونو للشحن',
    title: 'أول طرد إلى الأهل',
    itemIndex: 0,
    discount: createFixedDiscount(9),
    days: [-3, 14],
    maxClaims: 60,
  },
  { storeName: 'موبايلات ألو', title: 'لاصقة حماية مع تبديل الشاشة', discount: FREE, days: [-2, 5] },
  {
    storeName: 'مدرسة الضاد',
    title: 'ورشة خط عربي تجريبية',
    itemIndex: 1,
    discount: FREE,
    days: [-1, 10],
    maxClaims: 12,
  },
  { storeName: 'عطور دهن العود', title: 'كل العطور والبخور', discount: createPercentDiscount(20), days: [-4, 4] },
  {
    storeName: 'كشري المحروسة',
    title: 'كشري وقت الغداء',
    itemIndex: 0,
    discount: createFixedDiscount(1.5),
    days: [-9, 16],
  },
  { storeName: 'مندي وادي حضرموت', title: 'عزيمة العائلة', discount: createPercentDiscount(10), days: [-5, 28] },
  {
    storeName: 'نظارات زرقاء اليمامة',
    title: 'فحص نظر لرخصة القيادة',
    itemIndex: 1,
    discount: FREE,
    days: [-2, 35],
    maxClaims: 25,
  },
  {
    storeName: 'مشاوي قلعة حلب',
    title: 'كباب حلبي على الفحم',
    itemIndex: 0,
    discount: createPercentDiscount(20),
    days: [-3, 11],
  },
  {
    storeName: 'Dar Zellige دار الزليج',
    title: 'كسكس الجمعة',
    itemIndex: 0,
    discount: createFixedDiscount(4),
    days: [-6, 22],
  },
  {
    storeName: 'Hammam Yasmina',
    title: 'حمّام الصباح',
    itemIndex: 0,
    discount: createPercentDiscount(25),
    days: [-1, 15],
    maxClaims: 30,
  },
  {
    storeName: 'Cedar & Sumac',
    title: 'Mezze for two',
    itemIndex: 0,
    discount: createFixedDiscount(6, 'GBP'),
    days: [-2, 9],
  },
];

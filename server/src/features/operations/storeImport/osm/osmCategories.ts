import type { StoreCategory } from '../../../../database/tables.js';
import type { Tags } from './osmParsing.ts';

const KIND_KEYS = ['amenity', 'shop', 'healthcare', 'office', 'craft'];
/** Such as disused:amenity and was:shop. */
const FORMER_KIND_PATTERN = /:(?:amenity|shop)$/;

interface Trade {
  category: StoreCategory;
  specialty?: string;
}

/** The values of KIND_KEYS, with their category and, where it says more, their specialty. */
const TRADES: [string, StoreCategory, string?][] = [
  ['restaurant food_court', 'restaurant'],
  ['fast_food', 'restaurant', 'وجبات سريعة'],
  ['caterer', 'restaurant', 'تموين حفلات'],
  ['cafe bar pub coffee tea', 'cafe'],
  ['hookah_lounge', 'cafe', 'شيشة'],
  ['bakery', 'bakery_sweets', 'مخبز'],
  ['pastry confectionery chocolate', 'bakery_sweets', 'حلويات'],
  ['ice_cream', 'bakery_sweets', 'بوظة'],
  ['supermarket', 'grocery', 'سوبرماركت'],
  ['greengrocer', 'grocery', 'خضار وفواكه'],
  ['convenience grocery deli food general kiosk spices nuts seafood dairy', 'grocery'],
  ['butcher', 'butcher'],
  ['clothes boutique shoes fabric', 'clothing'],
  ['tailor dressmaker', 'clothing', 'خياطة'],
  ['hairdresser', 'beauty', 'صالون حلاقة'],
  ['beauty cosmetics perfumery', 'beauty', 'تجميل'],
  ['doctors doctor clinic', 'health', 'عيادة'],
  ['dentist', 'health', 'طب أسنان'],
  ['pharmacy', 'health', 'صيدلية'],
  ['hospital optician physiotherapist psychotherapist midwife', 'health'],
  ['lawyer notary', 'legal_translation', 'محاماة'],
  ['translator', 'legal_translation', 'ترجمة'],
  ['tax_advisor accountant', 'legal_translation', 'محاسبة وضرائب'],
  ['driving_school', 'education', 'تعليم قيادة'],
  ['school language_school kindergarten college educational_institution', 'education'],
  ['travel_agency travel_agent', 'travel_shipping', 'سفريات'],
  ['logistics courier', 'travel_shipping', 'شحن'],
  ['car car_repair car_parts car_wash car_rental tyres', 'automotive'],
  ['electronics mobile_phone computer electronics_repair', 'electronics'],
  ['plumber electrician carpenter painter locksmith hvac cleaning moving_company', 'home_services'],
  ['place_of_worship community_centre social_facility association charity ngo', 'community'],
];

const tradesByKind = new Map<string, Trade>(
  TRADES.flatMap(([kinds, category, specialty]) =>
    kinds.split(' ').map(kind => [kind, { category, specialty }] as const),
  ),
);

export function isMosque(tags: Tags): boolean {
  return tags.amenity === 'place_of_worship' ? tags.religion === 'muslim' : !tags.amenity && tags.building === 'mosque';
}

/** Returns undefined for an element that is no business, such as a car park or a vacant shop. */
export function findTrade(tags: Tags): Trade | undefined {
  if (isMosque(tags)) {
    return { category: 'community', specialty: 'مسجد' };
  }
  const kinds = KIND_KEYS.flatMap(key => tags[key]?.split(';') ?? []);
  if (kinds.includes('vacant') || tags.disused === 'yes') {
    return undefined;
  }
  if (kinds.length === 0) {
    const isFormerBusiness = Object.keys(tags).some(key => FORMER_KIND_PATTERN.test(key));
    return tags.cuisine && !isFormerBusiness ? { category: 'restaurant' } : undefined;
  }
  const isBusiness = tags.shop ?? tags.healthcare ?? tags.office ?? tags.craft ?? tags.cuisine ?? tags['language:ar'];
  return kinds.map(kind => tradesByKind.get(kind)).find(Boolean) ?? (isBusiness ? { category: 'other' } : undefined);
}

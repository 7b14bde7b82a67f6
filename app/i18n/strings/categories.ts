import type { Schemas } from '../../services/api/apiTypes';

export const en: Record<Schemas['Category'], string> = {
  restaurant: 'Restaurants',
  cafe: 'Cafés',
  bakery_sweets: 'Bakeries',
  grocery: 'Groceries',
  butcher: 'Butchers',
  clothing: 'Clothing',
  beauty: 'Beauty',
  health: 'Health',
  legal_translation: 'Legal & translation',
  education: 'Education',
  travel_shipping: 'Travel & shipping',
  automotive: 'Automotive',
  electronics: 'Electronics',
  home_services: 'Home services',
  community: 'Worship & community',
  other: 'Other',
};

export const ar: typeof en = {
  restaurant: 'مطاعم',
  cafe: 'مقاهٍ',
  bakery_sweets: 'مخابز وحلويات',
  grocery: 'بقالة',
  butcher: 'لحوم',
  clothing: 'ملابس',
  beauty: 'تجميل وحلاقة',
  health: 'صحة',
  legal_translation: 'قانون وترجمة',
  education: 'تعليم',
  travel_shipping: 'سفر وشحن',
  automotive: 'سيارات',
  electronics: 'إلكترونيات',
  home_services: 'خدمات منزلية',
  community: 'دور عبادة وجمعيات',
  other: 'أخرى',
};

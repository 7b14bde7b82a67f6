import type { DemoPicture } from '../pictures/renderDemoPicture.ts';

type DemoCategory =
  | 'restaurant'
  | 'cafe'
  | 'bakery_sweets'
  | 'grocery'
  | 'butcher'
  | 'clothing'
  | 'beauty'
  | 'health'
  | 'legal_translation'
  | 'education'
  | 'travel_shipping'
  | 'automotive'
  | 'electronics'
  | 'home_services'
  | 'other';

export type DemoHours = Partial<Record<'mon' | 'tue' | 'wed' | 'thu' | 'fri' | 'sat' | 'sun', string>>;

interface DemoItem {
  title: string;
  description?: string;
  /** In major units of `currency`. */
  price: number;
  currency: 'EUR' | 'GBP';
  picture?: DemoPicture;
}

export interface DemoStore {
  name: string;
  category: DemoCategory;
  description: string;
  address: string;
  lat: number;
  lng: number;
  /** E.164, from a range that the national regulator reserves for fiction. */
  phone?: string;
  hours: DemoHours;
  /** The first picture is the cover. */
  pictures: DemoPicture[];
  items: DemoItem[];
}

import type { ItemInput } from '../../../src/features/marketplace/items/schemas.ts';
import type { OpeningHours } from '../../../src/features/marketplace/stores/openingHours.ts';
import type { Category, StoreInput } from '../../../src/features/marketplace/stores/schemas.ts';
import type { DemoPicture } from '../pictures/renderDemoPicture.ts';

export interface DemoItem extends Pick<ItemInput, 'priceKind' | 'priceUnit' | 'section' | 'isAvailable'> {
  title: string;
  description?: string;
  /** In major units of `currency`. */
  price: number;
  currency: 'EUR' | 'GBP';
  picture?: DemoPicture;
}

type OptionalFields = Pick<
  StoreInput,
  'specialty' | 'halal' | 'attributes' | 'serviceRadiusKm' | 'whatsapp' | 'website'
>;

export interface DemoStore extends OptionalFields {
  name: string;
  category: Category;
  description: string;
  address: string;
  lat: number;
  lng: number;
  /** E.164, from a range that the national regulator reserves for fiction. */
  phone?: string;
  hours: OpeningHours;
  /** The first picture is the cover. */
  pictures: DemoPicture[];
  items: DemoItem[];
  /** The share of DEMO_GROCERIES that the store also sells, from 0 to 1. */
  groceryShare?: number;
}

import type { OpeningHours } from '../../../src/features/marketplace/stores/openingHours.ts';
import type { Category, StoreInput } from '../../../src/features/marketplace/stores/schemas.ts';
import type { DemoPicture } from '../pictures/renderDemoPicture.ts';

interface DemoItem {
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
}

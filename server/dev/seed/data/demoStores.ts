import type { DemoStore } from './demoStore.ts';
import { bakeryStores } from './stores/bakeryStores.ts';
import { beautyStores } from './stores/beautyStores.ts';
import { butcherStores } from './stores/butcherStores.ts';
import { cafeStores } from './stores/cafeStores.ts';
import { clothingStores } from './stores/clothingStores.ts';
import { communityStores } from './stores/communityStores.ts';
import { educationStores } from './stores/educationStores.ts';
import { electronicsStores } from './stores/electronicsStores.ts';
import { featuredStores } from './stores/featuredStores.ts';
import { groceryStores } from './stores/groceryStores.ts';
import { healthStores } from './stores/healthStores.ts';
import { householdStores } from './stores/householdStores.ts';
import { legalStores } from './stores/legalStores.ts';
import { pantryStores } from './stores/pantryStores.ts';
import { restaurantStores } from './stores/restaurantStores.ts';
import { serviceAreaStores } from './stores/serviceAreaStores.ts';
import { transportStores } from './stores/transportStores.ts';

export const demoStores: DemoStore[] = [
  ...featuredStores,
  ...restaurantStores,
  ...cafeStores,
  ...bakeryStores,
  ...groceryStores,
  ...butcherStores,
  ...clothingStores,
  ...beautyStores,
  ...healthStores,
  ...legalStores,
  ...educationStores,
  ...transportStores,
  ...electronicsStores,
  ...householdStores,
  ...serviceAreaStores,
  ...communityStores,
  ...pantryStores,
];

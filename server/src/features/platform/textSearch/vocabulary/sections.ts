import { attributeGroups, impliedAttributeGroups } from './data/attributes.ts';
import { automotiveGroups } from './data/automotive.ts';
import { bakerySweetsGroups } from './data/bakerySweets.ts';
import { beautyGroups } from './data/beauty.ts';
import { butcherGroups } from './data/butcher.ts';
import { cafeGroups } from './data/cafe.ts';
import { clothingGroups } from './data/clothing.ts';
import { communityGroups } from './data/community.ts';
import { educationGroups } from './data/education.ts';
import { electronicsGroups } from './data/electronics.ts';
import { factGroups, filterGroups } from './data/facts.ts';
import { groceryGroups } from './data/grocery.ts';
import { healthGroups } from './data/health.ts';
import { homeServicesGroups } from './data/homeServices.ts';
import { legalTranslationGroups } from './data/legalTranslation.ts';
import { arabOriginGroups, otherOriginGroups } from './data/origins.ts';
import { otherGroups } from './data/other.ts';
import { placeGroups } from './data/places.ts';
import { freshFoodGroups } from './data/products/freshFood.ts';
import { householdGroups } from './data/products/household.ts';
import { pantryGroups } from './data/products/pantry.ts';
import { qualifierGroups } from './data/products/qualifiers.ts';
import { snackAndDrinkGroups } from './data/products/snacksAndDrinks.ts';
import { restaurantGroups } from './data/restaurant.ts';
import { travelShippingGroups } from './data/travelShipping.ts';
import { mergeGroups, parseGroups, type Group, type Section } from './groups.ts';

/** The first group of a category's section names the category itself. */
export const groupsBySection: Record<Section, Group[]> = {
  restaurant: parseGroups('restaurant', restaurantGroups),
  cafe: parseGroups('cafe', cafeGroups),
  bakery_sweets: parseGroups('bakery_sweets', bakerySweetsGroups),
  grocery: parseGroups('grocery', groceryGroups),
  butcher: parseGroups('butcher', butcherGroups),
  clothing: parseGroups('clothing', clothingGroups),
  beauty: parseGroups('beauty', beautyGroups),
  health: parseGroups('health', healthGroups),
  legal_translation: parseGroups('legal_translation', legalTranslationGroups),
  education: parseGroups('education', educationGroups),
  travel_shipping: parseGroups('travel_shipping', travelShippingGroups),
  automotive: parseGroups('automotive', automotiveGroups),
  electronics: parseGroups('electronics', electronicsGroups),
  home_services: parseGroups('home_services', homeServicesGroups),
  community: parseGroups('community', communityGroups),
  other: parseGroups('other', otherGroups),
  attributes: parseGroups('attributes', attributeGroups),
  impliedAttributes: parseGroups('impliedAttributes', impliedAttributeGroups),
  arabOrigins: parseGroups('arabOrigins', arabOriginGroups),
  otherOrigins: parseGroups('otherOrigins', otherOriginGroups),
  facts: parseGroups('facts', factGroups),
  filters: parseGroups('filters', filterGroups),
  places: parseGroups('places', placeGroups),
};

mergeGroups(groupsBySection, [
  ...[freshFoodGroups, pantryGroups, snackAndDrinkGroups, householdGroups].flatMap(source =>
    parseGroups('grocery', source),
  ),
  ...parseGroups('attributes', qualifierGroups),
]);

import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

const fetchInterpretation = async q => (await fetchNearby('/stores', { q })).interpretation;

describe('the interpretation of a search', () => {
  it.each([
    ['صيدلية مفتوحة الآن', 'open', 'مفتوحة الآن', 'صيدلية'],
    ['Apotheke 24/7', 'all_hours', '24/7', 'Apotheke'],
    ['Halal-Metzgerei', 'halal', 'Halal', 'Metzgerei'],
    ['Kuchen ohne Zucker', 'no_sugar', 'ohne Zucker', 'Kuchen'],
    ['طبيبة أطفال', 'female_staff', 'طبيبة', 'طبيب أطفال'],
    ['Zahnärztin', 'female_staff', 'Zahnärztin', 'Zahnarzt'],
    ['Gynäkologin', 'female_staff', 'Gynäkologin', 'Gynäkologe'],
    ['AVOCATE', 'female_staff', 'AVOCATE', 'AVOCAT'],
    ['طبيبة عامة', 'female_staff', 'طبيبة', 'طبيب عام'],
    ['طبيبة نسائية', 'female_staff', 'طبيبة', 'طبيب نسائية'],
    ['Halalbäckerei', 'halal', 'Halalbäckerei', 'Bäckerei'],
    ['Restaurant mit Lieferung', 'delivery', 'Lieferung', 'Restaurant'],
    ['Apotheke die jetzt auf hat', 'open', 'jetzt auf hat', 'Apotheke'],
    ['صيدلية مش مسكرة', 'open', 'مش مسكرة', 'صيدلية'],
    ['Karl-Marx-Str. 66 günstig', 'cheapest', 'günstig', 'Karl-Marx-Str. 66'],
    ['female doctor', 'female_staff', 'female', 'doctor'],
    ['Reis 4,5kg günstig', 'cheapest', 'günstig', 'Reis 4,5kg'],
    ['وين في عروض', 'offers', 'عروض', ''],
  ])('names the filter of %s', async (q, name, text, remainingText) => {
    expect(await fetchInterpretation(q)).toMatchObject({ filters: [{ name, text, remainingText }] });
  });

  it.each([
    ['Kuchen ohne Gluten und Zucker', ['Kuchen ohne Zucker', 'Kuchen ohne Gluten']],
    [
      'cake without sugar, gluten and lactose',
      ['cake without gluten and lactose', 'cake without sugar, lactose', 'cake without sugar, gluten'],
    ],
    ['كيك بدون سكر بدون حليب', ['كيك بدون حليب', 'كيك بدون سكر']],
    ['كيك بدون سكر أو حليب', ['كيك بدون حليب', 'كيك بدون سكر']],
  ])('keeps the other absences of %s negated', async (q, remainingTexts) => {
    const { filters } = await fetchInterpretation(q);

    expect(filters.map(filter => filter.remainingText)).toEqual(remainingTexts);
  });

  it.each([
    ['مخبز السلطان', []],
    ['Syrian bakery', ['Syrian']],
    ['مخبز في هامبورغ', ['هامبورغ']],
    ['بدي مخبز للأولاد', ['للأولاد']],
    ['Sultan Delights', ['Delights']],
  ])('names the ignored words of %s', async (q, ignoredWords) => {
    await insertStores([{ name: 'مخبز السلطان', category: 'bakery_sweets' }]);

    expect(await fetchInterpretation(q)).toMatchObject({ ignoredWords });
  });
});

import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../../test/factories/storeRows.ts';
import { searchStoreNames } from '../../../../../test/textSearch.ts';

describe('a medical specialty', () => {
  it.each([
    ['طبيبة أطفال', 'Kinderärztin', 'طبيبة أسنان للكبار والأطفال'],
    ['Arzt für Kinder', 'Kinder- und Jugendmedizin', 'Zahnarzt für Kinder'],
    ['طبيب نساء', 'Gynécologue', 'طبيب عيون للرجال والنساء'],
    ['Arzt für Frauen', 'طبيب نسائية', 'Zahnarzt für Frauen'],
    ['دكتور ولادة', 'Frauenarzt', 'دكتور ولاد'],
    ['طبيبة عامة', 'Hausärztin', 'طبيبة عيون منذ عام 2010'],
    ['Hausarzt', 'طبيبة عامة', 'جراحة عامة'],
    ['طبيب قلب', 'أخصائي قلب', 'طبيب أسنان'],
    ['Arzt', 'طبيب باطنية', 'صيدلية، قياس ضغط وأدوية حساسية'],
  ])('%s finds %j, and not %j', async (q, description, otherDescription) => {
    await insertStores([
      { name: 'Match', category: 'health', description },
      { name: 'Other', category: 'health', description: otherDescription },
    ]);

    expect(await searchStoreNames(q)).toEqual(['Match']);
  });
});

describe('a florist', () => {
  it.each(['fleuriste', 'Blumenladen', 'محل ورد', 'Blumen', 'ورد'])('is found by %s', async q => {
    await insertStores([{ name: 'Amira', category: 'other', description: 'Florist' }]);

    expect(await searchStoreNames(q)).toEqual(['Amira']);
  });

  it.each([
    ['beauty', 'Fleurs et roses de Damas'],
    ['cafe', 'لاتيه بالورد'],
    ['other', 'عطر الورد'],
  ])('is not a store of the category %s with %j', async (category, description) => {
    await insertStores([{ category, description }]);

    expect(await searchStoreNames('fleuriste')).toEqual([]);
  });

  it('does not share "Blumen" with a floral perfume', async () => {
    await insertStores([{ category: 'beauty', description: 'Parfum aux fleurs' }]);

    expect(await searchStoreNames('Blumen')).toEqual([]);
  });

  it('can sell perfume too', async () => {
    await insertStores([{ name: 'Amira', category: 'other', description: 'ورد وعطور' }]);

    expect(await searchStoreNames('fleuriste')).toEqual(['Amira']);
  });
});

describe('a product name', () => {
  it.each([
    ['Rasiercreme', 'كريم حلاقة', 'Rasierer, Schoko Creme'],
    ['crème à raser', 'Rasiercreme', 'Rasage, crème fraîche'],
    ['Gesichtscreme', 'كريم وجه', 'Creme'],
    ['Minztee', 'شاي بالنعناع', 'شاي أسود'],
    ['Alepposeife', 'صابون غار', 'صابون بلدي'],
  ])('%s finds %j, and not %j', async (q, description, otherDescription) => {
    await insertStores([
      { name: 'Match', category: 'grocery', description },
      { name: 'Other', category: 'grocery', description: otherDescription },
    ]);

    expect(await searchStoreNames(q)).toEqual(['Match']);
  });
});

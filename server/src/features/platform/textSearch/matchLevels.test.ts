import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';

const SYDNEY = { lat: -33.87, lng: 151.21 };

describe('match levels', () => {
  it.each([
    ['prefix', 'سند', 'سندباد'],
    ['typo', 'الرافدبن', 'الرافدين'],
    ["store's typo", 'شاورما', 'شاورنا'],
    ['rare spelling', 'samer', 'سمير'],
  ])('finds a nearby %s match despite a distant exact match', async (_, q, nearbyName) => {
    await insertStores([{ name: q, ...SYDNEY }, { name: nearbyName }]);

    expect(await searchStoreNames(q)).toEqual([nearbyName]);
  });

  it('finds a nearby prefix match despite many distant completions', async () => {
    const distantStores = Array.from({ length: 40 }, (_, index) => ({ name: `zorba${index}`, ...SYDNEY }));
    await insertStores([...distantStores, { name: 'Zorbazar' }]);

    expect(await searchStoreNames('zorba')).toEqual(['Zorbazar']);
  });

  it.each([
    ['دهوك', 'دهۆک'],
    ['كركوك', 'کەرکووک'],
    ['هەولێر', 'هولير'],
  ])('matches %s with %s despite Kurdish letters', async (q, name) => {
    await insertStores([{ name }]);

    expect(await searchStoreNames(q)).toEqual([name]);
  });

  it('does not match pork with a similar spelling in Arabic script', async () => {
    await insertStores([{ name: 'بورك الشام' }, { name: 'البرق' }]);

    expect(await searchStoreNames('pork')).toEqual([]);
  });

  it('omits typo matches when a nearby store matches exactly', async () => {
    await insertStores([{ name: 'حمدان' }, { name: 'حندان' }]);

    expect(await searchStoreNames('حمدان')).toEqual(['حمدان']);
  });

  it('drops the incidental words of a spoken request', async () => {
    await insertStores([{ name: 'حلاق الشام', category: 'beauty' }]);

    expect(await searchStoreNames('بدي حلاق للأولاد يفتح بكير')).toEqual(['حلاق الشام']);
  });

  it('finds the subject of a request outside the vocabulary', async () => {
    await insertStores([{ name: 'ليلى', description: 'مكمورة' }]);

    expect(await searchStoreNames('بدي مكمورة لصاحبي')).toEqual(['ليلى']);
  });

  it('does not match an incidental word of a request as a name', async () => {
    await insertStores([{ name: 'ليلى', description: 'كنافة' }, { name: 'Mother' }]);

    expect(await searchStoreNames('I want knafeh for my mother')).toEqual(['ليلى']);
  });

  it('needs every word of a query that is not a request', async () => {
    await insertStores([{ name: 'تصليح موبايلات', category: 'electronics' }]);

    expect(await searchStoreNames('تصليح ساعات')).toEqual([]);
  });
});

describe('an origin in a query', () => {
  it('is dropped if it is Arab and no store states it', async () => {
    await insertStores([{ name: 'مخبز ليلى', category: 'bakery_sweets' }]);

    expect(await searchStoreNames('syrian bakery')).toEqual(['مخبز ليلى']);
  });

  it('is required if it is not Arab', async () => {
    await insertStores([{ name: 'ليلى', category: 'grocery' }]);

    expect(await searchStoreNames('chinese supermarket')).toEqual([]);
  });

  it('is required of a restaurant', async () => {
    await insertStores([{ name: 'ليلى', category: 'restaurant' }]);

    expect(await searchStoreNames('مطعم يمني')).toEqual([]);
  });
});

describe('category labels', () => {
  it.each([
    ['restaurant', 'مطاعم', 'Restaurants'],
    ['cafe', 'مقاهٍ', 'Cafés'],
    ['bakery_sweets', 'مخابز وحلويات', 'Bakeries'],
    ['grocery', 'بقالة', 'Groceries'],
    ['butcher', 'لحوم', 'Butchers'],
    ['clothing', 'ملابس', 'Clothing'],
    ['beauty', 'تجميل وحلاقة', 'Beauty'],
    ['health', 'صحة', 'Health'],
    ['legal_translation', 'قانون وترجمة', 'Legal & translation'],
    ['education', 'تعليم', 'Education'],
    ['travel_shipping', 'سفر وشحن', 'Travel & shipping'],
    ['automotive', 'سيارات', 'Automotive'],
    ['electronics', 'إلكترونيات', 'Electronics'],
    ['home_services', 'خدمات منزلية', 'Home services'],
    ['community', 'دور عبادة وجمعيات', 'Worship & community'],
  ])('finds a store of category %s by %s and by %s', async (category, arabicLabel, englishLabel) => {
    await insertStores([{ name: 'ليلى', category }, { name: 'سلمى' }]);

    expect([await searchStoreNames(arabicLabel), await searchStoreNames(englishLabel)]).toEqual([['ليلى'], ['ليلى']]);
  });

  it.each([
    ['Bakeries', 'bakery_sweets', 'كنافة'],
    ['مخابز', 'bakery_sweets', 'كنافة'],
    ['مخابز و حلويات', 'bakery_sweets', 'صمون'],
    ['Beauty', 'beauty', 'حلاق'],
    ['Travel & shipping', 'travel_shipping', 'حوالات'],
    ['travel and shipping', 'travel_shipping', 'حوالات'],
    ['Legal & translation', 'legal_translation', 'محاسب'],
    ['Other', 'other', 'مجوهرات'],
  ])('finds by %s a store of category %s that names only %s', async (label, category, description) => {
    await insertStores([{ name: 'ليلى', category, description }]);

    expect(await searchStoreNames(label)).toEqual(['ليلى']);
  });
});

describe('result order', () => {
  it('is promotion, then distance, then rating, however well the text matches', async () => {
    await insertStores([
      { name: 'شاورما', ...computeDestination(BERLIN, 3) },
      { name: 'Low rating', description: 'Shawarma', ratingAvg: 2, ...computeDestination(BERLIN, 2) },
      { name: 'High rating', description: 'Shawarma', ratingAvg: 5, ...computeDestination(BERLIN, 2) },
      { name: 'Nearest', description: 'Döner', ...computeDestination(BERLIN, 1) },
      { name: 'Promoted', description: 'شاورمة', promotedUntil: '2100-01-01', ...computeDestination(BERLIN, 9) },
    ]);

    expect(await searchStoreNames('شاورما')).toEqual(['Promoted', 'Nearest', 'High rating', 'Low rating', 'شاورما']);
  });
});

describe('arbitrary text', () => {
  it.each([
    `'`,
    `"a' OR 1=1 --`,
    '%',
    '_',
    '\\',
    'x & !y | (z',
    ':*',
    '🥙',
    'وين في قريب مني',
    'ﷺ'.repeat(200),
    'ch '.repeat(66),
    'سص'.repeat(100),
  ])('finds nothing for text %#', async q => {
    await insertStores([{ name: 'فلافل' }]);

    expect(await searchStoreNames(q)).toEqual([]);
  });

  it.each([`"فلافل"`, 'فلافل:*', '!فلافل', '%فلافل%', 'فلا\0فل', 'فلافل 🥙'])('ignores the symbols in %j', async q => {
    await insertStores([{ name: 'فلافل' }, { name: 'ليلى' }]);

    expect(await searchStoreNames(q)).toEqual(['فلافل']);
  });
});

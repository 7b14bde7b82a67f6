import { describe, expect, it } from 'vitest';

import { ALWAYS_OPEN, insertOffers, insertStores } from '../../../../test/factories/storeRows.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';
import { insertIndexedItem, searchStoreNames } from '../../../../test/textSearch.ts';

const insertRestaurants = stores => insertStores(stores.map(store => ({ category: 'restaurant', ...store })));

describe("negation in a store's text", () => {
  it.each([
    ['حلال', 'Fleisch nicht halal'],
    ['halal', "Notre viande n'est pas halal"],
    ['halal', 'Pas de viande halal'],
    ['لحم خنزير', 'لا نقدم لحم خنزير'],
    ['pork', "We don't serve alcohol or pork"],
    ['Alkohol', 'Alkoholfreies Bier'],
    ['Laktose', 'Ohne Zucker, Gluten und Laktose'],
    ['توصيل', 'التوصيل غير متوفر'],
    ['شيشة', 'بدون كحول وشيشة'],
    ['Sushi', 'Kein Sushi'],
    ['لحم خنزير', 'لا نتعامل مع لحم الخنزير'],
    ['alcohol', 'We do not cook with alcohol'],
    ['Alkohol', 'Wir kochen nicht mit Alkohol'],
    ['تأجير', 'لا نقوم بالتأجير'],
    ['catering', 'We do not offer catering'],
    ['شيشة', 'لم نعد نقدم الشيشة'],
    ['سجاير', 'مابنبيعش سجاير'],
    ['chicha', 'Nous ne servons plus de chicha'],
    ['فطور', 'الفطور غير متوفر'],
    ['Pizza', 'Pizza machen wir nicht mehr'],
  ])('does not match %s in %j', async (q, description) => {
    await insertRestaurants([{ description }]);

    expect(await searchStoreNames(q)).toEqual([]);
  });

  it.each([
    ['halal', 'Kein Alkohol, halal'],
    ['توصيل', 'بدون كحول وتوصيل مجاني'],
    ['falafel', 'Nicht nur Falafel'],
    ['delivery', 'Delivery free'],
    ['شاورما', 'لا تفوتوا الشاورما'],
    ['توصيل', 'بدون كحول مع توصيل'],
    ['لحمة', 'لحمة ولا أطيب'],
    ['مندي', 'مندي غير متوفر إلا عندنا'],
    ['pizza', 'Nous proposons plus de pizzas'],
  ])('still matches %s in %j', async (q, description) => {
    await insertRestaurants([{ name: 'ليلى', description }]);

    expect(await searchStoreNames(q)).toEqual(['ليلى']);
  });
});

describe('negation in a query', () => {
  it.each(['بدون كحول', 'alkoholfrei', 'مطعم ما فيه كحول', 'alcohol-free restaurant'])(
    'finds for %s the stores that state the absence',
    async q => {
      await insertRestaurants([
        { name: 'Text', description: 'sans alcool', ratingAvg: 5 },
        { name: 'Field', attributes: ['no_alcohol'] },
        { name: 'Silent' },
        { name: 'Opposite', description: 'كحول، بدون موسيقى' },
      ]);

      expect(await searchStoreNames(q)).toEqual(['Text', 'Field']);
    },
  );

  it('omits a restaurant that has wine beside alcohol-free beer', async () => {
    const [store] = await insertRestaurants([{ description: 'Wine' }]);
    await insertIndexedItem(store, 'Bier ohne Alkohol');

    expect(await searchStoreNames('مطعم بدون كحول')).toEqual([]);
  });
});

describe('halal in a query', () => {
  it.each([
    ['the field', { halal: 'all' }],
    ['the text', { description: 'Halal' }],
    ['the field despite the text', { halal: 'partial', description: 'Rind nicht halal' }],
  ])('matches %s', async (_, fields) => {
    await insertRestaurants([{ name: 'Stated', ...fields }, { name: 'Unknown' }]);

    expect(await searchStoreNames('مطعم حلال')).toEqual(['Stated']);
  });

  it.each([{ halal: 'no' }, { halal: 'no', description: 'Halal' }, { description: 'Our meat is not halal' }])(
    'never lists a store with %j',
    async fields => {
      await insertRestaurants([fields]);

      expect(await searchStoreNames('بدي مطعم حلال قريب')).toEqual([]);
    },
  );

  it('is not guessed from a similar name', async () => {
    await insertRestaurants([{ name: 'Hilal' }]);

    expect(await searchStoreNames('حلال')).toEqual([]);
  });

  it('falls back to the stores of unknown status', async () => {
    await insertRestaurants([{ name: 'Unknown' }]);

    expect(await searchStoreNames('مطعم حلال')).toEqual(['Unknown']);
  });

  it('is reported as unmet for stores of unknown status', async () => {
    await insertRestaurants([{}]);

    const { interpretation } = await fetchNearby('/stores', { q: 'مطعم حلال' });

    expect(interpretation).toMatchObject({ filters: [{ name: 'halal', isMet: false }], ignoredWords: ['حلال'] });
  });

  it('lists only the stores of unknown status with halalUnknown', async () => {
    await insertRestaurants([{ halal: 'all' }, { halal: 'no' }, { name: 'Unknown' }]);

    const { data } = await fetchNearby('/stores', { q: 'مطعم حلال', halalUnknown: true });

    expect(data).toMatchObject([{ name: 'Unknown' }]);
  });
});

describe('gender in a query', () => {
  const insertDentists = () =>
    insertStores([
      { name: 'Text', specialty: 'Zahnärztin', category: 'health', ratingAvg: 5 },
      { name: 'Field', specialty: 'Dentist', attributes: ['female_staff'], category: 'health', ratingAvg: 4 },
      { name: 'Layla', specialty: 'طبيب أسنان', category: 'health' },
    ]);

  it.each(['طبيبة أسنان', 'Zahnaerztin', 'female dentist', 'dentiste femme', 'بدي دكتورة سنان قريبة'])(
    'finds only women for %s',
    async q => {
      await insertDentists();

      expect(await searchStoreNames(q)).toEqual(['Text', 'Field']);
    },
  );

  it.each(['Zahnarzt', 'Zahnarzt für meine Frau'])('finds anyone for %s', async q => {
    await insertDentists();

    expect(await searchStoreNames(q)).toHaveLength(3);
  });
});

describe('filters in words', () => {
  it.each([
    ['مطعم مفتوح الآن', ['Always', 'Monday']],
    ['restaurant 24h', ['Always']],
    ['restaurant ouvert dimanche', ['Always', 'Sunday']],
    ['open late', ['Always', 'Sunday']],
  ])('applies the opening time of %s', async (q, expectedNames) => {
    await insertRestaurants([
      { name: 'Always', hours: ALWAYS_OPEN, ratingAvg: 5 },
      { name: 'Monday', hours: { mon: '09:00-17:00' } },
      { name: 'Sunday', hours: { sun: '18:00-23:00' } },
      { name: 'Unknown' },
    ]);
    setCurrentTime('2027-02-01T10:00Z');

    expect(await searchStoreNames(q)).toEqual(expectedNames);
  });

  it.each(['Notapotheke', 'Nachtapotheke'])('lists only the open pharmacies for %s', async q => {
    await insertStores([
      { name: 'Mond Apotheke', category: 'health', hours: ALWAYS_OPEN },
      { name: 'Sonnen Apotheke', category: 'health', hours: { mon: '09:00-17:00' } },
    ]);
    setCurrentTime('2027-02-01T22:00Z');

    expect(await searchStoreNames(q)).toEqual(['Mond Apotheke']);
  });

  it('falls back to unknown hours, but not to a closed store', async () => {
    await insertRestaurants([{ hours: { sun: '18:00-23:00' } }, { name: 'Unknown' }]);
    setCurrentTime('2027-02-01T10:00Z');

    expect(await searchStoreNames('مطعم مفتوح')).toEqual(['Unknown']);
  });

  it('lists the stores with an offer', async () => {
    const [store] = await insertRestaurants([{ name: 'ليلى' }, {}]);
    await insertOffers([store]);

    expect(await searchStoreNames('عروض')).toEqual(['ليلى']);
  });

  it.each([
    ['delivery', 'مطعم توصيل'],
    ['takeaway', 'restaurant à emporter'],
    ['prayer_space', 'مطعم فيه مصلى'],
    ['family_seating', 'مطعم جلسات عائلية'],
    ['wheelchair_access', 'barrierefreies Restaurant'],
    ['card_payment', 'Restaurant mit Kartenzahlung'],
    ['arabic_spoken', 'arabic speaking restaurant'],
  ])('applies the attribute %s', async (attribute, q) => {
    await insertRestaurants([{ name: 'ليلى', attributes: [attribute] }, {}]);

    expect(await searchStoreNames(q)).toEqual(['ليلى']);
  });

  it('applies to the map too', async () => {
    const [store] = await insertRestaurants([{ name: 'ليلى' }, {}]);
    await insertOffers([store]);

    const { data } = await fetchNearby('/map/markers', { q: 'Angebote' });

    expect(data).toMatchObject([{ kind: 'store', name: 'ليلى' }]);
  });

  it('pages through the cheapest first', async () => {
    const stores = await insertRestaurants([{ name: 'Expensive', ratingAvg: 5 }, { name: 'Inexpensive' }]);
    await insertIndexedItem(stores[0], 'شاورما', { price: 9 });
    await insertIndexedItem(stores[1], 'شاورما', { price: 4 });

    const firstPage = await fetchNearby('/stores', { q: 'أرخص شاورما', limit: 1 });
    const lastPage = await fetchNearby('/stores', { q: 'أرخص شاورما', cursor: firstPage.nextCursor });

    expect([...firstPage.data, ...lastPage.data]).toMatchObject([{ name: 'Inexpensive' }, { name: 'Expensive' }]);
  });
});

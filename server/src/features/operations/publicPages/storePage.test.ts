import { beforeEach, describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createItem, insertUnindexedItems, setItemColumns } from '../../../../test/factories/items.ts';
import { createPhotoUrl } from '../../../../test/factories/media.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { createRating, hideRating } from '../../../../test/factories/ratings.ts';
import { createPublishedStore, createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { fetchPageText } from '../../../../test/publicPages.ts';

let owner, store, storePath, target;

beforeEach(async () => {
  owner = await createUser();
  store = await createPublishedStore(owner, { phone: '+49 30 23125084', whatsapp: '+49 171 3920012' });
  storePath = `/share/stores/${store.id}`;
  target = { targetType: 'store', targetId: store.id };
});

function insertItems(itemCount) {
  return insertUnindexedItems(
    store,
    Array.from({ length: itemCount }, (_, index) => ({ title: `Item ${index}` })),
  );
}

function listItemIds(html) {
  return [...html.matchAll(/href="\/share\/items\/([\w-]+)/g)].map(match => match[1]);
}

describe("a store's page", () => {
  it.each(['tel:+493023125084', 'https://wa.me/491713920012', 'destination=52.52,13.405'])('links to %s', async url => {
    expect((await visitorApi.get(storePath)).text).toContain(`${url}"`);
  });

  it('lists the active offers only', async () => {
    await createOffer(owner, store, { title: 'Running offer' });
    await createOffer(owner, store, { title: 'Future offer', startsAt: '2099-01-01' });

    expect((await fetchPageText(storePath)).match(/(Running|Future) offer/g)).toEqual(['Running offer']);
  });

  it('shows six items of a larger catalogue', async () => {
    await insertItems(7);

    expect(listItemIds((await visitorApi.get(storePath)).text)).toHaveLength(6);
  });

  it('links to the catalogue when it has more items', async () => {
    await insertItems(7);

    expect((await visitorApi.get(storePath)).text).toContain(`href="/catalogue/${store.id}?lang=ar"`);
  });

  it('omits a hidden item, also for a request with the token of its owner', async () => {
    await setItemColumns(await createItem(owner, store), { hiddenReason: 'Misleading' });

    expect(listItemIds((await owner.api.get(storePath).expect(200)).text)).toEqual([]);
  });

  it('shows the visible reviews only', async () => {
    await createRating(target, { text: 'Visible review' });
    await hideRating(await createRating(target, { text: 'Hidden review' }));

    expect((await fetchPageText(storePath)).match(/(Visible|Hidden) review/g)).toEqual(['Visible review']);
  });

  it('previews a store without a photo with the app icon', async () => {
    const { text } = await visitorApi.get(`/share/stores/${(await createUnclaimedStore()).id}`);

    expect(text).toMatch(/<meta property="og:image" content="http[^"]+\/static\/icon.png"/);
  });

  it('names its canonical address and its other language', async () => {
    const { text } = await visitorApi.get(`${storePath}?lang=en&utm_source=chat`);

    expect(text).toContain(`<link rel="canonical" href="${store.shareUrl}?lang=en" />`);
    expect(text).toContain(`<link rel="alternate" hreflang="ar" href="${store.shareUrl}?lang=ar" />`);
  });

  it('may be cached for a minute in each language', async () => {
    const { headers } = await visitorApi.get(storePath);

    expect(headers).toMatchObject({
      'cache-control': 'public, max-age=60',
      vary: expect.stringContaining('Accept-Language'),
    });
  });
});

describe("a store's catalogue", () => {
  it('lists each item once over its pages', async () => {
    const items = await insertItems(50);

    const { text: firstPage } = await visitorApi.get(`/catalogue/${store.id}`);
    const [, cursor] = /cursor=([\w-]+)/.exec(firstPage);
    const { text: secondPage } = await visitorApi.get(`/catalogue/${store.id}`).query({ cursor });

    expect(listItemIds(firstPage + secondPage).toSorted()).toEqual(items.map(item => item.id).toSorted());
  });

  it('is a price list while no item has a photo', async () => {
    await insertItems(2);

    expect((await visitorApi.get(`/catalogue/${store.id}`)).text).toContain('class="price-list"');
  });

  it('is a grid once an item has a photo', async () => {
    await insertItems(2);
    await createItem(owner, store, { photos: [await createPhotoUrl(owner)] });

    expect((await visitorApi.get(`/catalogue/${store.id}`)).text).toContain('class="item-grid"');
  });

  it('answers a truncated cursor with the not-found page', async () => {
    const response = await visitorApi.get(`/catalogue/${store.id}?cursor=eyJx`);

    expect(response).toMatchObject({ status: 404, type: 'text/html' });
  });
});

describe("users' text", () => {
  it('is never markup on any page of the store', async () => {
    const markup = `"'><u>text`;
    const specialHours = [{ startDate: '2020-01-01', endDate: '2100-01-01', label: markup, hours: null }];
    const storeTexts = { name: markup, specialty: markup, description: markup, address: markup, specialHours };
    await owner.api.patch(`/stores/${store.id}`).send(storeTexts).expect(200);
    const item = await createItem(owner, store, { title: markup, description: markup });
    const offer = await createOffer(owner, store, { title: markup, conditions: markup, itemId: item.id });
    const author = await createUser({ displayName: markup });
    await author.api
      .post('/ratings')
      .send({ ...target, stars: 4, text: markup })
      .expect(200);

    for (const path of [
      storePath,
      `/share/items/${item.id}`,
      `/share/offers/${offer.id}`,
      `/catalogue/${store.id}`,
      `/poster/${store.id}`,
    ]) {
      const { text } = await visitorApi.get(path).expect(200);
      expect(text, path).toContain('&quot;&#39;&gt;&lt;u&gt;text');
      expect(text, path).not.toContain('<u>');
    }
  });
});

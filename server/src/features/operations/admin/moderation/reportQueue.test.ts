import { beforeEach, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries, postAdminAction } from '../../../../../test/factories/admins.ts';
import { createBanner } from '../../../../../test/factories/content.ts';
import { createPhotoUrl } from '../../../../../test/factories/media.ts';
import { createOffer, createStoreWithOffer } from '../../../../../test/factories/offers.ts';
import { createRating, createRatingTarget } from '../../../../../test/factories/ratings.ts';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

async function createReport(target) {
  await visitorApi
    .post('/reports')
    .send({ ...target, reason: 'spam' })
    .expect(204);
  const reports = await listAdminEntries(admin, 'reports');
  return reports.find(report => report.targetId === target.targetId);
}

function listClosedReports() {
  return listAdminEntries(admin, 'reports', { status: 'closed' });
}

it('shows the text, author and store of a reported item rating', async () => {
  const { store, target } = await createRatingTarget('item');
  const rating = await createRating(target, { stars: 1, text: 'Buy from me' });

  const report = await createReport({ targetType: 'rating', targetId: rating.id });

  expect(report.target).toMatchObject({ title: 'Reem', text: 'Buy from me', stars: 1, storeName: store.name });
});

it('shows the conditions and photo of a reported offer', async () => {
  const { owner, store } = await createRatingTarget();
  const offer = await createOffer(owner, store, { conditions: 'Mondays only', photoUrl: await createPhotoUrl(owner) });

  const report = await createReport({ targetType: 'offer', targetId: offer.id });

  expect(report.target).toMatchObject({ text: 'Mondays only', photos: [offer.photoUrl] });
});

it("does not show a store's photo as its offer's", async () => {
  const { offer } = await createStoreWithOffer();

  const report = await createReport({ targetType: 'offer', targetId: offer.id });

  expect(report.target.photos).toEqual([]);
});

it('shows the link of a reported banner', async () => {
  const banner = await createBanner();

  const report = await createReport({ targetType: 'banner', targetId: banner.id });

  expect(report.target).toMatchObject({ text: banner.targetUrl, storeId: null });
});

it.each([
  ['resolve', 'actioned'],
  ['dismiss', 'dismissed'],
])('closes a report by %s as %s', async (action, resolution) => {
  const { target } = await createRatingTarget();
  const report = await createReport(target);

  await postAdminAction(admin, 'reports', report.id, action);

  expect(await listClosedReports()).toMatchObject([{ id: report.id, resolution }]);
});

it('keeps the first resolution of a report', async () => {
  const { target } = await createRatingTarget();
  const report = await createReport(target);
  await postAdminAction(admin, 'reports', report.id, 'dismiss');

  await postAdminAction(admin, 'reports', report.id, 'resolve');

  expect(await listClosedReports()).toMatchObject([{ resolution: 'dismissed' }]);
});

it('resolves the reports of a hidden store and its items, and no others', async () => {
  const { store, target: itemTarget } = await createRatingTarget('item');
  const { target: otherTarget } = await createRatingTarget();
  await createReport(itemTarget);
  await createReport({ targetType: 'store', targetId: store.id });
  const otherReport = await createReport(otherTarget);

  await postAdminAction(admin, 'stores', store.id, 'hide');

  expect(await listAdminEntries(admin, 'reports')).toEqual([otherReport]);
});

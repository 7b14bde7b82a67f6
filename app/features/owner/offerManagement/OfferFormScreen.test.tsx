import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildOffer, LOCAL_DAY } from '../../../../test/fixtures/offers';
import { buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pickDate, pressControl } from '../../../../test/interactions';
import { createPage, createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { OfferFormScreen } from './OfferFormScreen';

const OFFERS_URL = '/stores/store-1/offers';
const OFFER_URL = '/offers/offer-1';
const LOCAL_DAY_URL = '/stores/store-1/local-day';
const ITEMS_URL = '/stores/store-1/items';

async function renderOfferForm(offer) {
  mockApi.onGet(LOCAL_DAY_URL).reply(200, LOCAL_DAY);
  mockApi.onGet('/stores/store-1').reply(200, buildStore());
  mockApi.onGet(ITEMS_URL).reply(200, createPage([buildItem()]));
  mockApi.onGet(OFFER_URL).reply(200, offer);
  mockApi.onPatch(OFFER_URL).reply(200, offer);
  mockApi.onPost(OFFERS_URL).reply(201, buildOffer());
  await renderScreen(OfferFormScreen, {
    params: { storeId: 'store-1', offerId: offer?.id },
    user: buildUser({ id: 'owner-1' }),
  });
}

async function renderFilledForm() {
  await renderOfferForm();
  await fillFields({ 'Offer title': 'Mint tea', Percentage: '20' });
}

async function saveNewOffer() {
  await pressControl('Save offer');
  return listRequestBodies('post', OFFERS_URL).at(-1);
}

function mockFieldError(path, code) {
  mockApi.onPost(OFFERS_URL).reply(...createProblemReply(422, 'validation_failed', [{ path, code }]));
}

describe('conditions and photo', () => {
  const PHOTO_URL = 'https://api.example.com/media/2.jpg';

  it('saves typed conditions', async () => {
    await renderFilledForm();

    await fillFields({ 'Conditions (optional)': 'Dine-in only' });

    expect(await saveNewOffer()).toMatchObject({ conditions: 'Dine-in only' });
  });

  it('keeps both in an edit of another field', async () => {
    await renderOfferForm(buildOffer({ conditions: 'Dine-in only', photoUrl: PHOTO_URL }));
    await fillFields({ 'Offer title': 'Mint tea' });

    await pressControl('Save offer');

    expect(listRequestBodies('patch', OFFER_URL)).toMatchObject([{ conditions: 'Dine-in only', photoUrl: PHOTO_URL }]);
  });

  it('removes the photo', async () => {
    await renderOfferForm(buildOffer({ photoUrl: PHOTO_URL }));
    await pressControl('Remove photo 1');

    await pressControl('Save offer');

    expect(listRequestBodies('patch', OFFER_URL)).toMatchObject([{ photoUrl: null }]);
  });
});

describe('OfferFormScreen', () => {
  it('defaults to one week for the whole store without a limit', async () => {
    await renderFilledForm();

    expect(await saveNewOffer()).toMatchObject({
      startsAt: '2027-02-12',
      endsAt: '2027-02-18',
      itemId: null,
      maxClaims: null,
    });
  });

  it("starts on the store's date when the phone's is a day ahead", async () => {
    mockApi.onGet(LOCAL_DAY_URL).replyOnce(200, { date: '2027-02-11', endsAt: '2027-02-12T13:00:00Z' });
    await renderFilledForm();

    expect(await saveNewOffer()).toMatchObject({ startsAt: '2027-02-11' });
  });

  it.each([
    ['2027-02-18', '2027-02-18'],
    ['2027-03-01', '2027-03-07'],
  ])('with the first day %s, has the last day %s', async (startsAt, endsAt) => {
    await renderFilledForm();

    await pickDate('First day', startsAt);

    expect(await saveNewOffer()).toMatchObject({ startsAt, endsAt });
  });

  it('does not turn a percentage into an amount', async () => {
    await renderFilledForm();

    await pressControl('Amount off', 'radio');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it("does not turn a saved offer's percentage into an amount", async () => {
    await renderOfferForm(buildOffer({ value: 20 }));

    await pressControl('Amount off', 'radio');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('sends a picked day as a date without a time zone', async () => {
    await renderFilledForm();

    await pickDate('Last day', '2027-03-08');

    expect(await saveNewOffer()).toMatchObject({ endsAt: '2027-03-08' });
  });

  it('saves a free offer after a missing percentage was reported', async () => {
    await renderOfferForm();
    await fillFields({ 'Offer title': 'Mint tea' });
    await pressControl('Save offer');

    await pressControl('Free', 'radio');

    expect(await saveNewOffer()).toMatchObject({ discountType: 'free' });
  });

  it("sends a fixed amount in the store's currency", async () => {
    await renderFilledForm();

    await pressControl('Amount off', 'radio');
    await fillFields({ Amount: '2,50' });

    expect(await saveNewOffer()).toMatchObject({ discountType: 'fixed', value: '2,50', currency: 'EUR' });
  });

  it("offers an item from the second page of the store's items", async () => {
    mockApi.onGet(ITEMS_URL).replyOnce(200, createPage([buildItem({ id: 'item-0', title: 'Soup' })], 'cursor'));
    await renderFilledForm();

    await pressControl('Applies to');
    await pressControl('Show more items');
    await pressControl('Falafel plate', 'radio');

    expect(await saveNewOffer()).toMatchObject({ itemId: 'item-1' });
  });

  it.each([
    ['value', 'percent_out_of_range', 'Enter a percentage from 1 to 100.'],
    ['value', 'discount_above_price', 'The amount is more than the item’s price.'],
    ['endsAt', 'end_before_start', 'The end cannot be before the start.'],
    ['itemId', 'item_not_in_store', "Choose one of this store's items."],
  ])('explains a refusal of %s with %s and keeps the values', async (path, code, expectedMessage) => {
    await renderFilledForm();
    mockFieldError(path, code);

    await saveNewOffer();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Offer title')).toHaveDisplayValue('Mint tea');
  });

  it('clears the error about the order of the dates when the first day changes', async () => {
    await renderFilledForm();
    mockFieldError('endsAt', 'end_before_start');
    await saveNewOffer();

    await pickDate('First day', '2027-02-13');

    expect(screen.queryByText('The end cannot be before the start.')).not.toBeOnTheScreen();
  });

  it('locks the discount after the first claim', async () => {
    await renderOfferForm(buildOffer({ claimCount: 1 }));

    expect(screen.getByText('The discount cannot change after the first claim.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Percentage')).not.toBeOnTheScreen();
  });

  it('does not reopen an offer that was ended today when its title changes', async () => {
    await renderOfferForm(buildOffer({ state: 'ended', endDate: '2027-02-12', endTime: '09:30' }));
    await fillFields({ 'Offer title': 'Brunch' });

    await pressControl('Save offer');

    expect(listRequestBodies('patch', OFFER_URL)[0]).not.toHaveProperty('endsAt');
  });
});

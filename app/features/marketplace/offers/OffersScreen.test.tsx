import { screen } from '@testing-library/react-native';

import { createFakePermissions } from '../../../../test/fakes/fakeServices';
import { buildClaim, buildOffer } from '../../../../test/fixtures/offers';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createPendingReply, getLastQueryParams, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { OffersScreen } from './OffersScreen';

function renderOffers(offers, options) {
  mockApi.onGet('/offers').reply(200, createPage(offers.map(offer => ({ ...offer, distanceKm: 0.4 }))));
  return renderScreen(OffersScreen, options);
}

describe('OffersScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet('/offers').reply(createPendingReply);

    await renderScreen(OffersScreen);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet('/offers').networkErrorOnce();
    await renderOffers([buildOffer()]);

    await pressControl('Try again');

    expect(screen.getByText('Breakfast for two')).toBeOnTheScreen();
  });

  it('asks for a city when there is no origin', async () => {
    await renderOffers([], { services: { permissions: createFakePermissions({ status: 'blocked' }) } });

    expect(screen.getByText('Where shall we look?')).toBeOnTheScreen();
  });

  it('widens the radius from the empty state', async () => {
    await renderOffers([]);

    await pressControl('Widen to 10 km');

    expect(getLastQueryParams('/offers').radius).toBe(10);
  });

  it.each([
    ['Free', 'free'],
    ['Discounts', 'reduced'],
  ])('filters by the %s chip', async (label, expectedType) => {
    await renderOffers([]);

    await pressControl(label);

    expect(getLastQueryParams('/offers').discountType).toBe(expectedType);
  });

  it('filters by category', async () => {
    await renderOffers([]);

    await pressControl(/categor/i);
    await pressControl('Bakeries', 'radio');

    expect(getLastQueryParams('/offers').category).toBe('bakery_sweets');
  });

  it.each([
    ['20% off', { discountType: 'percent', value: 20 }, /20%.? off/],
    ['a whole amount without decimals', { discountType: 'fixed', value: 5, currency: 'EUR' }, '€5 off'],
    ['an amount with cents', { discountType: 'fixed', value: 1.05, currency: 'EUR' }, '€1.05 off'],
    ['the last day', { endDate: '2027-02-12' }, 'Ends today'],
    ['the days left', { endDate: '2027-02-15' }, 'Ends in 3 days'],
    [
      "the days left on the store's date, not the phone's",
      { endDate: '2027-02-12', localDay: { date: '2027-02-11', endsAt: '2027-02-12T13:00:00Z' } },
      'Ends tomorrow',
    ],
    [
      'the days left of an offer that was cached two days ago',
      { endDate: '2027-02-15', localDay: { date: '2027-02-10', endsAt: '2027-02-10T23:00:00Z' } },
      'Ends in 3 days',
    ],
    [
      "that the member's claim of a reopened offer has expired",
      { claimId: 'claim-1', isClaimOpen: false },
      'Code not valid',
    ],
    ['a distant end as a date', { endDate: '2027-03-08' }, 'Until 8 Mar'],
    ['the year of an end in another year', { endDate: '2028-01-31' }, 'Until 31 Jan 2028'],
    ['the last claims', { maxClaims: 10, claimCount: 2 }, '8 vouchers left'],
  ])('shows %s', async (_fact, fields, expectedText) => {
    await renderOffers([buildOffer(fields)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the claim after its creation', async () => {
    mockApi.onPost('/offers/offer-1/claim').reply(201, buildClaim());
    const { onNavigate } = await renderOffers([buildOffer()], { user: buildUser() });

    await pressControl('Claim');

    expect(onNavigate).toHaveBeenCalledWith('Claim', { claimId: 'claim-1' });
  });

  it.each(['Claim', 'My Claims'])('asks a visitor who presses %s to sign in', async label => {
    await renderOffers([buildOffer()]);

    await pressControl(label);

    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
  });
});

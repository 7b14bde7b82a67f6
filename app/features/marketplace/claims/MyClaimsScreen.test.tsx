import { screen } from '@testing-library/react-native';

import { buildCancelledClaim, buildClaim, buildRedeemedClaim } from '../../../../test/fixtures/offers';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { renderScreen } from '../../../../test/renderScreen';
import { MyClaimsScreen } from './MyClaimsScreen';

function mockClaims(claims) {
  mockApi
    .onGet('/me/claims')
    .reply(({ params }) => [200, createPage(claims.filter(claim => claim.status === params.status))]);
}

describe('MyClaimsScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet('/me/claims').reply(createPendingReply);

    await renderScreen(MyClaimsScreen, { user: buildUser() });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet('/me/claims').networkErrorOnce();
    mockClaims([buildClaim()]);
    await renderScreen(MyClaimsScreen, { user: buildUser() });

    await pressControl('Try again');

    expect(screen.getByText('482913')).toBeOnTheScreen();
  });

  it('leads a member without claims to the offers', async () => {
    mockClaims([]);
    const { onNavigate } = await renderScreen(MyClaimsScreen, { user: buildUser() });

    await pressControl('Browse offers');

    expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Offers' });
  });

  it('lists redeemed claims with their date', async () => {
    mockClaims([buildRedeemedClaim()]);
    await renderScreen(MyClaimsScreen, { user: buildUser() });

    await pressControl('Redeemed', 'radio');

    expect(screen.getByText('Redeemed on 11 Feb')).toBeOnTheScreen();
  });

  it('opens a listed claim without a connection', async () => {
    mockClaims([buildClaim()]);
    await renderApp({ user: buildUser() });
    await pressControl('Offers', 'tab');
    await pressControl('My Claims');
    await advanceTime();
    mockApi.onGet('/me/claims/claim-1').networkError();

    await pressControl(/Breakfast for two/);

    expect(screen.getByLabelText('Voucher code: 4 8 2 9 1 3')).toBeOnTheScreen();
  });

  it('lists cancelled claims with their date', async () => {
    mockClaims([buildCancelledClaim()]);
    await renderScreen(MyClaimsScreen, { user: buildUser() });

    await pressControl('Cancelled', 'radio');

    expect(screen.getByText('Cancelled on 11 Feb')).toBeOnTheScreen();
  });

  it('marks a claim whose store is unavailable', async () => {
    mockClaims([buildClaim({ isStoreAvailable: false })]);

    await renderScreen(MyClaimsScreen, { user: buildUser() });

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
  });
});

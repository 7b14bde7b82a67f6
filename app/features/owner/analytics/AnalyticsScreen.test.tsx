import { screen } from '@testing-library/react-native';

import { buildAnalytics, buildDays } from '../../../../test/fixtures/analytics';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { AnalyticsScreen } from './AnalyticsScreen';

const ANALYTICS_URL = '/stores/store-1/analytics';
const OPTIONS = { params: { storeId: 'store-1' }, user: buildUser() };
const THIRTY_DAYS = buildDays(Array.from({ length: 30 }, (_, index) => index + 101));

function renderAnalytics(overrides) {
  mockApi.onGet('/stores/store-1').reply(200, buildStore({ allowedActions: OWNER_ACTIONS }));
  mockApi
    .onGet(ANALYTICS_URL)
    .reply(({ params }) => [200, buildAnalytics(params.days === 30 ? { days: THIRTY_DAYS } : overrides)]);
  return renderScreen(AnalyticsScreen, OPTIONS);
}

describe('AnalyticsScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet(ANALYTICS_URL).reply(createPendingReply);

    await renderScreen(AnalyticsScreen, OPTIONS);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet(ANALYTICS_URL).networkErrorOnce();
    await renderAnalytics();

    await pressControl('Try again');

    expect(screen.getByText('Daily views')).toBeOnTheScreen();
  });

  it('names the store on a retry after both requests have failed', async () => {
    mockApi.onGet('/stores/store-1').networkErrorOnce();
    mockApi.onGet(ANALYTICS_URL).networkErrorOnce();
    await renderAnalytics();

    await pressControl('Try again');

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('states both years of a period that spans them', async () => {
    const days = ['2026-12-31', '2027-01-01'].map(date => ({ ...THIRTY_DAYS[0], date }));

    await renderAnalytics({ days });

    expect(screen.getByText('31 December 2026 to 1 January 2027')).toBeOnTheScreen();
  });

  it('summarizes the chart for screen readers', async () => {
    await renderAnalytics({ days: buildDays([1, 0, 0, 0, 5, 0, 2]) });

    const summary = 'Bar chart of daily views. In total: 8 views. Busiest day: Wednesday 10 February, 5 views.';
    expect(screen.getByLabelText(summary)).toBeOnTheScreen();
  });

  it("names a bar's date, views and promotion", async () => {
    await renderAnalytics({ days: buildDays([0, 0, 0, 0, 0, 0, 1], [6]) });

    expect(screen.getByRole('radio', { name: 'Friday 12 February. 1 view. Promoted day' })).toBeOnTheScreen();
  });

  it('shows the value of the tapped bar of 30', async () => {
    await renderAnalytics();
    await pressControl('Last 30 days', 'radio');

    await pressControl(/^Thursday 14 January/, 'radio');

    expect(screen.getByText('101')).toBeOnTheScreen();
  });

  it('steps from the peak day to the day before', async () => {
    await renderAnalytics();
    await pressControl('Last 30 days', 'radio');

    await pressControl('Previous day');

    expect(screen.getByText('Thursday 11 February')).toBeOnTheScreen();
  });

  it.each([
    [15, 'Up 50% on the previous period'],
    [8, 'Down 20% on the previous period'],
  ])('compares %i calls with the previous 10', async (calls, expectedLabel) => {
    await renderAnalytics({ totals: { calls }, previousTotals: { calls: 10 } });

    expect(screen.getByLabelText(`Calls: ${calls}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows no average for a store without ratings', async () => {
    await renderAnalytics({ totals: { ratingAvg: 0, ratingCount: 0 } });

    expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
  });

  it('compares the complete promoted days with the others', async () => {
    await renderAnalytics({ days: buildDays([10, 20, 30, 40, 50, 60, 1], [3, 4, 5, 6]) });

    expect(screen.getByText('Average views a day: 50 with a promotion, 20 without.')).toBeOnTheScreen();
  });

  it('makes no comparison when every day was promoted', async () => {
    await renderAnalytics({ days: buildDays([1, 2, 3, 4, 5, 6, 7], [0, 1, 2, 3, 4, 5, 6]) });

    expect(screen.queryByText(/with a promotion/)).not.toBeOnTheScreen();
  });

  it('suggests a promotion to a store without views', async () => {
    const { onNavigate } = await renderAnalytics({ days: buildDays([0, 0, 0, 0, 0, 0, 0]) });

    await pressControl('Promote');

    expect(onNavigate).toHaveBeenCalledWith('Promote', { storeId: 'store-1' });
  });

  it("switches to another of the owner's stores", async () => {
    const store = buildStore({ allowedActions: OWNER_ACTIONS });
    mockApi.onGet('/me/stores').reply(200, createPage([store, { ...store, id: 'store-2', name: 'Bakery' }]));
    mockApi.onGet('/stores/store-2/analytics').reply(200, buildAnalytics({ totals: { mapTaps: 1234 } }));
    await renderAnalytics();

    await pressControl(/Jasmine House/);
    await pressControl('Bakery', 'radio');

    expect(screen.getByLabelText('Map taps: 1,234')).toBeOnTheScreen();
  });
});

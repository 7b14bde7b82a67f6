import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildBanner } from '../../../../test/fixtures/content';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { renderScreen } from '../../../../test/renderScreen';
import { PageDots } from '../../../ui/PageDots';
import { Pager } from '../../../ui/Pager';
import { BannerCarousel } from './BannerCarousel';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const TWO_BANNERS = [buildBanner(), buildBanner({ id: 'banner-2', title: 'Arabic lessons' })];

function renderCarousel(banners, { isInViewport = true, isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  return renderScreen(() => <BannerCarousel banners={banners} isInViewport={isInViewport} />);
}

function getActiveIndex() {
  return screen.UNSAFE_getByType(PageDots).props.activeIndex;
}

describe('a banner', () => {
  it('is labelled as an ad even without text', async () => {
    await renderCarousel([buildBanner({ title: null })]);

    expect(screen.getByText('Ad')).toBeOnTheScreen();
  });

  it('opens its target externally', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderCarousel([buildBanner()]);

    await pressControl('Ad. Send parcels', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/cargo');
  });

  it('can be reported', async () => {
    const { onNavigate } = await renderCarousel([buildBanner()]);

    await pressControl('Report this ad');

    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'banner', targetId: 'banner-1' });
  });

  it('disappears at endsAt although the response still holds it', async () => {
    await renderCarousel([buildBanner({ endsAt: '2027-02-12T12:00:02.000Z' })]);
    const title = screen.getByText('Send parcels');

    await advanceTime(2000);

    expect(title).not.toBeOnTheScreen();
  });

  it('is hidden while offline', async () => {
    await renderCarousel([buildBanner()]);
    const title = screen.getByText('Send parcels');

    await act(async () => onlineManager.setOnline(false));

    expect(title).not.toBeOnTheScreen();
  });

  it('is hidden before startsAt', async () => {
    await renderCarousel([buildBanner({ startsAt: '2027-02-13T00:00:00.000Z' })]);

    expect(screen.queryByText('Send parcels')).not.toBeOnTheScreen();
  });
});

describe('BannerCarousel', () => {
  it('advances after five seconds', async () => {
    await renderCarousel(TWO_BANNERS);

    await advanceTime(5000);

    expect(getActiveIndex()).toBe(1);
  });

  it('returns to the first banner after the last', async () => {
    await renderCarousel(TWO_BANNERS);
    await advanceTime(5000);

    await advanceTime(5000);

    expect(getActiveIndex()).toBe(0);
  });

  it('pauses while it is touched', async () => {
    await renderCarousel(TWO_BANNERS);

    // fireEvent stops at the first handler, and the carousel library has its own around the pages.
    fireEvent(screen.UNSAFE_getByType(PageDots), 'touchStart');
    await advanceTime(5000);

    expect(getActiveIndex()).toBe(0);
  });

  it.each([
    ['outside the viewport', { isInViewport: false }],
    ['under reduced motion', { isMotionReduced: true }],
  ])('pauses %s', async (_condition, options) => {
    await renderCarousel(TWO_BANNERS, options);

    await advanceTime(5000);

    expect(getActiveIndex()).toBe(0);
  });
});

describe('many banners', () => {
  const SIX_BANNERS = Array.from({ length: 6 }, (_, index) => buildBanner({ id: `banner-${index}` }));

  function getActiveBannerId() {
    const { pages, activeIndex } = screen.UNSAFE_getByType(Pager).props;
    return pages[activeIndex].id;
  }

  it('are each shown within one cycle', async () => {
    await renderCarousel(SIX_BANNERS);
    const shownIds = [];

    while (shownIds.length < SIX_BANNERS.length) {
      shownIds.push(getActiveBannerId());
      await advanceTime(5000);
    }

    expect(shownIds.sort()).toEqual(SIX_BANNERS.map(banner => banner.id));
  });
});

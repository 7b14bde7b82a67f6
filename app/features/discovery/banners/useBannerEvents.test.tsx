import { Keyboard, Linking, View } from 'react-native';

import { buildBanner } from '../../../../test/fixtures/content';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { BannerCarousel } from './BannerCarousel';

function renderCarousel({ windowY = 100, isInViewport = true } = {}) {
  const banners = [buildBanner({ advertiser: 'Sununu' }), buildBanner({ id: 'banner-2' })];
  View.prototype.measureInWindow.mockImplementation(callback => callback(0, windowY, 358, 124));
  mockApi.onPost(/events$/).reply(204);
  return renderScreen(() => <BannerCarousel banners={banners} isInViewport={isInViewport} />);
}

function listEvents() {
  return mockApi.history.post.map(({ url, data }) => `${JSON.parse(data).kind} ${url.split('/')[2]}`);
}

describe("a banner's view", () => {
  it('is reported for the visible page only', async () => {
    await renderCarousel();

    await advanceTime(2000);

    expect(listEvents()).toEqual(['view banner-1']);
  });

  it('is not reported again when the carousel returns to it', async () => {
    await renderCarousel();
    await advanceTime(5000);
    await advanceTime(5000);

    await advanceTime(4000);

    expect(listEvents()).toEqual(['view banner-1', 'view banner-2']);
  });

  it.each([
    ['within the first second', {}, 900],
    ['below the window', { windowY: 5000 }, 2000],
    ['under the header', { isInViewport: false }, 2000],
  ])('is not reported %s', async (_condition, options, durationMs) => {
    await renderCarousel(options);

    await advanceTime(durationMs);

    expect(listEvents()).toEqual([]);
  });

  it('is not reported behind the keyboard', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValue({ screenY: 400 });
    await renderCarousel({ windowY: 450 });

    await advanceTime(2000);

    expect(listEvents()).toEqual([]);
  });
});

it('reports a tap on a banner', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderCarousel();

  await pressControl('Ad. Sununu. Send parcels', 'link');

  expect(listEvents()).toEqual(['tap banner-1']);
});

import { screen } from '@testing-library/react-native';

import { createFakePermissions } from '../../../../test/fakes/fakeServices';
import { buildArticle, buildLandmark, buildVideoPost } from '../../../../test/fixtures/content';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createPendingReply, createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ExploreScreen } from './ExploreScreen';

function mockContent({ landmarks = [buildLandmark()], posts = [buildArticle(), buildVideoPost()] } = {}) {
  mockApi.onGet('/landmarks').reply(200, createPage(landmarks));
  mockApi
    .onGet('/news')
    .reply(({ params }) => [200, createPage(posts.filter(post => !params.kind || post.kind === params.kind))]);
}

describe('ExploreScreen', () => {
  it('opens the city picker from the title, which names the city', async () => {
    mockContent();
    const { onNavigate } = await renderScreen(ExploreScreen);

    await pressControl(/Explore Berlin/);

    expect(onNavigate).toHaveBeenCalledWith('CityPicker', { purpose: 'browse' });
  });

  it('says that the nearest guides are in other cities', async () => {
    mockContent({ landmarks: [buildLandmark({ distanceKm: 280 })] });

    await renderScreen(ExploreScreen);

    expect(await screen.findByText('Guides in other cities')).toBeOnTheScreen();
  });

  it('opens a landmark', async () => {
    mockContent();
    const { onNavigate } = await renderScreen(ExploreScreen);
    await advanceTime();

    await pressControl(/Brandenburg Gate/);

    expect(onNavigate).toHaveBeenCalledWith('LandmarkDetail', { landmarkId: 'landmark-1' });
  });

  it('opens an article', async () => {
    mockContent();
    const { onNavigate } = await renderScreen(ExploreScreen);

    await pressControl(/The book fair returns/);

    expect(onNavigate).toHaveBeenCalledWith('NewsPost', { postId: 'post-1' });
  });

  it('lists only videos in the Videos section', async () => {
    mockContent();
    await renderScreen(ExploreScreen);

    await pressControl('Videos');

    expect(screen.getByText('Spring')).toBeOnTheScreen();
    expect(screen.queryByText('The book fair returns')).not.toBeOnTheScreen();
  });

  it.each([
    ['Worth a visit', { landmarks: [] }],
    ['News and videos', { posts: [] }],
  ])('hides the section "%s" when it is empty', async (title, content) => {
    mockContent(content);

    await renderScreen(ExploreScreen);
    await advanceTime();

    expect(screen.queryByText(title)).not.toBeOnTheScreen();
  });

  it('shows the empty state when there is no content at all', async () => {
    mockContent({ landmarks: [], posts: [] });

    await renderScreen(ExploreScreen);
    await advanceTime();

    expect(screen.getByText('Nothing to explore yet')).toBeOnTheScreen();
  });

  it('leads from the empty state to the nearby stores', async () => {
    mockContent({ landmarks: [], posts: [] });
    const { onNavigate } = await renderScreen(ExploreScreen);
    await advanceTime();

    await pressControl('Find stores nearby');

    expect(onNavigate).toHaveBeenCalledWith('Search', { startsWith: 'results' });
  });

  it('shows a skeleton for each section while loading', async () => {
    mockApi.onGet().reply(createPendingReply);

    await renderScreen(ExploreScreen);

    expect(screen.getAllByRole('progressbar')).toHaveLength(2);
  });

  it('reloads both sections with one retry', async () => {
    mockApi.onGet(/landmarks|news/).reply(...createProblemReply(500, 'internal_error'));
    await renderScreen(ExploreScreen);
    await advanceTime(10_000);
    mockApi.reset();
    mockContent();

    await pressControl('Try again');
    await advanceTime();

    expect(screen.getByText('Brandenburg Gate')).toBeOnTheScreen();
    expect(screen.getByText('The book fair returns')).toBeOnTheScreen();
  });

  it('lists the news without an origin', async () => {
    mockContent();

    await renderScreen(ExploreScreen, { services: { permissions: createFakePermissions({ status: 'blocked' }) } });

    expect(screen.getByText('The book fair returns')).toBeOnTheScreen();
    expect(screen.queryByText('Worth a visit')).not.toBeOnTheScreen();
  });
});

import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildArticle, buildVideoPost } from '../../../../test/fixtures/content';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { navigationRef } from '../../../navigation/navigationRef';
import { NewsPostScreen } from './NewsPostScreen';

function renderPost(post) {
  mockApi.onGet(`/news/${post.id}`).reply(200, post);
  return renderScreen(NewsPostScreen, { params: { postId: post.id } });
}

describe('NewsPostScreen', () => {
  it('shows the date and the body of an article', async () => {
    await renderPost(buildArticle());

    expect(screen.getByText('12 February 2027')).toBeOnTheScreen();
    expect(screen.getByText('Forty publishers attend.')).toBeOnTheScreen();
  });

  it('mounts no player before the poster is pressed', async () => {
    await renderPost(buildVideoPost());

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });

  it('plays the video when the poster is pressed', async () => {
    await renderPost(buildVideoPost());

    await pressControl('Play video');

    expect(screen.getByTestId('video-player')).toHaveProp('videoId', 'WhWc3b3KhnY');
  });

  it('links to YouTube when embedding fails', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderPost(buildVideoPost());
    await pressControl('Play video');
    fireEvent(screen.getByTestId('video-player'), 'error');

    await pressControl('Watch on YouTube');

    expect(Linking.openURL).toHaveBeenCalledWith('https://www.youtube.com/watch?v=WhWc3b3KhnY');
  });

  it('unmounts the player when another screen opens', async () => {
    await renderPost(buildVideoPost());
    await pressControl('Play video');

    act(() => navigationRef.dispatch(StackActions.push('ScreenUnderTest')));
    await advanceTime();

    expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
  });
});

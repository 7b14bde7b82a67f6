import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { NativeVideoPlayer } from './NativeVideoPlayer';
import { PLAYER_ERROR_MESSAGE } from './playerPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-device-info', () => ({ getBundleId: () => 'com.Qareeb.app' }));

function renderWebViewProps({ videoId = 'aqz-KE-bpKQ', onError = jest.fn() } = {}) {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  render(<NativeVideoPlayer videoId={videoId} onError={onError} />);
  return screen.UNSAFE_getByType(WebView).props;
}

describe('NativeVideoPlayer', () => {
  it('embeds the video from the privacy-enhanced host', () => {
    expect(renderWebViewProps().source.html).toContain('youtube-nocookie.com/embed/aqz-KE-bpKQ?playsinline=1');
  });

  it('uses the lower-case application id as the Referer', () => {
    expect(renderWebViewProps().source.baseUrl).toBe('https://com.qareeb.app/');
  });

  it('encodes markup in videoId', () => {
    expect(renderWebViewProps({ videoId: '"><b>' }).source.html).toContain('/embed/%22%3E%3Cb%3E?');
  });

  it('reports an error that the player posts', () => {
    const onError = jest.fn();

    renderWebViewProps({ onError }).onMessage({ nativeEvent: { data: PLAYER_ERROR_MESSAGE } });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it.each([
    { url: 'https://com.qareeb.app/', isTopFrame: true },
    { url: 'https://www.youtube-nocookie.com/embed/aqz-KE-bpKQ', isTopFrame: true },
    { url: 'https://example.com/frame', isTopFrame: false },
  ])('loads $url inside the player', request => {
    expect(renderWebViewProps().onShouldStartLoadWithRequest(request)).toBe(true);
  });

  it('opens any other page externally', () => {
    const url = 'https://www.youtube.com/watch?v=aqz-KE-bpKQ';

    const shouldLoad = renderWebViewProps().onShouldStartLoadWithRequest({ url, isTopFrame: true });

    expect(shouldLoad).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });
});

import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { buildPlayerHtml, EMBED_URL_PREFIX, PLAYER_ERROR_MESSAGE } from './playerPage';
import type { VideoPlayerProps } from './video';

export function NativeVideoPlayer({ videoId, onError }: VideoPlayerProps): ReactElement {
  // YouTube requires a Referer that identifies the app, and fails with error 153 without one.
  const pageOrigin = `https://${getBundleId().toLowerCase()}`;
  const pageUrl = `${pageOrigin}/`;

  function openExternally(url: string): void {
    Linking.openURL(url).catch(onError);
  }

  function shouldLoadRequest({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
    // Only iOS identifies the request of a subframe.
    if (isTopFrame === false || url === 'about:blank' || url === pageUrl || url.startsWith(EMBED_URL_PREFIX)) {
      return true;
    }
    openExternally(url);
    return false;
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (nativeEvent.data === PLAYER_ERROR_MESSAGE) {
      onError();
    }
  }

  return (
    <WebView
      source={{ html: buildPlayerHtml(videoId, pageOrigin), baseUrl: pageUrl }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onOpenWindow={({ nativeEvent }) => openExternally(nativeEvent.targetUrl)}
      onMessage={handleMessage}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

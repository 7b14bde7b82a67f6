export const EMBED_URL_PREFIX = 'https://www.youtube-nocookie.com/embed/';
export const PLAYER_ERROR_MESSAGE = 'playerError';

/** The page posts PLAYER_ERROR_MESSAGE when the IFrame Player API fails to load or reports an error. */
export function buildPlayerHtml(videoId: string, pageOrigin: string): string {
  const parameters = `playsinline=1&autoplay=1&rel=0&enablejsapi=1&origin=${encodeURIComponent(pageOrigin)}`;

  return `<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>body { background: #000; } iframe { position: fixed; top: 0; left: 0; width: 100%; height: 100%; border: 0; }</style>
    <iframe id="player" src="${EMBED_URL_PREFIX}${encodeURIComponent(videoId)}?${parameters}"
      referrerpolicy="strict-origin-when-cross-origin" allow="autoplay; encrypted-media" allowfullscreen></iframe>
    <script>
      function postPlayerError() { window.ReactNativeWebView.postMessage('${PLAYER_ERROR_MESSAGE}'); }
      function onYouTubeIframeAPIReady() { new YT.Player('player', { events: { onError: postPlayerError } }); }
    </script>
    <script src="https://www.youtube.com/iframe_api" onerror="postPlayerError()"></script>`;
}

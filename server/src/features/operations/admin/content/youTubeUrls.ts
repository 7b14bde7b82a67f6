const VIDEO_ID_PATTERN = /^[\w-]{11}$/;
const HOST_PATTERN = /^((www|m|music)\.)?youtube(-nocookie)?\.com$/;
const VIDEO_PATH_PATTERN = /^\/(?:embed|shorts|live|v)\/([^/]+)/;

/** These embed paths name a playlist and a channel, and happen to be 11 characters long. */
const RESERVED_IDS = ['videoseries', 'live_stream'];

function findIdCandidate({ hostname, pathname, searchParams }: URL): string | null | undefined {
  if (hostname === 'youtu.be') {
    return pathname.split('/')[1];
  }
  if (!HOST_PATTERN.test(hostname)) {
    return null;
  }
  return VIDEO_PATH_PATTERN.exec(pathname)?.[1] ?? searchParams.get('v');
}

/** Returns `null` unless `videoUrl`, with or without its scheme, is the address of one YouTube video. */
export function parseVideoId(videoUrl: string): string | null {
  const url = URL.parse(/^https?:\/\//i.test(videoUrl) ? videoUrl : `https://${videoUrl}`);
  const videoId = url && findIdCandidate(url);
  return videoId && VIDEO_ID_PATTERN.test(videoId) && !RESERVED_IDS.includes(videoId) ? videoId : null;
}

export function buildVideoUrl(videoId: string): string {
  return `https://www.youtube.com/watch?v=${videoId}`;
}

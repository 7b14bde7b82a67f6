import { expect, it } from 'vitest';

import { parseVideoId } from './youTubeUrls.ts';

it.each([
  'https://www.youtube.com/watch?v=aB3_x-9Zq0w',
  'https://m.youtube.com/watch?feature=share&v=aB3_x-9Zq0w&t=42s',
  'http://youtube.com/watch?v=aB3_x-9Zq0w&list=PL123#comments',
  'https://youtu.be/aB3_x-9Zq0w?si=tracking',
  'youtu.be/aB3_x-9Zq0w',
  'WWW.YouTube.com/shorts/aB3_x-9Zq0w/',
  'https://www.youtube.com/live/aB3_x-9Zq0w?feature=shared',
  'https://www.youtube.com/v/aB3_x-9Zq0w',
  'https://www.youtube-nocookie.com/embed/aB3_x-9Zq0w?start=3',
])('reads the id of %s', videoUrl => {
  expect(parseVideoId(videoUrl)).toBe('aB3_x-9Zq0w');
});

it.each([
  'https://youtube.com.example.com/watch?v=aB3_x-9Zq0w',
  'https://example.com/youtu.be/aB3_x-9Zq0w',
  'https://youtu.be/aB3_x-9Zq0wX',
  'https://www.youtube.com/@channel',
  'https://www.youtube.com/playlist?list=PL123',
  'https://www.youtube.com/embed/videoseries?list=PL123',
  'not an address',
])('rejects %s', videoUrl => {
  expect(parseVideoId(videoUrl)).toBeNull();
});

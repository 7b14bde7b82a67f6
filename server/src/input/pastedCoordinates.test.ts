import { expect, it } from 'vitest';

import { formatCoordinates, parseCoordinates } from './pastedCoordinates.ts';

function expectPosition(pastedText, lat, lng) {
  expect(parseCoordinates(pastedText)).toEqual({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });
}

it.each([
  '52.5163, 13.3777',
  '52.5163,13.3777',
  '(52.5163 13.3777)',
  '52,5163, 13,3777',
  '52,5163,13,3777',
  '52,5163; 13,3777',
  '٥٢٫٥١٦٣، ١٣٫٣٧٧٧',
  '52.5163°, 13.3777°',
  '52,51630° N, 13,37770° E',
  `52°30'58.7"N 13°22'39.7"E`,
  '52° 30′ 58,7″ N, 13° 22′ 39,7″ E',
  `N 52° 30.978' E 13° 22.662'`,
  `٥٢°٣٠'٥٨٫٧" شمالًا ١٣°٢٢'٣٩٫٧" شرقاً`,
  'https://www.google.com/maps/@52.5163,13.3777,17z',
  'https://www.google.com/maps/search/?api=1&query=52.5163%2C13.3777',
  'https://www.google.com/maps/search/52.5163,+13.3777?entry=tts',
  'https://maps.apple.com/?ll=52.5163,13.3777&q=100%',
  'https://maps.apple.com/place?coordinate=52.5163%2C13.3777',
  'https://www.openstreetmap.org/#map=17/52.5163/13.3777',
  'https://www.bing.com/maps?cp=52.5163~13.3777&lvl=16',
  'geo:52.5163,13.3777?z=17',
  'Brandenburger Tor https://maps.apple.com/?ll=52.5163,13.3777',
])('reads %s', pastedText => {
  expectPosition(pastedText, 52.5163, 13.3777);
});

it.each([
  'https://www.google.com/maps/place/Gate/@52.4,13.2,12z/data=!4m6!3m5!8m2!3d52.5163!4d13.3777!16s',
  'https://www.openstreetmap.org/?mlat=52.5163&mlon=13.3777#map=12/52.4/13.2',
])('prefers the pin to the centre of the view in %s', mapUrl => {
  expectPosition(mapUrl, 52.5163, 13.3777);
});

it.each(['-34.6, -0.5', '−34,6 −0,5', `34°36'S 0°30'W`])('reads the southern and western position %s', pastedText => {
  expectPosition(pastedText, -34.6, -0.5);
});

it.each([
  '52,13',
  '52.5163',
  '91.5, 13.3',
  '52.5, 181.5',
  '52.5, 13.3, 17.1',
  `52°75'N 13°22'E`,
  'https://maps.app.goo.gl/aB3x9Zq0w',
  'Berlin',
])('rejects %s', pastedText => {
  expect(parseCoordinates(pastedText)).toBeNull();
});

it('reads its own format for whole and tiny degrees', () => {
  expectPosition(formatCoordinates({ lat: 51, lng: 1e-7 }), 51, 0);
});

import { parseCoordinates } from './coordinatesText';

describe('parseCoordinates', () => {
  it.each([
    '52.4865, 13.4394',
    '52.4865,13.4394',
    '(52,4865, 13,4394)',
    '\u200F٥٢٫٤٨٦٥، ١٣٫٤٣٩٤',
    '52.4865° N, 13.4394° E',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({ lat: 52.4865, lng: 13.4394 });
  });

  it.each(['-34.6, -58.38', '34.6° S, 58.38° W'])('reads %j as south and west', text => {
    expect(parseCoordinates(text)).toEqual({ lat: -34.6, lng: -58.38 });
  });

  it.each(['', '52.4865', '91.0, 13.4', '52.4, 181.0', '1.0, 2.0, 3.0', `52°29'11.4"N 13°26'21.8"E`])(
    'rejects %j',
    text => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});

import { detectTextDirection } from './textDirection';

describe('detectTextDirection', () => {
  it.each([
    ['فيلم Spring', 'rtl'],
    ['«25» مطبخًا', 'rtl'],
    ['Welcome to قريب', 'ltr'],
    ['2027', 'ltr'],
  ])('reads %s as %s', (text, expectedDirection) => {
    expect(detectTextDirection(text)).toBe(expectedDirection);
  });
});

import { parseTime } from './parseTime';

describe('parseTime', () => {
  it.each([
    ['9', '09:00'],
    ['18', '18:00'],
    ['930', '09:30'],
    ['130', '01:30'],
    ['1830', '18:30'],
    ['9.30', '09:30'],
    ['9,30', '09:30'],
    ['9h30', '09:30'],
    ['٩:٣٠', '09:30'],
    ['۹٫۳۰', '09:30'],
    ['\u200F 09:30 ', '09:30'],
    ['9:30 PM', '21:30'],
    ['٥ م', '17:00'],
    ['12am', '00:00'],
    ['12pm', '12:00'],
    ['24', '24:00'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTime(text)).toBe(expectedTime);
  });

  it.each(['', '25', '24:01', '9:60', '9.5', '12345', 'noon'])('rejects %j', text => {
    expect(parseTime(text)).toBeNull();
  });
});

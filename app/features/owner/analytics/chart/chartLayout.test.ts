import { canFitWeekdayNames, computeAxisMaximum, computeColumnSpan, listTicks } from './chartLayout';

describe('listTicks', () => {
  it.each([
    [0, [0, 2, 4]],
    [9, [0, 2, 4, 6, 8]],
    [227, [0, 100, 200]],
    [1800, [0, 500, 1000, 1500]],
  ])('gives round ticks for a highest value of %i', (highestValue, expectedTicks) => {
    expect(listTicks(computeAxisMaximum([0, highestValue]))).toEqual(expectedTicks);
  });
});

describe('computeColumnSpan', () => {
  it('puts the first column on the left in a left-to-right layout', () => {
    expect(computeColumnSpan({ index: 0, count: 4, isRtl: false }, 0.5)).toEqual({ x: '6.25%', width: '12.5%' });
  });

  it('puts the first column on the right in a right-to-left layout', () => {
    expect(computeColumnSpan({ index: 0, count: 4, isRtl: true }, 0.5)).toEqual({ x: '81.25%', width: '12.5%' });
  });
});

describe('canFitWeekdayNames', () => {
  it.each([
    [390, 1, true],
    [320, 1, false],
    [390, 2, false],
    [768, 2, true],
  ])('at width %i and fontScale %i is %s', (width, fontScale, expectedResult) => {
    expect(canFitWeekdayNames({ width, fontScale })).toBe(expectedResult);
  });
});

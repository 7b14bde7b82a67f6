import { buildDays } from '../../../../test/fixtures/analytics';
import { computeAverageViews, formatChange } from './statistics';

describe('formatChange', () => {
  it('gives a count when the previous count is 0', () => {
    expect(formatChange(3, 0)).toBe('3');
  });

  it('gives a count when the percentage would round to 0', () => {
    expect(formatChange(998, 1000)).toBe('2');
  });
});

describe('computeAverageViews', () => {
  it('keeps a decimal place for a small average', () => {
    expect(computeAverageViews(buildDays([1, 0, 0]))).toBe(0.3);
  });

  it('rounds a large average to a whole number', () => {
    expect(computeAverageViews(buildDays([100, 0, 0]))).toBe(33);
  });

  it('does not round one view in 30 days to 0', () => {
    expect(computeAverageViews(buildDays([1, ...Array(29).fill(0)]))).toBe(0.03);
  });
});

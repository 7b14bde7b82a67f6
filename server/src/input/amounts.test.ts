import { describe, expect, it } from 'vitest';

import { parseAmount, parseCount, parsePercent } from './amounts.ts';

function matchFieldError(code) {
  return expect.objectContaining({ fieldErrors: [expect.objectContaining({ code })] });
}

describe('parseAmount', () => {
  it.each([
    [3.5, 'EUR', 3.5],
    ['3,50', 'EUR', 3.5],
    ['3.50', 'EUR', 3.5],
    ['٣٫٥٠', 'EUR', 3.5],
    ['۳،۵۰', 'EUR', 3.5],
    ['\u200F 3,50 € ', 'EUR', 3.5],
    ['€3.50', 'EUR', 3.5],
    ['3.5 eur', 'EUR', 3.5],
    ['٣٫٥ يورو', 'EUR', 3.5],
    [',50', 'EUR', 0.5],
    ['0', 'EUR', 0],
    ['1.250,50', 'EUR', 1250.5],
    ['1,250.50', 'EUR', 1250.5],
    ['١٬٢٥٠٫٥٠', 'EUR', 1250.5],
    ['1 250', 'EUR', 1250],
    ['1.250.000', 'EUR', 1_250_000],
    ["1'250.50", 'CHF', 1250.5],
    ['49 kr', 'SEK', 49],
    ['kr.49', 'DKK', 49],
    ['1.250', 'KWD', 1.25],
    ['1,255 د.ت', 'TND', 1.255],
    ['1.250', 'JPY', 1250],
    ['3,-', 'EUR', 3],
    ['3,-- €', 'EUR', 3],
    ['€ 1.250,-', 'EUR', 1250],
    ['4.–', 'CHF', 4],
    ['49:-', 'SEK', 49],
    ['3€50', 'EUR', 3.5],
    ['1.250 € 05', 'EUR', 1250.05],
    ['٣ يورو ٥٠', 'EUR', 3.5],
    ['3 د.ت 500', 'TND', 3.5],
  ])('reads %j in %s as %d', (input, currency, expected) => {
    expect(parseAmount('price', input, currency)).toBe(expected);
  });

  it.each([
    ['1.250', 'EUR', 'amount_ambiguous'],
    ['1,250', 'EUR', 'amount_ambiguous'],
    ['0.125', 'EUR', 'amount_too_precise'],
    [3.505, 'EUR', 'amount_too_precise'],
    ['3.5', 'JPY', 'amount_too_precise'],
    ['', 'EUR', 'amount_invalid'],
    ['3 50', 'EUR', 'amount_invalid'],
    ['3-5', 'EUR', 'amount_invalid'],
    ['3,-5', 'EUR', 'amount_invalid'],
    ['3€5', 'EUR', 'amount_invalid'],
    ['3$50', 'EUR', 'amount_invalid'],
    ['3€-50', 'EUR', 'amount_invalid'],
    ['3,50€50', 'EUR', 'amount_invalid'],
    ['1.2.3', 'EUR', 'amount_invalid'],
    ['1e3', 'EUR', 'amount_invalid'],
    ['5 آلاف', 'EUR', 'amount_invalid'],
    ['3.50 $', 'EUR', 'amount_invalid'],
    ['-3', 'EUR', 'too_small'],
    [1e300, 'EUR', 'too_large'],
  ])('refuses %j in %s with %s', (input, currency, code) => {
    expect(() => parseAmount('price', input, currency)).toThrow(matchFieldError(code));
  });
});

describe('parsePercent', () => {
  it.each([
    [1, 1],
    ['100%', 100],
    ['١٢٫٥٪', 12.5],
  ])('reads %j as %d', (input, expected) => {
    expect(parsePercent('value', input)).toBe(expected);
  });

  it.each([0, 0.5, 101])('refuses %d', input => {
    expect(() => parsePercent('value', input)).toThrow(matchFieldError('percent_out_of_range'));
  });
});

describe('parseCount', () => {
  it.each([
    ['٥٠', 50],
    ['1.000', 1000],
  ])('reads %j as %d', (input, expected) => {
    expect(parseCount('maxClaims', input, 1)).toBe(expected);
  });

  it.each(['2.5', 'ten'])('refuses %j', input => {
    expect(() => parseCount('maxClaims', input, 1)).toThrow(matchFieldError('invalid'));
  });
});

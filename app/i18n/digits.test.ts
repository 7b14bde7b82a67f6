import { extractDigits } from './digits';

describe('extractDigits', () => {
  it.each(['٤٨٢٩١٣', '۴۸۲۹۱۳', '\u200F482 913 '])('reads %j as 482913', typedCode => {
    expect(extractDigits(typedCode)).toBe('482913');
  });
});

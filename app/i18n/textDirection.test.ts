import { detectTextDirection, markTextDirection } from './textDirection';

describe('detectTextDirection', () => {
  it.each([
    ['فيلم Spring', 'rtl'],
    ['«25» مطبخًا', 'rtl'],
    ['Welcome to قريب', 'ltr'],
    ['2027', 'ltr'],
    ['U-Bahn قريب من المحل', 'rtl'],
    ['U-Bahn Rathaus Neukölln قريب جدًا', 'rtl'],
    ['قرب U-Bahn Rathaus Neukölln', 'rtl'],
    ['@om.ahmad https://example.com تابعونا', 'rtl'],
    ['شاورما is the best dish here', 'ltr'],
  ])('reads %s as %s', (text, expectedDirection) => {
    expect(detectTextDirection(text)).toBe(expectedDirection);
  });
});

describe('markTextDirection', () => {
  it.each([
    '+49 171 3920012',
    '+49 (0)30 123-4567',
    '030 / 123 456 78',
    '(030) 1234567',
    '(313) 555-0123',
    '313 555 0123',
    '٠١٧١ ٣٩٢٠٠١٢',
    '@om.ahmad',
    '@om_ahmad_',
    '#Neukölln',
  ])('isolates %s on one line, without the full stop after it', token => {
    expect(markTextDirection(`للتواصل ${token}.`)).toBe(`للتواصل \u2066${token.replaceAll(' ', '\u00A0')}\u2069.`);
  });

  it('separates a link from its closing isolate', () => {
    expect(markTextDirection('موقعنا www.example.com/@om/')).toBe('موقعنا \u2066www.example.com/@om/\u200A\u2069');
  });

  it('marks each Arabic line that starts with a Latin word', () => {
    expect(markTextDirection('Fresh bread\nU-Bahn قريب جدًا')).toBe('Fresh bread\n\u200FU-Bahn قريب جدًا');
  });

  it('marks an English line that starts with an Arabic word', () => {
    expect(markTextDirection('شاورما is great')).toBe('\u200Eشاورما is great');
  });

  it('marks isolated text independently of its sentence', () => {
    expect(markTextDirection('Reason: \u2068SMS غير مرغوب\u2069')).toBe('Reason: \u2068\u200FSMS غير مرغوب\u2069');
  });

  it.each([
    'Call +49 171 3920012',
    'نفتح 09:00 - 18:00',
    'من 01.03.2027 - 05.03.2027',
    'الأسعار 1000 - 2000 يورو',
    'المقاسات 38 40 42 44',
    'راسلونا على om.ahmad@example.com',
    'Review of \u2068مطعم بيت الشام\u2069',
  ])('leaves %s unchanged', text => {
    expect(markTextDirection(text)).toBe(text);
  });
});

import { expect, it } from 'vitest';

import { screenText } from './textScreening.ts';

it.each(['See https://example.com/a', 'www.example.de', 'اطلب من example.xyz الآن', 'wa.me/4917', 'example\u200b.com'])(
  'finds the link in %s',
  text => {
    expect(screenText(text)).toMatchObject([{ reason: 'link' }]);
  },
);

it.each(['What an ASSHOLE!', 'fuuuuck', 'So eine Scheisse', 'شَرمـوطه', 'ابن القحبة'])('finds the word in %s', text => {
  expect(screenText(text)).toMatchObject([{ reason: 'listed_word' }]);
});

it.each([
  '',
  'Very good.It was 4.50 euros',
  'Chicken breast 2 x 500 g',
  'Sizes S, M and L',
  'Classic cocktail',
  'Das Brot ist dick',
  'كسكس وزبدة وخبز من مصر',
  'شكرًا أبو فرج وألكس',
])('finds nothing in "%s"', text => {
  expect(screenText(text)).toEqual([]);
});

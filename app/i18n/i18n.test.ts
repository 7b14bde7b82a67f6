import { i18n } from './i18n';

describe('Arabic plurals', () => {
  it.each([
    [0, 'لا متاجر'],
    [1, 'متجر واحد'],
    [2, 'متجران'],
    [3, '3 متاجر'],
    [11, '11 متجرًا'],
    [100, '100 متجر'],
  ])('counts %i stores as "%s"', (count, expected) => {
    expect(i18n.t('stores.storeCount', { count })).toBe(expected);
  });
});

import cities from './cities.json';
import { findCityInText, getCountryNames, searchCities } from './citySearch';

function searchCityNames(text) {
  return searchCities(text).map(city => city.en);
}

describe('searchCities', () => {
  it.each([
    ['ميونخ', 'Munich'],
    ['München', 'Munich'],
    ['Muenchen', 'Munich'],
    ['munchen', 'Munich'],
    [' MUNICH ', 'Munich'],
    ['مِيـــونِخ', 'Munich'],
    ['\u200Fمیونخ', 'Munich'],
    ['Munich, Germany', 'Munich'],
    ['Kopenhagen', 'Copenhagen'],
    ['Mailand', 'Milan'],
    ['Straßburg', 'Strasbourg'],
    ['Londres', 'London'],
    ['Deutschland', 'Berlin'],
    ['Allemagne', 'Berlin'],
    ['Belin', 'Berlin'],
    ['Hambrug', 'Hamburg'],
    ['دهۆک', 'Duhok'],
    ['lodz', 'Łódź'],
    ['diyarbakir', 'Diyarbakır'],
    ['kobenhavn', 'Copenhagen'],
    ['st louis', 'St. Louis'],
    ['اسطنبول', 'Istanbul'],
    ['القاهره', 'Cairo'],
    ['لاهاى', 'The Hague'],
  ])('finds %j as %s', (text, expectedName) => {
    expect(searchCityNames(text)[0]).toBe(expectedName);
  });

  it('lists a prefix match before a larger city that only contains the text', () => {
    const names = searchCityNames('sta');

    expect(names.indexOf('Stavanger')).toBeLessThan(names.indexOf('Istanbul'));
  });

  it('lists the cities of a country, largest first', () => {
    expect(searchCityNames('المانيا').slice(0, 3)).toEqual(['Berlin', 'Hamburg', 'Munich']);
  });

  it.each(['qqqq', '.*', '😀'])('finds nothing for %j', text => {
    expect(searchCities(text)).toEqual([]);
  });
});

describe('findCityInText', () => {
  it.each([
    ['حلاق في هامبورغ', 'Hamburg', 'حلاق'],
    ['دكتور ببرلين', 'Berlin', 'دكتور'],
    ['حانوت فميونخ', 'Munich', 'حانوت'],
    ['حانوت ف باريس', 'Paris', 'حانوت'],
    ['مطعم فيينا', 'Vienna', 'مطعم'],
    ['New York bakery', 'New York', 'bakery'],
    ['Friseur in Essen', 'Essen', 'Friseur'],
  ])('splits %j into %s and the rest', (text, cityName, remainingText) => {
    expect(findCityInText(text)).toMatchObject({ city: { en: expect.stringContaining(cityName) }, remainingText });
  });

  it.each(['syrisches Essen', 'فتة حمص', 'مطعم باب الحارة', ''])('finds no city in %j', text => {
    expect(findCityInText(text)).toBeUndefined();
  });
});

describe('getCountryNames', () => {
  it('names the country of every city', () => {
    expect(cities.filter(city => getCountryNames(city) === undefined)).toEqual([]);
  });
});

import cities from './cities.json';
import { getCountryNames, searchCities } from './citySearch';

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

describe('getCountryNames', () => {
  it('names the country of every city', () => {
    expect(cities.filter(city => getCountryNames(city) === undefined)).toEqual([]);
  });
});

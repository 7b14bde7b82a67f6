import { describe, expect, it } from 'vitest';

import { parseOsmExport } from './osmParsing.ts';
import { readOsmRow } from './osmRows.ts';

function readTags(tags, position = { lat: 52.5, lng: 13.4 }) {
  return readOsmRow({ rowNumber: 1, position, tags: { name: 'Corner', ...tags } });
}

function parseRows(content) {
  return JSON.parse(parseOsmExport({ file: Buffer.from(JSON.stringify(content)) }).rowBatches[0]);
}

describe('readOsmRow', () => {
  it.each([
    ['new', { amenity: 'fast_food', cuisine: 'pizza; Sudanese' }],
    ['new', { amenity: 'dentist', 'language:ar': 'yes' }],
    ['new', { amenity: 'place_of_worship', religion: 'muslim' }],
    ['review', { shop: 'supermarket', brand: 'Discount', 'diet:halal': 'yes' }],
    ['review', { amenity: 'restaurant', name: 'Al Porto', cuisine: 'italian' }],
    ['review', { amenity: 'restaurant', cuisine: 'oriental' }],
    ['skipped', { amenity: 'restaurant', cuisine: 'italian', 'diet:halal': 'no' }],
    ['review', { leisure: 'fitness_centre', cuisine: 'lebanese' }],
    ['skipped', { 'disused:amenity': 'restaurant', cuisine: 'lebanese' }],
    ['skipped', { shop: 'vacant', cuisine: 'lebanese' }],
    ['skipped', { amenity: 'grave_yard', religion: 'muslim' }],
  ])('gives the outcome %s to %o', (expectedOutcome, tags) => {
    expect(readTags(tags).outcome).toBe(expectedOutcome);
  });

  it('infers neither halal nor a language from a cuisine', () => {
    expect(readTags({ amenity: 'cafe', cuisine: 'arab' }).fields).toMatchObject({ halal: null, attributes: [] });
  });

  it('writes a British address with its number first', () => {
    const tags = { amenity: 'cafe', cuisine: 'arab', 'addr:street': 'High Street', 'addr:housenumber': '12' };

    expect(readTags(tags, { lat: 51.5, lng: -0.1 }).fields.address).toBe('12 High Street');
  });
});

describe('parseOsmExport', () => {
  const tags = { name: 'Corner' };
  const corners = [
    { type: 'node', id: 1, lat: 52, lon: 13 },
    { type: 'node', id: 2, lat: 53, lon: 14 },
  ];
  const geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [13, 52],
        [14, 53],
        [13, 52],
      ],
    ],
  };

  it.each([
    ['a centre', { elements: [{ type: 'way', id: 7, center: { lat: 52.5, lon: 13.5 }, tags }] }],
    ['numbers in quotes', { elements: [{ type: 'way', id: '7', center: { lat: '52.5', lon: '13.5' }, tags }] }],
    ['its nodes', { elements: [{ type: 'way', id: 7, nodes: [1, 2], tags }, ...corners] }],
    ['a GeoJSON polygon', { features: [{ properties: { '@id': 'way/7', ...tags }, geometry }] }],
  ])('positions a way by %s', (_description, content) => {
    expect(parseRows(content)).toMatchObject([{ osmId: 'way/7', position: { lat: 52.5, lng: 13.5 } }]);
  });
});

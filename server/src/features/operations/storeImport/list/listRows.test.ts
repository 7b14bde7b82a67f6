import { describe, expect, it } from 'vitest';

import { readListRow } from './listRows.ts';

function readFields(cells) {
  return readListRow({ rowNumber: 2, cells }, { name: 0, lat: 1, lng: 2 }).fields;
}

describe('readListRow', () => {
  it.each(['52,5', '٥٢٫٥', '5.25E+01', '５２.５'])('reads the latitude %s', lat => {
    expect(readFields(['Cedar', lat, '13'])).toMatchObject({ lat: 52.5, lng: 13 });
  });

  it('removes whole emoji from a name', () => {
    expect(readFields(['Cedar 👨‍🍳 ✅']).name).toBe('Cedar');
  });
});

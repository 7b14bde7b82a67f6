import { describe, expect, it } from 'vitest';

import { timestampInputSchema } from './timestamps.ts';

describe('timestampInputSchema', () => {
  it.each(['2027-03-08T23:00:00Z', '2027-03-08T23:00Z', '2027-03-09T00:00+01:00'])('accepts %s', timestamp => {
    expect(timestampInputSchema.parse(timestamp)).toEqual(new Date('2027-03-08T23:00:00Z'));
  });

  it.each(['2027-03-08T23:00', '2027-02-30T23:00Z', '0000-01-01T00:00Z'])('rejects %s', timestamp => {
    expect(timestampInputSchema.safeParse(timestamp).success).toBe(false);
  });
});

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createImageVariants } from './imageProcessing.ts';

function createJpeg(edgeLength, noise) {
  return sharp({ create: { width: edgeLength, height: edgeLength, channels: 3, background: 'coral', noise } })
    .jpeg()
    .toBuffer();
}

describe('createImageVariants', () => {
  it('keeps the thumbnail of a noisy photo within 30 KB', async () => {
    const jpeg = await createJpeg(480, { type: 'gaussian', mean: 128, sigma: 60 });

    const { thumbnail } = await createImageVariants(jpeg);

    expect(thumbnail.length).toBeLessThanOrEqual(30_000);
  });

  it('processes a large image that is queued behind a truncated one', async () => {
    const jpeg = await createJpeg(2100);

    const results = await Promise.allSettled([jpeg.subarray(0, jpeg.length / 2), jpeg].map(createImageVariants));

    expect(results).toMatchObject([{ reason: { code: 'image_invalid' } }, { status: 'fulfilled' }]);
  });
});

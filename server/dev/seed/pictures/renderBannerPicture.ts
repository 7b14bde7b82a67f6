import sharp from 'sharp';

import { STAR_PATH } from './buildBackgroundSvg.ts';
import { type DemoPicture, loadOverlay } from './renderDemoPicture.ts';

export interface BannerPicture extends Pick<DemoPicture, 'objects'> {
  color: string;
}

function buildBannerSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="420">
    <pattern id="stars" width="120" height="120" patternUnits="userSpaceOnUse">
      <path d="${STAR_PATH}" fill="none" stroke="#FFFFFF" stroke-width="3" stroke-opacity="0.1"/>
    </pattern>
    <rect width="1200" height="420" fill="${color}"/>
    <rect width="1200" height="420" fill="url(#stars)"/>
    <circle cx="220" cy="300" r="275" fill="#FDA085"/>
  </svg>`;
}

/** Returns a 1200×420 JPEG whose right side is free for an Arabic title. */
export async function renderBannerPicture({ color, objects }: BannerPicture): Promise<Buffer> {
  const [mainObject, leftObject, rightObject] = objects;
  const overlays = await Promise.all([
    loadOverlay(mainObject, { size: 200, left: 270, top: 50 }),
    loadOverlay(leftObject, { size: 220, left: 50, top: 165 }),
    loadOverlay(rightObject, { size: 150, left: 250, top: 240 }),
  ]);

  return sharp(Buffer.from(buildBannerSvg(color)))
    .composite(overlays)
    .jpeg({ quality: 90 })
    .toBuffer();
}

import path from 'node:path';

import sharp, { type OutputInfo, type OverlayOptions } from 'sharp';

import { buildBackgroundSvg, type PaletteName } from './buildBackgroundSvg.ts';
import type { ObjectName } from './objectName.ts';

export interface DemoPicture {
  palette: PaletteName;
  objects: [main: ObjectName, left: ObjectName, right: ObjectName];
}

interface Bitmap {
  data: Buffer;
  info: OutputInfo;
}

interface ObjectFrame {
  size: number;
  left: number;
  top: number;
}

const MAIN_FRAME: ObjectFrame = { size: 440, left: 380, top: 280 };
const LEFT_FRAME: ObjectFrame = { size: 260, left: 195, top: 470 };
const RIGHT_FRAME: ObjectFrame = { size: 260, left: 745, top: 470 };
const JPEG_QUALITY = 86;

const backgroundCache = new Map<PaletteName, Promise<Bitmap>>();

function getBackground(palette: PaletteName): Promise<Bitmap> {
  let background = backgroundCache.get(palette);
  if (!background) {
    const svg = Buffer.from(buildBackgroundSvg(palette));
    background = sharp(svg).raw().toBuffer({ resolveWithObject: true });
    backgroundCache.set(palette, background);
  }
  return background;
}

export async function loadOverlay(objectName: ObjectName, { size, left, top }: ObjectFrame): Promise<OverlayOptions> {
  const filePath = path.join(import.meta.dirname, 'objects', `${objectName}.webp`);
  const { data, info } = await sharp(filePath).resize(size).raw().toBuffer({ resolveWithObject: true });
  return { input: data, raw: { width: info.width, height: info.height, channels: info.channels }, left, top };
}

/** Returns a 1200×900 JPEG. */
export async function renderDemoPicture({ palette, objects }: DemoPicture): Promise<Buffer> {
  const [mainObject, leftObject, rightObject] = objects;
  const background = await getBackground(palette);
  const overlays = await Promise.all([
    loadOverlay(mainObject, MAIN_FRAME),
    loadOverlay(leftObject, LEFT_FRAME),
    loadOverlay(rightObject, RIGHT_FRAME),
  ]);

  return sharp(background.data, { raw: background.info })
    .composite(overlays)
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

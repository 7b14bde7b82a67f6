import type { Coordinates } from '../../../../src/input/coordinates.ts';
import type { DemoPicture } from '../../pictures/renderDemoPicture.ts';

/** A real landmark. Its guide omits prices and opening hours, which change. */
export interface DemoLandmark extends Coordinates {
  name: string;
  country: string;
  picture: DemoPicture;
  paragraphs: string[];
}

export const PLOT_HEIGHT = 216;
/** Chart labels have no room to grow further. The selected day's summary repeats them at the full text size. */
export const MAX_LABEL_SCALE = 1.15;

/** Leaves room for the tooltip above the tallest bar. */
const MAX_BAR_HEIGHT = 180;
const MIN_BAR_HEIGHT = 2;
const MIN_AXIS_MAXIMUM = 4;
const MAX_LABELLED_BAR_COUNT = 7;
/** In a narrower window, the names of the weekdays would overlap at the default text size. */
const MIN_WEEKDAY_WINDOW_WIDTH = 360;

/** In a dense chart the bars are too narrow for a label each. */
export function isDenseChart(barCount: number): boolean {
  return barCount > MAX_LABELLED_BAR_COUNT;
}

export function canFitWeekdayNames({ width, fontScale }: { width: number; fontScale: number }): boolean {
  return width >= MIN_WEEKDAY_WINDOW_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
}

export function computeAxisMaximum(values: number[]): number {
  return Math.max(MIN_AXIS_MAXIMUM, ...values);
}

/** Returns 0 and two to four round values up to `axisMaximum`. */
export function listTicks(axisMaximum: number): number[] {
  const maxStep = axisMaximum / 2;
  const magnitude = 10 ** Math.floor(Math.log10(maxStep));
  const step = Math.max(...[magnitude, 2 * magnitude, 5 * magnitude].filter(candidate => candidate <= maxStep));
  return Array.from({ length: Math.floor(axisMaximum / step) + 1 }, (_, index) => index * step);
}

export function computeValueHeight(value: number, axisMaximum: number): number {
  return (value / axisMaximum) * MAX_BAR_HEIGHT;
}

export function computeBarHeight(value: number, axisMaximum: number): number {
  return Math.max(MIN_BAR_HEIGHT, computeValueHeight(value, axisMaximum));
}

/** The horizontal extent of a shape that is centred in its column and fills `fillRatio` of it, in percentages. */
export function computeColumnSpan(
  { index, count, isRtl }: { index: number; count: number; isRtl: boolean },
  fillRatio: number,
): { x: string; width: string } {
  // SVG coordinates do not follow the layout direction.
  const physicalIndex = isRtl ? count - 1 - index : index;
  const columnWidth = 100 / count;
  return { x: `${(physicalIndex + (1 - fillRatio) / 2) * columnWidth}%`, width: `${fillRatio * columnWidth}%` };
}

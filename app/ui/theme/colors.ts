/** These do not follow the colour scheme: they sit on photos, maps and the coral brand surfaces. */
const fixedColors = {
  accent: '#FF7F50',
  accentSoft: '#FDA085',
  onAccent: '#222222',
  inverseSurface: '#222222',
  onInverseSurface: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  selectedSurface: '#FFFFFF',
  inputBackground: '#F3F3F3',
  divider: '#EBEBEB',
  outline: '#8A8A8A',
  text: '#222222',
  textSecondary: '#666666',
  primary: '#C63D1E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFF1EA',
  landmark: '#0B6E75',
  landmarkContainer: '#E3F4F4',
  success: '#17753F',
  successContainer: '#E6F5EC',
  warning: '#7A4E00',
  warningContainer: '#FFF1CC',
  error: '#B9233A',
  errorContainer: '#FDECEE',
  rating: '#CC7F00',
  location: '#1A6FE0',
  contrastSurface: '#000000',
  onContrastSurface: '#FFFFFF',
};

export const darkColors: Colors = {
  ...fixedColors,
  background: '#141211',
  surface: '#201D1B',
  selectedSurface: '#4A4441',
  inputBackground: '#2B2725',
  divider: '#35302D',
  outline: '#857D78',
  text: '#F6F2EF',
  textSecondary: '#B3AAA4',
  primary: '#FF8F66',
  onPrimary: '#222222',
  primaryContainer: '#3A2219',
  landmark: '#5FCFCF',
  landmarkContainer: '#14302F',
  success: '#62D394',
  successContainer: '#16301F',
  warning: '#FFD27A',
  warningContainer: '#3A2D10',
  error: '#FF8D98',
  errorContainer: '#3B1C20',
  rating: '#FFC043',
  location: '#6FAEFF',
  contrastSurface: '#FFFFFF',
  onContrastSurface: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

/** The colour pairs of badges, notices and icon tiles. */
export const tones = {
  neutral: { background: 'inputBackground', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  landmark: { background: 'landmarkContainer', foreground: 'landmark' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  primaryFilled: { background: 'primary', foreground: 'onPrimary' },
  successFilled: { background: 'success', foreground: 'onPrimary' },
  surface: { background: 'surface', foreground: 'text' },
  inverse: { background: 'inverseSurface', foreground: 'onInverseSurface' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

/** `hexColor` is #RRGGBB, and `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Both colours are #RRGGBB, and `secondWeight` is from 0 to 1. */
export function mixColors(firstColor: string, secondColor: string, secondWeight: number): string {
  const channels = [1, 3, 5].map(offset => {
    const first = parseInt(firstColor.slice(offset, offset + 2), 16);
    const second = parseInt(secondColor.slice(offset, offset + 2), 16);
    return Math.round(first + (second - first) * secondWeight);
  });
  return `rgb(${channels.join(', ')})`;
}

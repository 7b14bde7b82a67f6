import type { PaletteMode, PaletteOptions } from '@mui/material';

/**
 * The colours of LOOK.md. Each `light` shade is the container on which its `main` shade is legible. A hovered button
 * has the `dark` shade, which must be lighter than `main` where the button's text is dark.
 */
export const PALETTES: Record<PaletteMode, PaletteOptions> = {
  light: {
    primary: { main: '#C63D1E', light: '#FFF1EA' },
    secondary: { main: '#666666', light: '#F3F3F3' },
    info: { main: '#0B6E75', light: '#E3F4F4' },
    success: { main: '#17753F', light: '#E6F5EC' },
    warning: { main: '#7A4E00', light: '#FFF1CC' },
    error: { main: '#B9233A', light: '#FDECEE' },
    background: { default: '#FAF6F3', paper: '#FFFFFF' },
    text: { primary: '#222222', secondary: '#666666' },
    divider: '#EBEBEB',
  },
  dark: {
    primary: { main: '#FF8F66', light: '#3A2219', dark: '#FFA888', contrastText: '#222222' },
    secondary: { main: '#B3AAA4', light: '#2B2725', dark: '#C9C2BD' },
    info: { main: '#5FCFCF', light: '#14302F' },
    success: { main: '#62D394', light: '#16301F', dark: '#8ADFAF' },
    warning: { main: '#FFD27A', light: '#3A2D10' },
    error: { main: '#FF8D98', light: '#3B1C20', dark: '#FFA9B1', contrastText: '#222222' },
    background: { default: '#141211', paper: '#201D1B' },
    text: { primary: '#F6F2EF', secondary: '#B3AAA4' },
    divider: '#35302D',
  },
};

export const STAR_COLORS = { light: '#CC7F00', dark: '#FFC043' };

/** The coral brand surface is the same in both colour schemes. */
export const BRAND_SURFACE = { background: 'linear-gradient(160deg, #FDA085, #FF7F50)', color: '#222222' };

export type Tone = 'primary' | 'secondary' | 'info' | 'success' | 'warning' | 'error';

export function getToneStyle(tone: Tone): { bgcolor: string; color: string } {
  return { bgcolor: `${tone}.light`, color: `${tone}.main` };
}

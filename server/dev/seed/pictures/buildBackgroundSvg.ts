const palettes = {
  teal: { startColor: '#6CC7BF', endColor: '#14707A' },
  coral: { startColor: '#FFB088', endColor: '#F0643C' },
  saffron: { startColor: '#FFD980', endColor: '#F29A2E' },
  rose: { startColor: '#FFC0C0', endColor: '#DE5F7E' },
  mint: { startColor: '#A9DFC0', endColor: '#3C9E7C' },
  sand: { startColor: '#F3D9B8', endColor: '#C48F5E' },
  sky: { startColor: '#B4DDF7', endColor: '#4C93D6' },
  plum: { startColor: '#B98BCB', endColor: '#5E3580' },
};

export type PaletteName = keyof typeof palettes;

export const STAR_PATH =
  'M60 0L77.6 17.5H102.5V42.4L120 60L102.5 77.6V102.5H77.6L60 120L42.4 102.5H17.5V77.6L0 60L17.5 42.4V17.5H42.4Z';
const ARCH_PATH = 'M340 660V450C340 305 500 260 600 190C700 260 860 305 860 450V660';
const ARCH_OUTLINE_PATH = 'M318 660V450C318 288 490 238 600 160C710 238 882 288 882 450V660';

export function buildBackgroundSvg(palette: PaletteName): string {
  const { startColor, endColor } = palettes[palette];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <defs>
      <linearGradient id="wall" x2="1" y2="1">
        <stop stop-color="${startColor}"/>
        <stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
      <pattern id="stars" width="120" height="120" patternUnits="userSpaceOnUse">
        <path d="${STAR_PATH}" fill="none" stroke="#FFFFFF" stroke-width="3" stroke-opacity="0.2"/>
      </pattern>
      <linearGradient id="arch" x2="0" y2="1">
        <stop stop-color="#FFF8EE" stop-opacity="0.85"/>
        <stop offset="1" stop-color="#FFF8EE" stop-opacity="0.4"/>
      </linearGradient>
      <linearGradient id="floor" x2="0" y2="1">
        <stop stop-color="#FFF8EE" stop-opacity="0.5"/>
        <stop offset="1" stop-color="#FFF8EE" stop-opacity="0.24"/>
      </linearGradient>
      <radialGradient id="shadow">
        <stop stop-color="#2A1208" stop-opacity="0.4"/>
        <stop offset="1" stop-color="#2A1208" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect width="1200" height="900" fill="url(#wall)"/>
    <rect width="1200" height="660" fill="url(#stars)"/>
    <path d="${ARCH_PATH}" fill="${startColor}"/>
    <path d="${ARCH_PATH}" fill="url(#arch)"/>
    <path d="${ARCH_OUTLINE_PATH}" fill="none" stroke="#FFFFFF" stroke-width="5" stroke-opacity="0.65"/>
    <rect y="660" width="1200" height="240" fill="${startColor}"/>
    <rect y="660" width="1200" height="240" fill="url(#floor)"/>
    <ellipse cx="600" cy="692" rx="230" ry="42" fill="url(#shadow)"/>
    <ellipse cx="325" cy="712" rx="150" ry="28" fill="url(#shadow)"/>
    <ellipse cx="875" cy="712" rx="150" ry="28" fill="url(#shadow)"/>
  </svg>`;
}

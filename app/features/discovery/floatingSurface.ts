import type { ViewStyle } from 'react-native';

import { type Colors, shadows } from '../../ui/theme';

/** With larger text, the controls above the map would cover most of it. */
export const MAX_FLOATING_FONT_SCALE = 1.4;

/** The surface of a control above the map. The ring separates it from a dark map, on which a shadow is invisible. */
export function createFloatingSurface(colors: Colors): ViewStyle {
  return { backgroundColor: colors.surface, boxShadow: `0px 0px 0px 1px ${colors.divider}, ${shadows.floating}` };
}

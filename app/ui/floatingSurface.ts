import type { ViewStyle } from 'react-native';

import { type Colors, shadows } from './theme';

/** The surface of a control above the map. The ring separates it from a dark map, on which a shadow is invisible. */
export function createFloatingSurface(colors: Colors): ViewStyle {
  return { backgroundColor: colors.surface, boxShadow: `0px 0px 0px 1px ${colors.divider}, ${shadows.floating}` };
}

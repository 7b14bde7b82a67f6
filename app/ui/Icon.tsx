import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { useIsRtl } from '../i18n/language';
import { type ColorName, useTheme } from './theme';

export type IconName = MaterialDesignIconsIconName;

/** Named for a left-to-right layout, and mirrored in a right-to-left one. */
const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'login',
  'logout',
  'reply',
  'send',
  'star-half-full',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.includes(name);

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

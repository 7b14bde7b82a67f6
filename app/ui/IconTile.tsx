import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radii, type Tone, tones, useTheme } from './theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const borderRadius = isRound ? radii.pill : radii.control;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size * 0.55} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../../ui/theme';

const BAR_HEIGHTS = [4, 6, 9, 14, 10, 20, 28, 16, 24, 36, 28, 18, 32, 22, 12, 17, 10, 6, 4];

export function Waveform(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.waveform}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  bar: { width: 4, borderRadius: radii.pill, backgroundColor: colors.accent },
}));

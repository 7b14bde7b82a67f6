import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from './theme';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();

  return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

export function SheetHandle(): ReactElement {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
}));

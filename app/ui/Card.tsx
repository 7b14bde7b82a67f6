import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { PressableScale } from './PressableScale';
import { createThemedStyles, radii, shadows } from './theme';

interface CardProps {
  /** Wrap the text of a pressable card in a CardSummary. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }

  // Screen readers cannot reach a button inside an accessible element, so the card itself is not one.
  return (
    <PressableScale accessible={false} role="none" onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </PressableScale>
  );
}

/** The part of a pressable Card that screen readers announce as its button. It contains no other button. */
export function CardSummary({ style, children }: Omit<CardProps, 'onPress'>): ReactElement {
  return (
    <View accessible role="button" style={style}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

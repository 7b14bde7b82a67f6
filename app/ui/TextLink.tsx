import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { type ColorName, spacing } from './theme';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A text action without padding, which lines up with the text around it. */
export function TextLink({ label, onPress, color = 'primary', style }: TextLinkProps): ReactElement {
  return (
    <PressableScale hitSlop={spacing.md} onPress={() => onPress()} style={[styles.link, style]}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%' },
});

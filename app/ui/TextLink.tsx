import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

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
    <PressableScale hitSlop={spacing.md} onPress={() => onPress()} style={style}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </PressableScale>
  );
}

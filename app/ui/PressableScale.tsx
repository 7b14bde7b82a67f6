import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 100 };

export const PressRetentionContext = createContext<PressableProps['pressRetentionOffset']>(undefined);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shrinks while it is pressed. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const pressRetentionOffset = useContext(PressRetentionContext);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      pressRetentionOffset={pressRetentionOffset}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}

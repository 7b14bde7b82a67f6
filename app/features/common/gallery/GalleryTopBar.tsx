import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BackButton } from '../../../ui/BackButton';
import type { IconButtonVariant } from '../../../ui/IconButton';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { useStatusBarOverride } from '../../../ui/statusBar';
import { Text } from '../../../ui/Text';
import { createThemedStyles, spacing } from '../../../ui/theme';

const FADE_TIMING = { duration: 150 };

export interface GalleryTopBarProps {
  /** False while the buttons float on a photo. */
  isSolid: boolean;
  title: string | undefined;
  renderActions?: (variant: IconButtonVariant) => ReactNode;
  /** Reports the bar without `children`. */
  onLayout: (event: LayoutChangeEvent) => void;
  /** Pinned below the bar. */
  children: ReactNode;
}

export function GalleryTopBar({ isSolid, title, renderActions, onLayout, children }: GalleryTopBarProps): ReactElement {
  const styles = useStyles();
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSolid ? 1 : 0, FADE_TIMING) }));
  const variant = isSolid ? 'neutral' : 'floating';
  useStatusBarOverride(isSolid ? undefined : 'light');

  return (
    <View style={[styles.overlay, !isSolid && styles.passThrough, title !== undefined && styles.opaque]}>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <View onLayout={onLayout} style={styles.passThrough}>
        <ScreenHeader>
          <BackButton variant={variant} />
          <View style={styles.title}>
            {title !== undefined && (
              <Text variant="title" numberOfLines={1}>
                {title}
              </Text>
            )}
          </View>
          {renderActions?.(variant)}
        </ScreenHeader>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  // A fling reaches the title before the background has faded in.
  opaque: { backgroundColor: colors.background },
  background: { position: 'absolute', inset: 0, backgroundColor: colors.background, pointerEvents: 'none' },
  title: { flex: 1, marginStart: spacing.xs, pointerEvents: 'none' },
}));

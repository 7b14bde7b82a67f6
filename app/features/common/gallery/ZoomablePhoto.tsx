import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { useTheme } from '../../../ui/theme';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomablePhotoProps {
  url: string;
  /** Read by screen readers. */
  label: string;
  size: { width: number; height: number };
  /** While it is true, a drag moves the photo. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Keeps the edges of a scaled frame outside the viewport, whose extent on this axis is `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomablePhoto({ url, label, size, isZoomed, onZoomChange }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { CachedImage } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { width, height } = size;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    enabled: status === 'loaded',
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const doubleTapGesture = useTapGesture({
    enabled: status === 'loaded',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const targetScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      // These offsets keep the tapped point under the finger.
      offsetX.set(withTiming((width / 2 - x) * (targetScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (targetScale - 1)));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  if (status === 'failed') {
    return (
      <View style={size}>
        <EmptyState illustration="antenna" title={t('common.errorTitle')} message={t('gallery.loadFailed')} isCompact>
          <Button label={t('common.retry')} variant="tonal" onPress={() => setStatus('loading')} />
        </EmptyState>
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={[styles.viewport, size]}>
        {status === 'loading' && (
          <ActivityIndicator size="large" color={colors.primary} style={StyleSheet.absoluteFill} />
        )}
        <Animated.View style={[size, animatedStyle]}>
          <CachedImage
            url={url}
            resizeMode="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { artwork, type ArtworkName } from '../../../../ui/artwork';
import { Text } from '../../../../ui/Text';
import { lightColors, radii, shadows, spacing, type Tone, tones } from '../../../../ui/theme';

/** `x` and `y` are offsets from the centre of the rings. */
interface CanvasPosition {
  x?: number;
  y?: number;
  rotationDegrees?: number;
}

function CanvasLayer({
  x = 0,
  y = 0,
  rotationDegrees = 0,
  children,
}: CanvasPosition & { children: ReactNode }): ReactElement {
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${rotationDegrees}deg` }];

  return <View style={[styles.layer, { transform }]}>{children}</View>;
}

/** Text that is part of a picture, so the system's font size does not apply to it. */
export function CanvasText(textProps: ComponentProps<typeof Text>): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

export function CanvasDisc({
  size,
  children,
  ...position
}: CanvasPosition & { size: number; children: ReactNode }): ReactElement {
  return (
    <CanvasLayer {...position}>
      <View style={[styles.disc, { width: size, height: size }]}>{children}</View>
    </CanvasLayer>
  );
}

export function CanvasArtwork({
  name,
  size,
  ...position
}: CanvasPosition & { name: ArtworkName; size: number }): ReactElement {
  return (
    <CanvasDisc size={size} {...position}>
      <Image source={artwork[name]} style={styles.artwork} />
    </CanvasDisc>
  );
}

export function CanvasLabel({
  label,
  tone = 'surface',
  ...position
}: CanvasPosition & { label: string; tone?: Tone }): ReactElement {
  const { background, foreground } = tones[tone];

  return (
    <CanvasLayer {...position}>
      <View style={[styles.label, { backgroundColor: lightColors[background] }]}>
        <CanvasText variant="title" color={foreground}>
          {label}
        </CanvasText>
      </View>
    </CanvasLayer>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: lightColors.surface,
    boxShadow: shadows.floating,
  },
  artwork: { width: '64%', height: '64%' },
  label: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});

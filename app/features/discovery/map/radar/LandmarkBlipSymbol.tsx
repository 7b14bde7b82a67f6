import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { PIN_IMAGES } from '../../../../services/device/map/mapAppearance';
import { BLIP_SIZE } from './dialLayout';

export function LandmarkBlipSymbol(): ReactElement {
  return <Image source={PIN_IMAGES.landmark} resizeMode="contain" style={styles.star} />;
}

const styles = StyleSheet.create({
  // A star looks smaller than a circle of the same width.
  star: { width: BLIP_SIZE, height: BLIP_SIZE, transform: [{ scale: 1.2 }] },
});

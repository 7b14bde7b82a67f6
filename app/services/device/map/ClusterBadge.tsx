import type { ReactElement } from 'react';
import { Image, Text, View } from 'react-native';

import { applyOpacity, createThemedStyles, radii, typography } from '../../../ui/theme';
import type { MapCluster } from './map';
import { MARKER_LAYOUTS, PROMOTED_BADGE_IMAGE } from './mapAppearance';

const MAX_DISPLAYED_COUNT = 999;

export function ClusterBadge({ cluster }: { cluster: MapCluster }): ReactElement {
  const styles = useStyles();
  const { count, isCountExact, isLandmark, hasPromotedStore } = cluster;
  const isCapped = !isCountExact || count > MAX_DISPLAYED_COUNT;

  // Android clips a marker unless its one child has a fixed size and is exempt from view flattening.
  return (
    <View collapsable={false} style={[styles.ring, isLandmark && styles.landmarkRing]}>
      <View style={[styles.circle, isLandmark && styles.landmarkCircle]}>
        <Text
          allowFontScaling={false}
          style={[styles.count, isCapped && styles.cappedCount, isLandmark && styles.landmarkCount]}
        >
          {isCapped ? `${Math.min(count, MAX_DISPLAYED_COUNT)}+` : count}
        </Text>
      </View>
      {hasPromotedStore && <Image source={PROMOTED_BADGE_IMAGE} fadeDuration={0} style={styles.promotedBadge} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    width: MARKER_LAYOUTS.cluster.width,
    height: MARKER_LAYOUTS.cluster.height,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accent, 0.32),
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  count: { ...typography.label, color: colors.primary },
  cappedCount: { fontSize: typography.labelSmall.fontSize },
  promotedBadge: { position: 'absolute', top: 0, end: 0, width: 20, height: 20 },
  landmarkRing: { backgroundColor: applyOpacity(colors.landmark, 0.32) },
  landmarkCircle: { borderColor: colors.landmark },
  landmarkCount: { color: colors.landmark },
}));

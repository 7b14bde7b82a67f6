import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { computeBearingDegrees, computeDistanceKm } from '../../common/location/geometry';
import { getCompassPoint } from './compass';

/** The distance and the compass direction from `origin` to `destination`. The arrow assumes that north is up. */
export function DirectionLabel({
  origin,
  destination,
}: {
  origin: Coordinates;
  destination: Coordinates;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const bearingDegrees = computeBearingDegrees(origin, destination);

  return (
    <View style={styles.row}>
      <View style={styles.values}>
        <Text variant="label">{formatDistance(computeDistanceKm(origin, destination))}</Text>
        <Text variant="labelSmall" color="textSecondary">
          {t(`map.compass.${getCompassPoint(bearingDegrees)}`)}
        </Text>
      </View>
      {!isNarrow && (
        <View style={{ transform: [{ rotate: `${Math.round(bearingDegrees)}deg` }] }}>
          <IconTile icon="navigation" size={32} isRound />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  values: { alignItems: 'flex-end' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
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
  const bearingDegrees = computeBearingDegrees(origin, destination);

  return (
    <View accessible style={styles.column}>
      <View style={{ transform: [{ rotate: `${Math.round(bearingDegrees)}deg` }] }}>
        <IconTile icon="navigation" size={30} isRound />
      </View>
      <Text variant="caption" weight="semiBold">
        {formatDistance(computeDistanceKm(origin, destination))}
      </Text>
      <Text variant="labelSmall" color="textSecondary">
        {t(`map.compass.${getCompassPoint(bearingDegrees)}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', minWidth: 60 },
});

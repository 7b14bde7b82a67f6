import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useServices } from '../../../services/services';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { computeRegionAround } from '../../common/location/geometry';
import { useIsTextLarge } from '../../../ui/fontScale';

const MAP_MARGIN_FACTOR = 1.1;

interface ServiceAreaSummaryProps {
  center: Coordinates;
  radiusKm: number;
}

/** The area that a store without an address serves. Its map has no pin and opens no directions. */
export function ServiceAreaSummary({ center, radiusKm }: ServiceAreaSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const isTextLarge = useIsTextLarge();
  const region = computeRegionAround(center, radiusKm * MAP_MARGIN_FACTOR);

  return (
    <View style={[styles.summary, !isTextLarge && styles.row]}>
      <View aria-hidden style={styles.frame}>
        {MapView ? (
          <View style={styles.map}>
            <MapView
              key={JSON.stringify(region)}
              initialRegion={region}
              pins={[]}
              circle={{ center, radiusKm }}
              isStatic
            />
          </View>
        ) : (
          <Icon name="map-marker-radius-outline" size={36} color="primary" />
        )}
      </View>
      <View style={[styles.texts, !isTextLarge && styles.textsInRow]}>
        <Text variant="subtitle">{t('storeDetail.serviceRadius', { radiusKm })}</Text>
        <Text variant="caption" color="textSecondary">
          {t('storeDetail.serviceAreaHint')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 112,
    height: 96,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  map: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  texts: { gap: 2 },
  textsInRow: { flex: 1 },
}));

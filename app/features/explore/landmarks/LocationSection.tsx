import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { useServices } from '../../../services/services';
import { SectionHeader } from '../../../ui/SectionHeader';
import { radii, spacing } from '../../../ui/theme';
import { computeRegionAround } from '../../common/location/geometry';
import { MiniMap } from '../../common/location/MiniMap';
import { openDirections } from '../../common/location/openDirections';

const MAP_RADIUS_KM = 0.3;

/** Renders nothing in a build that has no MapView. */
export function LocationSection({ landmark }: { landmark: Schemas['Landmark'] }): ReactElement | null {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { id, name, lat, lng } = landmark;

  if (!MapView) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('landmarks.location')} />
      <MiniMap
        pin={{ id, lat, lng, kind: 'landmark', label: name }}
        region={computeRegionAround(landmark, MAP_RADIUS_KM)}
        onPress={() => openDirections(landmark)}
        style={styles.map}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 150, marginHorizontal: spacing.lg, marginTop: spacing.sm, borderRadius: radii.card },
});

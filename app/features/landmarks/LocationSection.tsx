import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../services/api/apiTypes';
import { useServices } from '../../services/services';
import { PressableScale } from '../../ui/PressableScale';
import { SectionHeader } from '../../ui/SectionHeader';
import { radii, spacing } from '../../ui/theme';
import { computeRegionAround } from '../location/geometry';
import { openDirections } from '../location/openDirections';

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
      <PressableScale
        aria-label={t('landmarks.openInMaps')}
        onPress={() => openDirections(landmark)}
        style={styles.frame}
      >
        <View aria-hidden style={styles.map}>
          <MapView
            key={`${lat},${lng}`}
            initialRegion={computeRegionAround(landmark, MAP_RADIUS_KM)}
            pins={[{ id, lat, lng, kind: 'landmark', label: name }]}
            isStatic
          />
        </View>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', marginHorizontal: spacing.lg, marginTop: spacing.sm, borderRadius: radii.card },
  map: { height: 150, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { OriginChip } from '../../common/location/OriginChip';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';
import { LandmarkList } from './LandmarkList';
import { LandmarkMap } from './LandmarkMap';
import { areLandmarksDistant, useNearestLandmarks } from './useNearestLandmarks';
import { LimitedFontScale } from '../../../ui/fontScale';

export function LandmarksScreen({ navigation, route }: StackScreenProps<'Landmarks'>): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const origin = useSearchOrigin();
  const landmarks = useNearestLandmarks().data ?? [];
  const isNarrowLayout = useIsNarrowLayout();
  const isMapSelected = route.params?.view === 'map';

  const headerActions = (
    <>
      {!isNarrowLayout && <OriginChip />}
      {MapView && (
        <IconButton
          icon={isMapSelected ? 'view-agenda-outline' : 'map-outline'}
          label={t(isMapSelected ? 'landmarks.showList' : 'landmarks.showMap')}
          onPress={() => navigation.setParams({ view: isMapSelected ? 'list' : 'map' })}
        />
      )}
    </>
  );

  // The list supplies the loading, empty and error states of both views.
  return (
    <Screen title={t('landmarks.title')} headerActions={headerActions}>
      {isNarrowLayout && (
        <View style={styles.originRow}>
          <LimitedFontScale>
            <OriginChip />
          </LimitedFontScale>
        </View>
      )}
      {areLandmarksDistant(landmarks) && (
        <LimitedFontScale>
          <Notice tone="landmark" message={t('landmarks.distantNotice')} style={styles.notice} />
        </LimitedFontScale>
      )}
      {isMapSelected && MapView && origin && landmarks.length > 0 ? (
        <LandmarkMap key={origin.city?.id} MapView={MapView} origin={origin} nearestLandmarks={landmarks} />
      ) : (
        <LandmarkList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  originRow: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { BodyText } from '../../../ui/BodyText';
import { Button } from '../../../ui/Button';
import { SectionHeader } from '../../../ui/SectionHeader';
import { ShareButton } from '../../../ui/ShareButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { GalleryQueryView } from '../../common/gallery/GalleryQueryView';
import { GalleryScreen } from '../../common/gallery/GalleryScreen';
import { openDirections } from '../../common/location/openDirections';
import { LandmarkFacts } from '../../discovery/landmarkCards/LandmarkFacts';
import { LocationSection } from './LocationSection';
import { NearbyStoresSection } from './NearbyStoresSection';

function LandmarkDetail({ landmark }: { landmark: Schemas['Landmark'] }): ReactElement {
  const { t } = useTranslation();

  const heading = (
    <>
      <Text role="heading" variant="headline">
        {landmark.name}
      </Text>
      <LandmarkFacts landmark={landmark} />
    </>
  );

  return (
    <GalleryScreen
      photoUrls={landmark.photos}
      title={landmark.name}
      heading={heading}
      renderActions={variant => (
        <ShareButton title={landmark.name} path={`landmarks/${landmark.id}`} variant={variant} />
      )}
      footer={<Button label={t('common.directions')} icon="directions" onPress={() => openDirections(landmark)} />}
    >
      <View style={styles.sections}>
        <View style={styles.guide}>
          <SectionHeader title={t('landmarks.guide')} />
          <BodyText text={landmark.guide} />
        </View>
        <LocationSection landmark={landmark} />
        <NearbyStoresSection landmark={landmark} />
      </View>
    </GalleryScreen>
  );
}

export function LandmarkDetailScreen({ route }: StackScreenProps<'LandmarkDetail'>): ReactElement {
  const landmarkQuery = useApiQuery('/landmarks/{id}', { path: { id: route.params.landmarkId } });

  return (
    <GalleryQueryView query={landmarkQuery}>
      {landmark => <LandmarkDetail key={landmark.id} landmark={landmark} />}
    </GalleryQueryView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  guide: { gap: spacing.xs },
});

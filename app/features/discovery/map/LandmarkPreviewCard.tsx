import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { Badge } from '../../../ui/Badge';
import { MetaRow } from '../../../ui/MetaRow';
import { computeDistanceKm } from '../../common/location/geometry';
import { openDirections } from '../../common/location/openDirections';
import { PreviewCard } from './PreviewCard';

interface LandmarkPreviewCardProps {
  landmark: Schemas['NearbyLandmark'];
  origin: Coordinates;
  onClose: () => void;
}

export function LandmarkPreviewCard({ landmark, origin, onClose }: LandmarkPreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();

  return (
    <PreviewCard
      name={landmark.name}
      photoUrl={landmark.thumbnailUrl}
      placeholderIcon="bank-outline"
      openLabel={t('landmarks.readGuide')}
      onOpen={() => navigation.navigate('LandmarkDetail', { landmarkId: landmark.id })}
      onOpenDirections={() => openDirections(landmark)}
      onClose={onClose}
    >
      <MetaRow>
        <Badge label={t('landmarks.landmark')} icon="bank" tone="landmark" />
        {formatDistance(computeDistanceKm(origin, landmark))}
      </MetaRow>
    </PreviewCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';
import { LandmarkRowCard } from '../../discovery/landmarkCards/LandmarkRowCard';
import { useNearestLandmarks } from './useNearestLandmarks';
import { NoOriginView } from '../../common/location/NoOriginView';

export function LandmarkList(): ReactElement {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const landmarksQuery = useNearestLandmarks();

  if (!origin) {
    return <NoOriginView />;
  }
  return (
    <PaginatedList
      query={landmarksQuery}
      renderItem={landmark => <LandmarkRowCard landmark={landmark} />}
      emptyState={
        <EmptyState illustration="building" title={t('landmarks.emptyTitle')} message={t('landmarks.emptyMessage')} />
      }
    />
  );
}

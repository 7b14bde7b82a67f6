import type { ReactElement } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { computeDistanceKm } from '../../common/location/geometry';
import { StoreDistance } from '../../marketplace/stores/StoreDistance';
import { StoreRowCard } from '../../marketplace/stores/StoreRowCard';
import { DirectionLabel } from './DirectionLabel';

interface NearbyStoreRowProps {
  store: Schemas['NearbyStore'];
  origin: Coordinates;
  /** Called in addition to opening the store. */
  onOpen?: () => void;
}

/** A row that points from `origin` to the store, unless the store's position is approximate. */
export function NearbyStoreRow({ store, origin, onOpen }: NearbyStoreRowProps): ReactElement {
  const trailing = store.serviceRadiusKm ? (
    <StoreDistance store={store} distanceKm={computeDistanceKm(origin, store)} />
  ) : (
    <DirectionLabel origin={origin} destination={store} />
  );

  return <StoreRowCard store={store} trailing={trailing} onOpen={onOpen} />;
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { MapMode } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Screen } from '../../../ui/Screen';
import { createThemedStyles, shadows } from '../../../ui/theme';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { LocationBanner } from '../../common/location/LocationBanner';
import { setIsBannerDismissed } from '../../common/location/locationSlice';
import { MapBanner } from '../banners/MapBanner';
import { MapControls } from './MapControls';
import { Radar } from './radar/Radar';
import { StoreMap } from './StoreMap';
import { NoOriginView } from '../../common/location/NoOriginView';

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const searchQuery = useStoreSearchQuery();
  const [mode, setMode] = useState<MapMode>('map');
  const isDeviceLocated = useAppSelector(state => state.location.device.status === 'located');
  const dispatch = useAppDispatch();
  const isLocationBannerDismissed = useAppSelector(state => state.location.isBannerDismissed);
  const [isAdHidden, setIsAdHidden] = useState(false);

  /** One banner at a time, because two would cover most of a small map. */
  function renderBanner(): ReactElement | null {
    if (!isDeviceLocated && !isLocationBannerDismissed) {
      return <LocationBanner onDismiss={() => dispatch(setIsBannerDismissed(true))} style={styles.locationBanner} />;
    }
    return isAdHidden ? null : <MapBanner onHide={() => setIsAdHidden(true)} />;
  }

  if (mode === 'radar') {
    return (
      <View style={styles.radarScreen}>
        <MapControls mode={mode} onModeChange={setMode} />
        {searchQuery ? <Radar searchQuery={searchQuery} /> : <NoOriginView />}
      </View>
    );
  }
  return (
    <Screen isTabRoot>
      <StoreMap header={<MapControls mode={mode} onModeChange={setMode} />} banner={renderBanner()} />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  radarScreen: { flex: 1, backgroundColor: colors.primaryContainer },
  locationBanner: { boxShadow: shadows.floating },
}));

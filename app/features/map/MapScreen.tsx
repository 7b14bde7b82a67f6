import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../services/services';
import { Screen } from '../../ui/Screen';
import { createThemedStyles, spacing } from '../../ui/theme';
import { useStoreSearchQuery } from '../discovery/useStoreSearchQuery';
import { LocationBanner } from '../location/LocationBanner';
import { MapControls } from './MapControls';
import { NoOriginView } from './NoOriginView';
import { Radar } from './radar/Radar';
import { StoreMap } from './StoreMap';

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices();
  const searchQuery = useStoreSearchQuery();
  const [mode, setMode] = useState<'map' | 'radar'>('map');
  const [isBannerVisible, setIsBannerVisible] = useState(true);

  if (mode === 'radar') {
    return (
      <View style={styles.radarScreen}>
        <MapControls nextMode={MapView ? 'map' : 'list'} onSwitchMode={() => setMode('map')} />
        {searchQuery ? <Radar searchQuery={searchQuery} /> : <NoOriginView />}
      </View>
    );
  }
  return (
    <Screen isTabRoot>
      <StoreMap
        header={<MapControls nextMode="radar" onSwitchMode={() => setMode('radar')} />}
        banner={isBannerVisible && <LocationBanner onDismiss={() => setIsBannerVisible(false)} style={styles.banner} />}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  radarScreen: { flex: 1, backgroundColor: colors.primaryContainer },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
}));

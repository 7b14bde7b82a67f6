import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LimitedFontScale } from '../../../ui/fontScale';
import { createThemedStyles, spacing } from '../../../ui/theme';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { MapModeButton, type MapModeProps } from '../map/MapModeButton';
import { Radar } from '../map/radar/Radar';
import { StoreMap } from '../map/StoreMap';

interface ResultsMapProps extends MapModeProps {
  searchQuery: StoreSearchQuery;
}

/** The results on the map or on the Radar, with the button that switches between them. */
export function ResultsMap({ searchQuery, mode, onModeChange }: ResultsMapProps): ReactElement {
  const styles = useStyles();
  const header = (
    <View style={styles.header}>
      <LimitedFontScale>
        <MapModeButton mode={mode} onModeChange={onModeChange} />
      </LimitedFontScale>
    </View>
  );

  if (mode === 'map') {
    return <StoreMap searchText={searchQuery.q} header={header} />;
  }
  return (
    <View style={styles.radar}>
      {header}
      <Radar searchQuery={searchQuery} showsHeading={false} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    zIndex: 1,
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  radar: { flex: 1, backgroundColor: colors.primaryContainer },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../state/hooks';
import { LimitedFontScale } from '../../../ui/fontScale';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { spacing } from '../../../ui/theme';
import { ActiveFilterChips } from '../../common/filters/ActiveFilterChips';
import { FilterButton } from '../../common/filters/FilterButton';
import { OpenTimeChip } from '../../common/filters/OpenTimeChip';
import { SearchLauncher } from '../voiceSearch/SearchLauncher';
import { MapModeButton, type MapModeProps } from './MapModeButton';
import { RadiusSelector } from './RadiusSelector';

/** The search bar, the filters, the radius and the mode button, at the top of both Map and Radar. */
export function MapControls({ mode, onModeChange }: MapModeProps): ReactElement {
  const { t } = useTranslation();
  const hasTimeFilter = useAppSelector(({ searchFilters }) => searchFilters.openNow || searchFilters.openAt !== null);

  return (
    <LimitedFontScale>
      <ScreenHeader style={styles.searchRow}>
        <View style={styles.searchLauncher}>
          <SearchLauncher placeholder={t('map.searchPlaceholder')} mapMode={mode} />
        </View>
        <FilterButton />
      </ScreenHeader>
      <View style={styles.modeRow}>
        <RadiusSelector />
        <MapModeButton mode={mode} onModeChange={onModeChange} />
      </View>
      <ActiveFilterChips leading={hasTimeFilter && <OpenTimeChip />} />
    </LimitedFontScale>
  );
}

const styles = StyleSheet.create({
  searchRow: { zIndex: 2 },
  searchLauncher: { flex: 1 },
  modeRow: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});

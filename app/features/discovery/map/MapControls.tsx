import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../../state/hooks';
import { createFloatingSurface } from '../../../ui/floatingSurface';
import { LimitedFontScale, useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../../ui/theme';
import { ActiveFilterChips } from '../../common/filters/ActiveFilterChips';
import { FilterButton } from '../../common/filters/FilterButton';
import { OpenTimeChip } from '../../common/filters/OpenTimeChip';
import { SearchLauncher } from '../voiceSearch/SearchLauncher';
import { RadiusSelector } from './RadiusSelector';

const MODE_ICONS = { map: 'map-outline', radar: 'radar', list: 'format-list-bulleted' } as const;

interface MapControlsProps {
  /** The mode that the mode button switches to. */
  nextMode: keyof typeof MODE_ICONS;
  onSwitchMode: () => void;
}

/** The search bar, the filters, the radius and the mode button, at the top of both Map and Radar. */
export function MapControls({ nextMode, onSwitchMode }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const hasTimeFilter = useAppSelector(({ searchFilters }) => searchFilters.openNow || searchFilters.openAt !== null);
  const modeName = t(`map.modes.${nextMode}`);

  return (
    <LimitedFontScale>
      <ScreenHeader style={styles.searchRow}>
        <View style={styles.searchLauncher}>
          <SearchLauncher placeholder={t('map.searchPlaceholder')} isOnMap />
        </View>
        <FilterButton />
      </ScreenHeader>
      <View style={styles.modeRow}>
        <RadiusSelector />
        <PressableScale aria-label={modeName} onPress={onSwitchMode} style={styles.modeButton}>
          <Icon name={MODE_ICONS[nextMode]} color="primary" />
          {!isTextLarge && <Text variant="label">{modeName}</Text>}
        </PressableScale>
      </View>
      <ActiveFilterChips leading={hasTimeFilter && <OpenTimeChip />} />
    </LimitedFontScale>
  );
}

const useStyles = createThemedStyles(colors => ({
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
  modeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    ...createFloatingSurface(colors),
  },
}));

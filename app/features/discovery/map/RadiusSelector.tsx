import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { createFloatingSurface } from '../../../ui/floatingSurface';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { updateSearchFilters } from '../../common/filters/searchFiltersSlice';
import { RADIUS_OPTIONS_KM } from '../../common/location/radius';

export function RadiusSelector(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const selectedRadiusKm = useAppSelector(state => state.searchFilters.radiusKm);

  return (
    <View role="radiogroup" aria-label={t('location.distance')} style={styles.track}>
      {RADIUS_OPTIONS_KM.map(radiusKm => {
        const isSelected = radiusKm === selectedRadiusKm;
        const label = t('common.kilometers', { value: radiusKm });
        return (
          <PressableScale
            key={radiusKm}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => dispatch(updateSearchFilters({ radiusKm }))}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {isNarrow && !isSelected ? radiusKm : label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    ...createFloatingSurface(colors),
  },
  option: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 36,
    paddingHorizontal: 9,
    borderRadius: radii.pill,
  },
  selectedOption: { backgroundColor: colors.primary },
}));

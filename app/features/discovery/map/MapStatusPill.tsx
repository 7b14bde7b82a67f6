import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../../../ui/theme';

interface MapStatusPillProps {
  isLoading: boolean;
  canSearchArea: boolean;
  canShowAll: boolean;
  onSearchArea: () => void;
  onShowAll: () => void;
}

/** The one action that the map's position calls for, else a spinner while markers load. */
export function MapStatusPill({
  isLoading,
  canSearchArea,
  canShowAll,
  onSearchArea,
  onShowAll,
}: MapStatusPillProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  if (canSearchArea) {
    return (
      <Button
        label={t('map.searchThisArea')}
        icon="refresh"
        variant="inverse"
        size="small"
        onPress={onSearchArea}
        style={styles.pill}
      />
    );
  }
  if (canShowAll) {
    return (
      <Button
        label={t('map.showAllResults')}
        icon="arrow-expand"
        variant="inverse"
        size="small"
        onPress={onShowAll}
        style={styles.pill}
      />
    );
  }
  if (isLoading) {
    return (
      <View style={[styles.pill, styles.spinner]}>
        <ActivityIndicator aria-label={t('map.searching')} color={colors.primary} />
      </View>
    );
  }
  return null;
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  spinner: { padding: spacing.sm, borderColor: colors.divider, backgroundColor: colors.surface },
}));

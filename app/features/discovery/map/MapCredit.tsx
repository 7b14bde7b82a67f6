import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { OPENSTREETMAP_CREDIT } from '../../marketplace/stores/SourceCredit';

/** It names the stores as its subject, because the map under them is another provider's. */
export function MapCredit(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.credit}>
      <Text variant="labelSmall" weight="regular" color="textSecondary">
        {t('map.storesCredit', { credit: OPENSTREETMAP_CREDIT })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  credit: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
